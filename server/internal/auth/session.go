package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"laydown/server/internal/account"
	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
	"laydown/server/internal/database"
	"laydown/server/internal/requestctx"
)

const (
	sessionLifetime = 180 * 24 * time.Hour
	// The expiry slides at most once per interval, so most requests write nothing.
	sessionRenewalInterval = 24 * time.Hour
)

var errInvalidToken = apierror.New(api.ErrorCodeUnauthorized, "the bearer token is missing, expired or revoked")

// Authenticator resolves bearer tokens to sessions.
type Authenticator struct {
	pool *pgxpool.Pool
}

// NewAuthenticator returns an Authenticator.
func NewAuthenticator(pool *pgxpool.Pool) *Authenticator {
	return &Authenticator{pool: pool}
}

// AuthenticateRequest returns the session of the request's bearer token and slides its expiry. A
// database failure is not reported as unauthorized, since that would pause the app's sync.
func (a *Authenticator) AuthenticateRequest(r *http.Request) (requestctx.Session, error) {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") || token == "" {
		return requestctx.Session{}, errInvalidToken
	}

	session := requestctx.Session{TokenHash: hashToken(token)}
	var needsRenewal bool
	err := a.pool.QueryRow(r.Context(), `
		SELECT user_id, expires_at < now() + $2::interval
		FROM sessions WHERE token_hash = $1 AND expires_at > now()`,
		session.TokenHash, sessionLifetime-sessionRenewalInterval).Scan(&session.UserID, &needsRenewal)
	if errors.Is(err, pgx.ErrNoRows) {
		return requestctx.Session{}, a.classifyRefusedToken(r.Context(), session.TokenHash)
	}
	if err != nil {
		return requestctx.Session{}, fmt.Errorf("read session: %w", err)
	}

	if needsRenewal {
		_, err := a.pool.Exec(r.Context(), `UPDATE sessions SET expires_at = now() + $2::interval WHERE token_hash = $1`,
			session.TokenHash, sessionLifetime)
		if err != nil {
			return requestctx.Session{}, fmt.Errorf("renew session: %w", err)
		}
	}
	return session, nil
}

// classifyRefusedToken returns the error for a token that has no valid session. A phone erases its
// data on account_deleted, so only a recorded deletion yields it, never a missing row.
func (a *Authenticator) classifyRefusedToken(ctx context.Context, tokenHash []byte) error {
	var isAccountDeleted bool
	err := a.pool.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM deleted_account_tokens WHERE token_hash = $1 AND expires_at > now())`,
		tokenHash).Scan(&isAccountDeleted)
	if err != nil {
		return fmt.Errorf("read the tokens of deleted accounts: %w", err)
	}
	if isAccountDeleted {
		return database.ErrUserNotFound
	}
	return errInvalidToken
}

// createSession issues a token for the account of email, creating the account if it is absent.
func createSession(ctx context.Context, tx pgx.Tx, email string) (api.Session, error) {
	token := rand.Text() + rand.Text()
	var userID uuid.UUID
	// The no-op update locks an existing row and makes RETURNING report it.
	err := tx.QueryRow(ctx, `
		WITH signed_in_user AS (
			INSERT INTO users (email) VALUES ($1)
			ON CONFLICT (email) DO UPDATE SET email = excluded.email
			RETURNING id
		)
		INSERT INTO sessions (token_hash, user_id, expires_at)
		SELECT $2, id, now() + $3::interval FROM signed_in_user
		RETURNING user_id`,
		email, hashToken(token), sessionLifetime).Scan(&userID)
	if err != nil {
		return api.Session{}, fmt.Errorf("create session: %w", err)
	}
	user, err := account.GetUser(ctx, tx, userID)
	return api.Session{Token: token, User: user}, err
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
