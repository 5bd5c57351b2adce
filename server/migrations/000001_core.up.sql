CREATE TABLE users (
    id                uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email             text NOT NULL UNIQUE,
    created_at        timestamptz(3) NOT NULL DEFAULT now(),
    plan_credits_used integer NOT NULL DEFAULT 0 CHECK (plan_credits_used BETWEEN 0 AND 5),
    pro_expires_at    timestamptz(3),
    -- The highest revision assigned to this user's records. Advanced only under the row lock.
    revision          bigint NOT NULL DEFAULT 0
);

CREATE TABLE sessions (
    token_hash bytea PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);

-- Only an address's newest code is valid. Older rows count toward its request and failure limits.
CREATE TABLE sign_in_codes (
    id            bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email         text NOT NULL,
    code_hash     bytea NOT NULL,
    created_at    timestamptz NOT NULL DEFAULT now(),
    failure_count integer NOT NULL DEFAULT 0,
    is_consumed   boolean NOT NULL DEFAULT false
);
CREATE INDEX sign_in_codes_email_index ON sign_in_codes (email);

CREATE TABLE receipts (
    transaction_id text PRIMARY KEY,
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    offer_id       text NOT NULL,
    expires_at     timestamptz NOT NULL
);
CREATE INDEX receipts_user_id_index ON receipts (user_id);

CREATE TABLE sync_epoch (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    epoch        uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO sync_epoch DEFAULT VALUES;

-- In each synced table, document is the validated record in its API form, which a pull returns
-- without decoding it. Fields that the server queries are repeated as columns.

CREATE TABLE preferences (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    key         text NOT NULL,
    revision    bigint NOT NULL,
    mutation_id text NOT NULL,
    updated_at  timestamptz NOT NULL,
    document    json NOT NULL,
    value       text NOT NULL,
    PRIMARY KEY (user_id, key)
);

CREATE TABLE lakes (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id          uuid NOT NULL,
    revision    bigint NOT NULL,
    mutation_id text NOT NULL,
    updated_at  timestamptz NOT NULL,
    deleted_at  timestamptz,
    document    json NOT NULL,
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);

CREATE TABLE confidence_baits (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    lure_id     text NOT NULL,
    revision    bigint NOT NULL,
    mutation_id text NOT NULL,
    updated_at  timestamptz NOT NULL,
    deleted_at  timestamptz,
    document    json NOT NULL,
    PRIMARY KEY (user_id, lure_id)
);

CREATE TABLE catches (
    -- No foreign key: PostgreSQL would check it once per pushed row, while the push already holds
    -- the user's row lock. The trigger delete_user_catches cascades a deletion instead.
    user_id     uuid NOT NULL,
    id          uuid NOT NULL,
    revision    bigint NOT NULL,
    mutation_id text NOT NULL,
    updated_at  timestamptz NOT NULL,
    deleted_at  timestamptz,
    document    json NOT NULL,
    -- No foreign key: a catch is accepted even when its lake was rejected or has not arrived.
    lake_id     uuid,
    lat         double precision NOT NULL,
    lng         double precision NOT NULL,
    caught_at   timestamptz NOT NULL,
    season      text NOT NULL,
    species     text NOT NULL,
    lure_id     text NOT NULL,
    -- Server-owned fields. They are absent from document, and a pull adds them to it.
    weather     json,
    photo_key   text,
    media_keys  text[] NOT NULL DEFAULT '{}',
    PRIMARY KEY (user_id, id)
);
-- The predicate is always true, and reserves the index for the pull, which repeats it. Otherwise,
-- until an import is analyzed, the planner finds a catch by ID by scanning all of its user's entries.
CREATE INDEX catches_revision_index ON catches (user_id, revision) WHERE revision > 0;

CREATE FUNCTION delete_user_catches() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM catches WHERE user_id = OLD.id;
    RETURN NULL;
END $$;

CREATE TRIGGER delete_user_catches AFTER DELETE ON users
    FOR EACH ROW EXECUTE FUNCTION delete_user_catches();

CREATE TABLE plans (
    user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id       uuid NOT NULL,
    revision bigint NOT NULL,
    document json NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX plans_revision_index ON plans (user_id, revision) WHERE revision > 0;
