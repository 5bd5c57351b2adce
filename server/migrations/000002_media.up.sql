-- A row is a reservation until its bytes are stored. It then gains key and loses expires_at.
CREATE TABLE media (
    user_id             uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id                  uuid NOT NULL,
    catch_id            uuid NOT NULL,
    media_type          text NOT NULL CHECK (media_type IN ('photo', 'action_camera')),
    size_bytes          bigint NOT NULL CHECK (size_bytes > 0),
    is_resumable        boolean NOT NULL,
    -- "<user_id>/<random UUID>". It is never reused, so a queued removal cannot delete the object
    -- of a later upload with the same id.
    object_key          text NOT NULL UNIQUE,
    multipart_upload_id text,
    -- The name that clients use: id and the extension of the detected format.
    key                 text,
    created_at          timestamptz NOT NULL DEFAULT clock_timestamp(),
    expires_at          timestamptz,
    PRIMARY KEY (user_id, id),
    CHECK ((key IS NULL) <> (expires_at IS NULL))
);
CREATE INDEX media_catch_index ON media (user_id, catch_id);
CREATE INDEX media_expiry_index ON media (expires_at) WHERE expires_at IS NOT NULL;

-- The parts that the object store has acknowledged for a resumable upload.
CREATE TABLE media_parts (
    object_key  text NOT NULL REFERENCES media (object_key) ON DELETE CASCADE,
    part_number integer NOT NULL,
    etag        text NOT NULL,
    PRIMARY KEY (object_key, part_number)
);
