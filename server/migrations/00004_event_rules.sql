-- +goose Up
-- +goose StatementBegin

-- Makes the next changes call of every member include event_details.
CREATE FUNCTION advance_details_revision(p_event_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
    v_revision bigint := nextval('revisions');
BEGIN
    PERFORM assert_event_locked(p_event_id);
    UPDATE event_counters SET revision = v_revision, details_revision = v_revision WHERE event_id = p_event_id;
END $$;

CREATE FUNCTION record_details_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    -- A deleted event has no readers, so cascading deletes into it need no lock.
    PERFORM advance_details_revision(id)
    FROM events WHERE id = coalesce(NEW.event_id, OLD.event_id) AND deleted_at IS NULL;
    RETURN NULL;
END $$;

CREATE TRIGGER record_details_change AFTER INSERT OR UPDATE ON event_finances
FOR EACH ROW EXECUTE FUNCTION record_details_change();
CREATE TRIGGER record_details_change AFTER INSERT OR UPDATE ON tiers
FOR EACH ROW EXECUTE FUNCTION record_details_change();
CREATE TRIGGER record_details_change AFTER INSERT OR UPDATE OF name, capacity, replacement_id ON guest_lists
FOR EACH ROW EXECUTE FUNCTION record_details_change();
CREATE TRIGGER record_details_change AFTER INSERT OR UPDATE OR DELETE ON memberships
FOR EACH ROW EXECUTE FUNCTION record_details_change();

CREATE FUNCTION initialize_event() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO event_counters (event_id) VALUES (NEW.id);
    INSERT INTO memberships (event_id, user_id, role, invited_email, status)
    SELECT NEW.id, id, 'owner', email, 'active' FROM accounts WHERE id = NEW.owner_id;
    RETURN NULL;
END $$;

CREATE TRIGGER initialize_event AFTER INSERT ON events FOR EACH ROW EXECUTE FUNCTION initialize_event();

-- Row rules do not guard columns, and managers may update the row.
CREATE FUNCTION prepare_event_update() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF get_user_id() <> OLD.owner_id AND (NEW.plan, NEW.deleted_at) IS DISTINCT FROM (OLD.plan, OLD.deleted_at) THEN
        PERFORM raise_api_error('forbidden', 'only the owner may change plan or deleted_at');
    END IF;
    IF get_user_id() IS NOT NULL AND NEW.plan <> OLD.plan AND 'full' IN (NEW.plan, OLD.plan) THEN
        PERFORM raise_api_error('forbidden', format('a user may not change plan from %s to %s', OLD.plan, NEW.plan));
    END IF;
    IF OLD.deleted_at IS NULL THEN
        PERFORM advance_details_revision(NEW.id);
    END IF;
    RETURN NEW;
END $$;

CREATE TRIGGER prepare_event_update BEFORE UPDATE ON events FOR EACH ROW EXECUTE FUNCTION prepare_event_update();

CREATE FUNCTION rotate_sync_epoch() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    NEW.sync_epoch := gen_random_uuid();
    RETURN NEW;
END $$;

CREATE TRIGGER rotate_sync_epoch BEFORE UPDATE ON memberships
FOR EACH ROW WHEN (NEW.role <> OLD.role OR NEW.list_ids <> OLD.list_ids) EXECUTE FUNCTION rotate_sync_epoch();

-- +goose StatementEnd
