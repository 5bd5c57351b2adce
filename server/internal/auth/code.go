package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"regexp"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
)

const (
	minCodeKeyLength = 32

	codeLifetime       = 10 * time.Minute
	maxFailuresPerCode = 5

	failureWindow        = 24 * time.Hour
	maxFailuresPerWindow = 10

	requestWindow           = time.Hour
	maxUnusedCodesPerWindow = 10
)

var (
	codePattern = regexp.MustCompile(`^[0-9]{6}$`)

	errCodeExpired = apierror.New(api.ErrorCodeCodeExpired, "email has no unexpired, unused code")
)

// CodeKey is the HMAC key for sign-in codes. It is kept outside the database, because an unkeyed
// hash of six digits is trivial to invert.
type CodeKey []byte

// UnmarshalText implements encoding.TextUnmarshaler.
func (k *CodeKey) UnmarshalText(text []byte) error {
	if len(text) < minCodeKeyLength {
		return fmt.Errorf("SIGN_IN_CODE_KEY must be at least %d characters, got %d", minCodeKeyLength, len(text))
	}
	*k = CodeKey(string(text))
	return nil
}

func (k CodeKey) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, k)
	mac.Write([]byte(code + email))
	return mac.Sum(nil)
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

// normalizeCode removes the spaces and hyphens of a pasted code.
func normalizeCode(input string) (string, error) {
	code := strings.Join(strings.Fields(strings.ReplaceAll(input, "-", " ")), "")
	if !codePattern.MatchString(code) {
		return "", apierror.New(api.ErrorCodeInvalidRequest, "code must be 6 digits")
	}
	return code, nil
}

// lockAddress serializes the requests and attempts of one address until tx ends.
func lockAddress(ctx context.Context, tx pgx.Tx, email string) error {
	_, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtext('sign_in_codes'), hashtext($1))`, email)
	return err
}

// insertCode stores a code, which supersedes the address's earlier codes, and returns its row ID.
func insertCode(ctx context.Context, pool *pgxpool.Pool, email string, codeHash []byte) (int64, error) {
	var codeID int64
	err := pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		if err := lockAddress(ctx, tx, email); err != nil {
			return err
		}
		var unusedCodeCount int
		err := tx.QueryRow(ctx, `
			SELECT count(*) FROM sign_in_codes
			WHERE email = $1 AND NOT is_consumed AND created_at > now() - $2::interval`,
			email, requestWindow).Scan(&unusedCodeCount)
		if err != nil {
			return err
		}
		if unusedCodeCount >= maxUnusedCodesPerWindow {
			return apierror.New(api.ErrorCodeRateLimited,
				"email has reached the limit of %d unused codes per hour", maxUnusedCodesPerWindow)
		}
		return tx.QueryRow(ctx, `INSERT INTO sign_in_codes (email, code_hash) VALUES ($1, $2) RETURNING id`,
			email, codeHash).Scan(&codeID)
	})
	return codeID, err
}

// deleteUnsentCode keeps a mail outage from exhausting the request limit or superseding a
// delivered code. A row with failed attempts stays, because they count toward the daily limit.
func deleteUnsentCode(ctx context.Context, pool *pgxpool.Pool, codeID int64) error {
	_, err := pool.Exec(ctx, `DELETE FROM sign_in_codes WHERE id = $1 AND failure_count = 0`, codeID)
	return err
}

// consumeCode marks the address's newest code as used if it matches codeHash. On a mismatch it
// records the failure and returns invalid_code, and the caller must still commit tx.
func consumeCode(ctx context.Context, tx pgx.Tx, email string, codeHash []byte) error {
	if err := lockAddress(ctx, tx, email); err != nil {
		return err
	}
	var (
		codeID                               int64
		expectedHash                         []byte
		isExpired                            bool
		codeFailureCount, windowFailureCount int
	)
	err := tx.QueryRow(ctx, `
		SELECT id, code_hash, is_consumed OR created_at <= now() - $2::interval,
			failure_count, sum(failure_count) OVER ()
		FROM sign_in_codes
		WHERE email = $1 AND created_at > now() - $3::interval
		ORDER BY id DESC LIMIT 1`,
		email, codeLifetime, failureWindow,
	).Scan(&codeID, &expectedHash, &isExpired, &codeFailureCount, &windowFailureCount)
	if errors.Is(err, pgx.ErrNoRows) {
		return errCodeExpired
	}
	if err != nil {
		return err
	}

	remainingAttemptCount := min(maxFailuresPerCode-codeFailureCount, maxFailuresPerWindow-windowFailureCount)
	if remainingAttemptCount <= 0 {
		return apierror.New(api.ErrorCodeTooManyAttempts,
			"failed attempts are limited to %d per code and %d per email per day", maxFailuresPerCode, maxFailuresPerWindow)
	}
	if isExpired {
		return errCodeExpired
	}
	if !hmac.Equal(codeHash, expectedHash) {
		return recordFailure(ctx, tx, codeID, remainingAttemptCount-1)
	}
	_, err = tx.Exec(ctx, `UPDATE sign_in_codes SET is_consumed = true WHERE id = $1`, codeID)
	return err
}

func recordFailure(ctx context.Context, tx pgx.Tx, codeID int64, remainingAttemptCount int) error {
	_, err := tx.Exec(ctx, `UPDATE sign_in_codes SET failure_count = failure_count + 1 WHERE id = $1`, codeID)
	if err != nil {
		return err
	}
	mismatchErr := apierror.New(api.ErrorCodeInvalidCode, "code does not match")
	mismatchErr.RemainingAttemptCount = &remainingAttemptCount
	return mismatchErr
}
