package account

import (
	"net/mail"
	"regexp"
	"strings"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
)

const maxEmailLength = 254

// formatCharacterPattern matches invisible characters, such as the direction marks around an
// address that was copied from a contact card.
var formatCharacterPattern = regexp.MustCompile(`\p{Cf}`)

// NormalizeEmail returns the trimmed, lowercase form that identifies an account. It accepts one
// bare address: no display name, list or line break.
func NormalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(formatCharacterPattern.ReplaceAllString(input, "")))
	if len(email) > maxEmailLength {
		return "", apierror.New(api.ErrorCodeInvalidRequest,
			"email must be at most %d bytes, got %d", maxEmailLength, len(email))
	}
	address, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || address.Address != email || !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", apierror.New(api.ErrorCodeInvalidRequest,
			"email must be one address such as name@example.com, got %q", email)
	}
	return email, nil
}
