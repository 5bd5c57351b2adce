DROP TABLE plans, catches, confidence_baits, lakes, preferences, sync_epoch, receipts,
    sign_in_codes, sessions, users;
DROP FUNCTION delete_user_catches;
