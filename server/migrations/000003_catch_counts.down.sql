DROP FUNCTION count_inserted_catches, recount_updated_catch CASCADE;
DROP TABLE catch_counts;
CREATE INDEX catches_history_index ON catches (lake_id, season, user_id)
    WHERE deleted_at IS NULL AND lake_id IS NOT NULL;
