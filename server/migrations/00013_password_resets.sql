-- +goose Up
-- A request for an unknown address gets a row too, so that both cases take the same time.
CREATE TABLE password_resets (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email         text NOT NULL,
    -- NULL until the mail job generates the code, which is never stored as text.
    code_hash     bytea,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at    timestamptz NOT NULL DEFAULT now() + interval '30 minutes',
    -- NULL once the mail job has finished with the row.
    mail_due_at   timestamptz DEFAULT now()
);
CREATE INDEX ON password_resets (email);
CREATE INDEX ON password_resets (mail_due_at) WHERE mail_due_at IS NOT NULL;

-- ropeline_app has no grant and no policy: only the table owner reads these rows.
ALTER TABLE password_resets ENABLE ROW LEVEL SECURITY;
