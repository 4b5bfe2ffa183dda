package ratelimit

import (
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestKeysHaveSeparateBuckets(t *testing.T) {
	buckets, now := NewBuckets(Rate{PerSecond: 1, Burst: 1}), time.Now()

	buckets.Allow("first", now)

	assert.False(t, buckets.Allow("first", now))
	assert.True(t, buckets.Allow("second", now))
}

func TestIdleBucketIsEvicted(t *testing.T) {
	buckets, now := NewBuckets(Rate{PerSecond: 1, Burst: 1}), time.Now()
	buckets.Allow("idle", now)

	buckets.Allow("active", now.Add(evictionInterval))

	assert.Equal(t, []string{"active"}, slices.Collect(maps.Keys(buckets.limiters)))
}

func TestNetworkKeyGroupsOnlyIPv6ByPrefix(t *testing.T) {
	assert.Equal(t, "192.0.2.7", GetNetworkKey("192.0.2.7"))
	assert.Equal(t, "2001:db8:1:2::/64", GetNetworkKey("2001:db8:1:2:3:4:5:6"))
}
