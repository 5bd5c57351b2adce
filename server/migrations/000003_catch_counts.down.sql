DROP FUNCTION count_inserted_catches, recount_updated_catch CASCADE;
DROP TABLE catch_counts;
