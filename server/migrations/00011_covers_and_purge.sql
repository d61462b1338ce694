-- +goose Up
-- +goose StatementBegin

-- The stored objects that no event references. An upload inserts its row before it writes the
-- object, so an upload that fails at any later step leaves nothing behind.
CREATE TABLE unreferenced_covers (
    cover_id     uuid PRIMARY KEY,
    delete_after timestamptz NOT NULL DEFAULT now()
);

-- No grant and no policy: only the table owner reads or writes it.
ALTER TABLE unreferenced_covers ENABLE ROW LEVEL SECURITY;

CREATE FUNCTION track_cover_references() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF OLD.cover_id IS NOT NULL THEN
        INSERT INTO unreferenced_covers (cover_id) VALUES (OLD.cover_id);
        PERFORM pg_notify('ropeline_jobs', 'delete_unreferenced_covers');
    END IF;
    DELETE FROM unreferenced_covers WHERE cover_id = NEW.cover_id;
    RETURN NULL;
END $$;

CREATE TRIGGER track_cover_references AFTER UPDATE OF cover_id OR DELETE ON events
FOR EACH ROW EXECUTE FUNCTION track_cover_references();

CREATE INDEX deleted_events ON events (deleted_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX deleted_guests ON guests (event_id, deleted_at) WHERE deleted_at IS NOT NULL;

-- +goose StatementEnd
