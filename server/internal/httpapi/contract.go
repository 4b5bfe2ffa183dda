package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/auth"
)

const (
	// maxPublicBodyBytes leaves room for the signature of a sign-off through a link.
	maxPublicBodyBytes = 512 << 10
	maxJSONBodyBytes   = 4 << 20
	// maxUploadBodyBytes is the 25 MB file limit plus room for the other multipart fields.
	maxUploadBodyBytes = 26 << 20
)

var validationOptions = &openapi3filter.Options{
	KeepValidatedValue: true,
	// The format is opt-in. Without it a malformed id fails in decoding, which names no field.
	SchemaValidationOptions: []openapi3.SchemaValidationOption{
		openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate)),
	},
}

// operationKey identifies a route as Gin reports it, such as GET /media/:blobKey.
type operationKey struct{ method, pattern string }

// operation is what the contract says about one route.
type operation struct {
	route         *routers.Route
	requiresToken bool
	isUpload      bool
}

func loadOperations() (map[operationKey]operation, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI contract: %w", err)
	}
	toGinPattern := strings.NewReplacer("{", ":", "}", "")
	operations := map[operationKey]operation{}
	for path, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations[operationKey{method, toGinPattern.Replace(path)}] = operation{
				route:         &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: definition},
				requiresToken: definition.Security == nil || len(*definition.Security) > 0,
				isUpload:      definition.RequestBody != nil && definition.RequestBody.Value.Content["multipart/form-data"] != nil,
			}
			// enforceContract authenticates. The validator's own security check would buffer the body.
			definition.Security = openapi3.NewSecurityRequirements()
		}
	}
	return operations, nil
}

// enforceContract limits the body, authenticates, and validates the request, in that order.
func enforceContract(operations map[operationKey]operation, authService *auth.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		current, isInContract := operations[operationKey{c.Request.Method, c.FullPath()}]
		if !isInContract {
			return
		}
		c.Request.Body = http.MaxBytesReader(c.Writer, requestBody{c.Request.Body}, current.getMaxBodyBytes())
		if current.requiresToken {
			if err := authenticateRequest(c, authService); err != nil {
				apierror.Abort(c, err)
				return
			}
		}
		// The validator would hold an upload in memory, so its handler checks it as it streams.
		if current.isUpload {
			return
		}
		if err := validateRequest(c, current.route); err != nil {
			apierror.Abort(c, apierror.InvalidRequest(describeViolation(err)).WithCause(err))
		}
	}
}

func (o operation) getMaxBodyBytes() int64 {
	switch {
	case o.isUpload:
		return maxUploadBodyBytes
	case o.requiresToken:
		return maxJSONBodyBytes
	default:
		return maxPublicBodyBytes
	}
}

func validateRequest(c *gin.Context, route *routers.Route) error {
	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	return openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParams,
		Route:      route,
		Options:    validationOptions,
	})
}

// describeViolation names the field and the rule. kin-openapi's own message dumps schema and value.
func describeViolation(err error) string {
	field, reason := "body", "must be a JSON object sent as application/json"
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		field, reason = requestError.Parameter.Name, "is missing or malformed"
	}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		if path := schemaError.JSONPointer(); len(path) > 0 {
			field = strings.Join(path, ".")
		}
		reason = schemaError.Reason
	}
	return field + ": " + reason
}
