-- +goose Up
-- +goose StatementBegin

CREATE UNIQUE INDEX tiers_unique_name ON tiers (event_id, lower(name)) WHERE replacement_id IS NULL;
CREATE UNIQUE INDEX guest_lists_unique_name ON guest_lists (event_id, lower(name)) WHERE replacement_id IS NULL;

-- The argument is the largest number of rows, other than deleted ones, that one event may have.
CREATE FUNCTION check_row_limit() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
    v_limit integer := TG_ARGV[0];
    v_row_count integer;
BEGIN
    EXECUTE format('SELECT count(*) FROM %I WHERE event_id = $1 AND replacement_id IS NULL', TG_TABLE_NAME)
    INTO v_row_count USING NEW.event_id;
    IF v_row_count > v_limit THEN
        PERFORM raise_api_error('limit_reached', format('an event has at most %s %s', v_limit, TG_TABLE_NAME));
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER check_row_limit AFTER INSERT ON tiers FOR EACH ROW EXECUTE FUNCTION check_row_limit(20);
CREATE TRIGGER check_row_limit AFTER INSERT ON guest_lists FOR EACH ROW EXECUTE FUNCTION check_row_limit(100);

-- The argument is the column that holds the event's id.
CREATE FUNCTION check_list_capacities() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM raise_api_error('list_capacity_exceeds_event',
        format('capacity %s of list_id %s exceeds event capacity %s', l.capacity, l.id, e.capacity))
    FROM events e JOIN guest_lists l ON l.event_id = e.id
    WHERE e.id = (to_jsonb(NEW) ->> TG_ARGV[0])::uuid AND l.replacement_id IS NULL AND l.capacity > e.capacity;
    RETURN NULL;
END $$;

CREATE TRIGGER check_list_capacities AFTER UPDATE OF capacity ON events
FOR EACH ROW EXECUTE FUNCTION check_list_capacities('id');
CREATE TRIGGER check_list_capacities AFTER INSERT OR UPDATE OF capacity ON guest_lists
FOR EACH ROW EXECUTE FUNCTION check_list_capacities('event_id');

-- Moves every reference to a deleted tier or list to its replacement, so that get_replacements
-- resolves a chain of deletions in one step. The argument is the referencing column of guests.
CREATE FUNCTION apply_replacement() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
    v_is_replacement_valid boolean;
BEGIN
    EXECUTE format('SELECT EXISTS (SELECT FROM %I WHERE event_id = $1 AND id = $2 AND replacement_id IS NULL)', TG_TABLE_NAME)
    INTO v_is_replacement_valid USING NEW.event_id, NEW.replacement_id;
    IF NOT v_is_replacement_valid THEN
        PERFORM raise_api_error('validation_failed', format('replacement_id %L is null or deleted', NEW.replacement_id));
    END IF;

    IF OLD.replacement_id IS NULL THEN
        EXECUTE format('UPDATE %I SET replacement_id = $3 WHERE event_id = $1 AND replacement_id = $2', TG_TABLE_NAME)
        USING NEW.event_id, NEW.id, NEW.replacement_id;
        EXECUTE format('UPDATE guests SET %1$I = $3 WHERE event_id = $1 AND %1$I = $2', TG_ARGV[0])
        USING NEW.event_id, NEW.id, NEW.replacement_id;
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER apply_replacement AFTER UPDATE OF replacement_id ON tiers
FOR EACH ROW WHEN (NEW.replacement_id IS DISTINCT FROM OLD.replacement_id) EXECUTE FUNCTION apply_replacement('tier_id');
CREATE TRIGGER apply_replacement AFTER UPDATE OF replacement_id ON guest_lists
FOR EACH ROW WHEN (NEW.replacement_id IS DISTINCT FROM OLD.replacement_id) EXECUTE FUNCTION apply_replacement('list_id');

-- A promoter does not inherit the replacement: it holds other people's guests.
CREATE FUNCTION unassign_deleted_list() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE memberships SET list_ids = array_remove(list_ids, NEW.id)
    WHERE event_id = NEW.event_id AND NEW.id = ANY (list_ids);
    RETURN NULL;
END $$;

CREATE TRIGGER unassign_deleted_list AFTER UPDATE OF replacement_id ON guest_lists
FOR EACH ROW WHEN (NEW.replacement_id IS DISTINCT FROM OLD.replacement_id) EXECUTE FUNCTION unassign_deleted_list();

-- +goose StatementEnd
