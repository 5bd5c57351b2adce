package testserver

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"laydown/server/dev/mailbox"
	"laydown/server/internal/api"
	"laydown/server/internal/billing"
)

// CreateFreeUser signs in to a new account.
func (s *Server) CreateFreeUser() *Client {
	s.t.Helper()
	return NewClient(s.t, s.URL).SignIn(s.Mailbox, uuid.NewString()+"@example.com")
}

// CreateProUser signs in to a new account and submits a receipt for it.
func (s *Server) CreateProUser() *Client {
	s.t.Helper()
	client := s.CreateFreeUser()
	s.UpgradeUser(client)
	return client
}

// UpgradeUser submits a receipt for a month of Pro, and returns it.
func (s *Server) UpgradeUser(client *Client) string {
	s.t.Helper()
	receipt, err := s.Issuer.IssueReceipt("pro_monthly", time.Now().AddDate(0, 1, 0))
	require.NoError(s.t, err)
	client.User = DecodeBody[api.User](client.SubmitReceipt(receipt), http.StatusOK)
	return receipt
}

// DowngradeUser makes the account's subscription expire.
func (s *Server) DowngradeUser(client *Client) {
	s.t.Helper()
	require.NoError(s.t, billing.GrantPro(s.t.Context(), s.Pool, client.User.Email, time.Now().Add(-time.Minute)))
}

// SignIn returns a client with a new session for email.
func (c *Client) SignIn(inbox *mailbox.Server, email string) *Client {
	c.t.Helper()
	session := DecodeBody[api.Session](c.VerifyCode(email, c.ReceiveCode(inbox, email)), http.StatusOK)
	return &Client{BaseURL: c.BaseURL, Token: session.Token, User: session.User, t: c.t}
}

// ReceiveCode requests a sign-in code and reads it from inbox.
func (c *Client) ReceiveCode(inbox *mailbox.Server, email string) string {
	c.t.Helper()
	c.RequestCode(email).RequireStatus(http.StatusNoContent)
	message, ok := inbox.GetLatestMessage(email)
	require.True(c.t, ok, "no mail was sent to %s", email)
	return message.Code
}

// RequestCode calls POST /auth/request.
func (c *Client) RequestCode(email string) Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPost, "/auth/request", api.RequestSignInCodeJSONBody{Email: email})
}

// VerifyCode calls POST /auth/verify.
func (c *Client) VerifyCode(email, code string) Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPost, "/auth/verify", api.VerifySignInCodeJSONBody{Email: email, Code: code})
}

// SubmitReceipt calls POST /billing/receipts.
func (c *Client) SubmitReceipt(receipt string) Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPost, "/billing/receipts", api.SubmitReceiptJSONBody{Receipt: receipt})
}

// GetUser returns the body of GET /me.
func (c *Client) GetUser() api.User {
	c.t.Helper()
	return DecodeBody[api.User](c.SendJSON(http.MethodGet, "/me", nil), http.StatusOK)
}
