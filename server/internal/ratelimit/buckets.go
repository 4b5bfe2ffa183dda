// Package ratelimit limits request rates in memory and counts of rows in PostgreSQL.
package ratelimit

import (
	"maps"
	"net/netip"
	"sync"
	"time"

	"golang.org/x/time/rate"
)

const (
	evictionInterval = time.Minute
	ipv6PrefixLength = 64
)

// Rate is a sustained number of requests a second and the burst allowed above it.
type Rate struct {
	PerSecond int
	Burst     int
}

// Buckets holds one token bucket per key, in this process only.
type Buckets struct {
	rate Rate

	mutex         sync.Mutex
	limiters      map[string]*rate.Limiter
	lastEvictedAt time.Time
}

// NewBuckets returns Buckets that allow each key the given rate.
func NewBuckets(allowedRate Rate) *Buckets {
	return &Buckets{rate: allowedRate, limiters: map[string]*rate.Limiter{}}
}

// Allow takes one token from the bucket of key and reports whether there was one.
func (b *Buckets) Allow(key string, now time.Time) bool {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if now.Sub(b.lastEvictedAt) >= evictionInterval {
		// A full bucket behaves like a new one, so dropping it bounds memory and changes nothing.
		maps.DeleteFunc(b.limiters, func(_ string, limiter *rate.Limiter) bool {
			return limiter.TokensAt(now) >= float64(b.rate.Burst)
		})
		b.lastEvictedAt = now
	}
	limiter, exists := b.limiters[key]
	if !exists {
		limiter = rate.NewLimiter(rate.Limit(b.rate.PerSecond), b.rate.Burst)
		b.limiters[key] = limiter
	}
	return limiter.AllowN(now, 1)
}

// GetNetworkKey returns the key under which clientIP is limited: an IPv4 address itself, or the
// /64 of an IPv6 address, because one subscriber controls a whole /64.
func GetNetworkKey(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6PrefixLength).Masked().String()
}
