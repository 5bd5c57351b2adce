-- The number of undeleted catches in each group, so that a plan reads an angler's history in the
-- same time however long it is. Triggers maintain it. There is none for DELETE, because catch rows
-- are deleted only together with their user.
CREATE TABLE catch_counts (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    lake_id     uuid NOT NULL,
    season      text NOT NULL,
    species     text NOT NULL,
    lure_id     text NOT NULL,
    catch_count integer NOT NULL,
    PRIMARY KEY (user_id, lake_id, season, species, lure_id)
);

CREATE FUNCTION count_inserted_catches() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO catch_counts AS stored
    SELECT user_id, lake_id, season, species, lure_id, count(*)
    FROM inserted
    WHERE deleted_at IS NULL AND lake_id IS NOT NULL
    GROUP BY user_id, lake_id, season, species, lure_id
    ON CONFLICT ON CONSTRAINT catch_counts_pkey
        DO UPDATE SET catch_count = stored.catch_count + excluded.catch_count;
    RETURN NULL;
END $$;

-- Once per statement, so a push of 500 new catches costs one aggregation.
CREATE TRIGGER count_inserted_catches AFTER INSERT ON catches
    REFERENCING NEW TABLE AS inserted
    FOR EACH STATEMENT EXECUTE FUNCTION count_inserted_catches();

CREATE FUNCTION recount_updated_catch() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF OLD.deleted_at IS NULL THEN
        UPDATE catch_counts SET catch_count = catch_count - 1
        WHERE (user_id, lake_id, season, species, lure_id)
            = (OLD.user_id, OLD.lake_id, OLD.season, OLD.species, OLD.lure_id);
    END IF;
    IF NEW.deleted_at IS NULL AND NEW.lake_id IS NOT NULL THEN
        INSERT INTO catch_counts AS stored
        VALUES (NEW.user_id, NEW.lake_id, NEW.season, NEW.species, NEW.lure_id, 1)
        ON CONFLICT ON CONSTRAINT catch_counts_pkey
            DO UPDATE SET catch_count = stored.catch_count + 1;
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER recount_updated_catch AFTER UPDATE ON catches
    FOR EACH ROW
    WHEN ((OLD.lake_id, OLD.season, OLD.species, OLD.lure_id, OLD.deleted_at)
        IS DISTINCT FROM (NEW.lake_id, NEW.season, NEW.species, NEW.lure_id, NEW.deleted_at))
    EXECUTE FUNCTION recount_updated_catch();

INSERT INTO catch_counts
SELECT user_id, lake_id, season, species, lure_id, count(*)
FROM catches
WHERE deleted_at IS NULL AND lake_id IS NOT NULL
GROUP BY user_id, lake_id, season, species, lure_id;
