package httpapi

import (
	"slices"
	"time"

	"github.com/gin-gonic/gin"

	"snaglens/server/internal/apierror"
	"snaglens/server/internal/ratelimit"
)

const maxLinkTransfersPerNetwork = 16

// linkTransferRoutes hold a whole photo or document, in memory or on disk, for as long as the
// visitor keeps the connection open.
var linkTransferRoutes = []string{
	"/s/:token/photos/:photoId/download",
	"/s/:token/photos.zip",
	"/s/:token/report.pdf",
	"/s/:token/pins/:pinId/fix-reports",
}

var errTooManyTransfers = apierror.RateLimited("Too many downloads or uploads are in progress. Try again in a moment.", 5*time.Second)

// limitLinkTransfers returns the middleware that bounds the concurrent requests of each client
// network to linkTransferRoutes.
func (s *server) limitLinkTransfers() gin.HandlerFunc {
	slots := ratelimit.NewSlots(maxLinkTransfersPerNetwork)
	return func(c *gin.Context) {
		if !slices.Contains(linkTransferRoutes, c.FullPath()) {
			return
		}
		networkKey := ratelimit.GetNetworkKey(c.ClientIP())
		if !slots.TryAcquire(networkKey) {
			apierror.Abort(c, s.presentLinkError(c, errTooManyTransfers))
			return
		}
		defer slots.Release(networkKey)
		c.Next()
	}
}
