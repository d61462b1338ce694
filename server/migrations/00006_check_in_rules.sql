-- +goose Up
-- +goose StatementBegin

-- A whole-party entry counts as the largest party; guests.arrived_count caps it at the headcount.
CREATE FUNCTION get_entry_size(p_admitted_count integer) RETURNS integer
LANGUAGE sql IMMUTABLE
RETURN coalesce(p_admitted_count, 11);

CREATE FUNCTION flag_over_capacity() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    v_added_count integer;
    v_remaining_capacity integer;
BEGIN
    SELECT least(get_entry_size(NEW.admitted_count), g.plus_ones + 1 - g.arrived_count),
           e.capacity - c.checked_in_headcount
    INTO v_added_count, v_remaining_capacity
    FROM guests g, events e, event_counters c
    WHERE g.event_id = NEW.event_id AND g.id = NEW.guest_id AND e.id = NEW.event_id AND c.event_id = NEW.event_id;

    NEW.is_over_capacity := FOUND AND v_added_count > greatest(v_remaining_capacity, 0);
    RETURN NEW;
END $$;

CREATE TRIGGER flag_over_capacity BEFORE INSERT ON check_ins FOR EACH ROW EXECUTE FUNCTION flag_over_capacity();

-- The arrival is derived from the whole log, so the order in which entries sync does not matter.
CREATE FUNCTION derive_guest_arrival() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE guests
    SET (checked_in_at, checked_in_by, admitted_total) = (
        SELECT min(c.checked_in_at),
               (array_agg(c.checked_in_by ORDER BY c.checked_in_at, c.id))[1],
               coalesce(sum(get_entry_size(c.admitted_count)), 0)
        FROM check_ins c
        WHERE c.event_id = NEW.event_id AND c.guest_id = NEW.guest_id AND c.undone_at IS NULL)
    WHERE event_id = NEW.event_id AND id = NEW.guest_id;
    RETURN NULL;
END $$;

CREATE TRIGGER derive_guest_arrival AFTER INSERT OR UPDATE ON check_ins
FOR EACH ROW EXECUTE FUNCTION derive_guest_arrival();

-- +goose StatementEnd
