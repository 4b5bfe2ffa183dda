// Package secrets derives independent keys from SECRET_KEY and signs values with them.
package secrets

import (
	"crypto/hmac"
	"crypto/sha256"
)

// Key is an HMAC-SHA256 key.
type Key []byte

// DeriveKey returns the key for one purpose. Keys of different purposes are unrelated, so a value
// signed for one cannot be replayed as another.
func DeriveKey(secretKey, purpose string) Key {
	return Key(secretKey).Sign("snaglens/" + purpose)
}

// Sign returns the HMAC of message. Compare results with hmac.Equal.
func (k Key) Sign(message string) []byte {
	mac := hmac.New(sha256.New, k)
	mac.Write([]byte(message))
	return mac.Sum(nil)
}
