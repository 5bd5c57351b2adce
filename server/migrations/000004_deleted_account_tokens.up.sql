-- The tokens of deleted accounts, kept until they would have expired so that each phone learns to
-- erase its copy. A row must never identify the account.
CREATE TABLE deleted_account_tokens (
    token_hash bytea PRIMARY KEY,
    expires_at timestamptz NOT NULL
);
