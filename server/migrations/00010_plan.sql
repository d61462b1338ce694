-- +goose Up

-- event_id has no foreign key: a purchase stays redeemed after its event is purged.
CREATE TABLE redeemed_receipts (
    transaction_id text PRIMARY KEY,
    event_id       uuid NOT NULL,
    redeemed_at    timestamptz NOT NULL DEFAULT now()
);

-- No grant and no policy: only the table owner, after verifying a receipt, reads or writes it.
ALTER TABLE redeemed_receipts ENABLE ROW LEVEL SECURITY;
