// Package auth signs users in with an emailed code and authenticates their bearer tokens.
package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"laydown/server/internal/account"
	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
	"laydown/server/internal/requestctx"
)

// Mailer delivers sign-in codes.
type Mailer interface {
	SendSignInCode(ctx context.Context, email, code string) error
}

// Handler serves the /auth routes.
type Handler struct {
	pool    *pgxpool.Pool
	mailer  Mailer
	codeKey CodeKey
}

// NewHandler returns a Handler that stores codes hashed with codeKey.
func NewHandler(pool *pgxpool.Pool, mailer Mailer, codeKey CodeKey) *Handler {
	return &Handler{pool: pool, mailer: mailer, codeKey: codeKey}
}

// RequestSignInCode implements POST /auth/request. It never reads the users table, so neither its
// response nor its timing reveals whether the address has an account.
func (h *Handler) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	email, err := account.NormalizeEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	code, err := generateCode()
	if err != nil {
		return nil, err
	}
	codeID, err := insertCode(ctx, h.pool, email, h.codeKey.hashCode(email, code))
	if err != nil {
		return nil, fmt.Errorf("store sign-in code: %w", err)
	}
	// The mail is sent here because a job's arguments would keep the code in the database.
	if err := h.mailer.SendSignInCode(ctx, email, code); err != nil {
		return nil, errors.Join(err, deleteUnsentCode(ctx, h.pool, codeID))
	}
	return api.RequestSignInCode204Response{}, nil
}

// VerifySignInCode implements POST /auth/verify. The first sign-in creates the account.
func (h *Handler) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	email, err := account.NormalizeEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	code, err := normalizeCode(request.Body.Code)
	if err != nil {
		return nil, err
	}

	var session api.Session
	var mismatchErr error
	err = pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		err := consumeCode(ctx, tx, email, h.codeKey.hashCode(email, code))
		if apierror.HasCode(err, api.ErrorCodeInvalidCode) {
			// Commit, so that the failed attempt counts.
			mismatchErr = err
			return nil
		}
		if err != nil {
			return err
		}
		session, err = createSession(ctx, tx, email)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("verify sign-in code: %w", err)
	}
	if mismatchErr != nil {
		return nil, mismatchErr
	}
	return api.VerifySignInCode200JSONResponse(session), nil
}

// RevokeSession implements POST /auth/logout.
func (h *Handler) RevokeSession(ctx context.Context, _ api.RevokeSessionRequestObject) (api.RevokeSessionResponseObject, error) {
	_, err := h.pool.Exec(ctx, `DELETE FROM sessions WHERE token_hash = $1`, requestctx.GetSession(ctx).TokenHash)
	if err != nil {
		return nil, fmt.Errorf("delete session: %w", err)
	}
	return api.RevokeSession204Response{}, nil
}
