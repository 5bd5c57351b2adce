// Package receipts signs subscription receipts in place of an app store.
package receipts

import (
	"crypto/ed25519"
	"crypto/rand"
	"encoding/base64"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"laydown/server/internal/billing"
)

// Issuer holds a signing key.
type Issuer struct {
	key ed25519.PrivateKey
}

// OpenIssuer reads the key in directory, creating it on first use, so receipts outlast a restart.
func OpenIssuer(directory string) (*Issuer, error) {
	path := filepath.Join(directory, "receipt-key")
	seed, err := os.ReadFile(path)
	if errors.Is(err, fs.ErrNotExist) {
		seed = make([]byte, ed25519.SeedSize)
		rand.Read(seed)
		err = os.WriteFile(path, seed, 0o600)
	}
	if err != nil {
		return nil, fmt.Errorf("open the receipt key: %w", err)
	}
	if len(seed) != ed25519.SeedSize {
		return nil, fmt.Errorf("%s must hold %d bytes, got %d", path, ed25519.SeedSize, len(seed))
	}
	return &Issuer{key: ed25519.NewKeyFromSeed(seed)}, nil
}

// EncodePublicKey returns the RECEIPT_PUBLIC_KEY that verifies this issuer's receipts.
func (i *Issuer) EncodePublicKey() string {
	return base64.StdEncoding.EncodeToString(i.key.Public().(ed25519.PublicKey))
}

// IssueReceipt signs a receipt for a new transaction.
func (i *Issuer) IssueReceipt(offerID string, expiresAt time.Time) (string, error) {
	return i.SignClaims(billing.ReceiptClaims{
		RegisteredClaims: jwt.RegisteredClaims{ID: uuid.NewString(), ExpiresAt: jwt.NewNumericDate(expiresAt)},
		OfferID:          offerID,
	})
}

// SignClaims signs any payload.
func (i *Issuer) SignClaims(claims jwt.Claims) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodEdDSA, claims).SignedString(i.key)
}
