// Package billing validates subscription receipts and sets the expiry of Pro.
package billing

import (
	"crypto/ed25519"
	"encoding/base64"
	"errors"
	"fmt"

	"github.com/golang-jwt/jwt/v5"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
)

// ReceiptClaims is the payload of a receipt, an Ed25519-signed JWT. The jti claim is the
// transaction ID, and exp is the end of the paid period.
type ReceiptClaims struct {
	jwt.RegisteredClaims
	OfferID string `json:"offerId"`
}

// PublicKey verifies receipts. Its text form is the 32 key bytes in standard base64.
type PublicKey ed25519.PublicKey

// UnmarshalText implements encoding.TextUnmarshaler.
func (k *PublicKey) UnmarshalText(text []byte) error {
	key, err := base64.StdEncoding.DecodeString(string(text))
	if err != nil || len(key) != ed25519.PublicKeySize {
		return fmt.Errorf("RECEIPT_PUBLIC_KEY must be a %d-byte Ed25519 public key in base64", ed25519.PublicKeySize)
	}
	*k = key
	return nil
}

func parseReceipt(receipt string, key PublicKey) (ReceiptClaims, error) {
	var claims ReceiptClaims
	_, err := jwt.ParseWithClaims(receipt, &claims,
		func(*jwt.Token) (any, error) { return ed25519.PublicKey(key), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodEdDSA.Alg()}),
		jwt.WithExpirationRequired(),
	)
	switch {
	case errors.Is(err, jwt.ErrTokenExpired):
		return ReceiptClaims{}, apierror.New(api.ErrorCodeReceiptExpired, "receipt has expired")
	case err != nil:
		return ReceiptClaims{}, apierror.New(api.ErrorCodeInvalidReceipt, "receipt is invalid: %v", err)
	case claims.ID == "" || claims.OfferID == "":
		return ReceiptClaims{}, apierror.New(api.ErrorCodeInvalidReceipt, "receipt must have jti and offerId claims")
	}
	return claims, nil
}
