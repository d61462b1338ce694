-- +goose Up
-- +goose StatementBegin

-- One row for each contact whose invitation_status is 'queued'. A change to guest_contacts needs the
-- event lock, so the mail job keeps its leases and retry times here.
CREATE TABLE invitation_deliveries (
    -- Queueing a guest again gives a new id, so the result of an older attempt matches no row.
    id            bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    guest_id      uuid NOT NULL,
    event_id      uuid NOT NULL,
    -- Smaller mailings go first, so that one invitation does not wait for a list of thousands.
    mailing_size  integer NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    due_at        timestamptz NOT NULL DEFAULT now(),
    UNIQUE (guest_id, event_id),
    FOREIGN KEY (guest_id, event_id) REFERENCES guest_contacts ON DELETE CASCADE
);
CREATE INDEX ON invitation_deliveries (mailing_size, id);
ALTER TABLE invitation_deliveries ENABLE ROW LEVEL SECURITY;

CREATE FUNCTION update_invitation_deliveries() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    -- EXECUTE plans the join for the actual number of changed rows.
    EXECUTE $query$
        DELETE FROM invitation_deliveries d USING new_contacts c
        WHERE d.guest_id = c.guest_id AND d.event_id = c.event_id AND c.invitation_status IS DISTINCT FROM 'queued'
    $query$;

    INSERT INTO invitation_deliveries (guest_id, event_id, mailing_size)
    SELECT guest_id, event_id, count(*) OVER () FROM new_contacts WHERE invitation_status = 'queued'
    ON CONFLICT DO NOTHING;
    RETURN NULL;
END $$;

CREATE TRIGGER update_invitation_deliveries AFTER UPDATE ON guest_contacts REFERENCING NEW TABLE AS new_contacts
FOR EACH STATEMENT EXECUTE FUNCTION update_invitation_deliveries();

-- +goose StatementEnd
