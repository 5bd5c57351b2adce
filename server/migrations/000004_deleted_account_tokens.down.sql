DROP TABLE deleted_account_tokens;
