-- +goose Up
-- +goose StatementBegin

-- Every change of headcount passes through here, so this is the one check of the free limit.
CREATE FUNCTION add_to_event_counters(
    p_event_id uuid, p_revision bigint, p_guest_delta bigint, p_listed_delta bigint, p_arrived_delta bigint
) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
    v_free_limit CONSTANT integer := 24;
    v_total_headcount integer;
BEGIN
    PERFORM assert_event_locked(p_event_id);
    UPDATE event_counters
    SET revision = greatest(revision, p_revision),
        guest_count = guest_count + p_guest_delta,
        total_headcount = total_headcount + p_listed_delta,
        checked_in_headcount = checked_in_headcount + p_arrived_delta
    WHERE event_id = p_event_id
    RETURNING total_headcount INTO v_total_headcount;

    IF p_listed_delta > 0 AND v_total_headcount > v_free_limit THEN
        PERFORM raise_api_error('free_limit_reached',
            format('total_headcount %s exceeds the free plan limit of %s', v_total_headcount, v_free_limit))
        FROM events WHERE id = p_event_id AND plan <> 'full';
    END IF;
END $$;

CREATE FUNCTION add_to_list_headcount(p_event_id uuid, p_list_id uuid, p_listed_delta bigint) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
    v_list guest_lists;
BEGIN
    UPDATE guest_lists SET headcount = headcount + p_listed_delta WHERE id = p_list_id RETURNING * INTO v_list;
    IF p_listed_delta > 0 AND v_list.headcount > v_list.capacity AND get_member_role(p_event_id) = 'promoter' THEN
        PERFORM raise_api_error('list_full',
            format('headcount %s exceeds capacity %s of list_id %s', v_list.headcount, v_list.capacity, p_list_id));
    END IF;
END $$;

CREATE FUNCTION count_inserted_guests() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM add_to_event_counters(event_id, max(revision), count(*), sum(listed_count), 0)
    FROM new_guests GROUP BY event_id;
    PERFORM add_to_list_headcount(event_id, list_id, sum(listed_count))
    FROM new_guests GROUP BY event_id, list_id;
    RETURN NULL;
END $$;

CREATE TRIGGER count_inserted_guests AFTER INSERT ON guests REFERENCING NEW TABLE AS new_guests
FOR EACH STATEMENT EXECUTE FUNCTION count_inserted_guests();

-- The transition tables are never joined: a join plan cached for one row is quadratic for many.
CREATE FUNCTION count_updated_guests() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    v_may_affect_lists boolean;
    v_source_list record;
BEGIN
    SELECT bool_or(may_affect_lists) INTO v_may_affect_lists FROM (
        SELECT add_to_event_counters(event_id, max(revision), sum(sign * (deleted_at IS NULL)::integer),
                                     sum(sign * listed_count), sum(sign * arrived_count)),
               sum(sign * listed_count) <> 0 OR min(list_id::text) <> max(list_id::text) AS may_affect_lists
        FROM (SELECT 1 AS sign, * FROM new_guests UNION ALL SELECT -1, * FROM old_guests) AS versions
        GROUP BY event_id
    ) AS changed_events;
    -- Every check-in ends here.
    IF NOT v_may_affect_lists THEN
        RETURN NULL;
    END IF;

    PERFORM add_to_list_headcount(event_id, list_id, sum(sign * listed_count))
    FROM (SELECT 1 AS sign, * FROM new_guests UNION ALL SELECT -1, * FROM old_guests) AS versions
    GROUP BY event_id, list_id HAVING sum(sign * listed_count) <> 0;

    -- A promoter gets no tombstone for a guest who left their list, so their device starts over.
    FOR v_source_list IN
        SELECT DISTINCT event_id, list_id
        FROM (SELECT event_id, id, list_id FROM old_guests EXCEPT SELECT event_id, id, list_id FROM new_guests) AS moves
    LOOP
        UPDATE memberships SET sync_epoch = gen_random_uuid()
        WHERE event_id = v_source_list.event_id AND role = 'promoter' AND v_source_list.list_id = ANY (list_ids);
    END LOOP;
    RETURN NULL;
END $$;

CREATE TRIGGER count_updated_guests AFTER UPDATE ON guests REFERENCING OLD TABLE AS old_guests NEW TABLE AS new_guests
FOR EACH STATEMENT EXECUTE FUNCTION count_updated_guests();

CREATE FUNCTION prepare_guest_update() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    IF OLD.deleted_at IS NOT NULL AND NEW.deleted_at IS NULL THEN
        PERFORM raise_api_error('forbidden', format('deleted guest %s cannot be restored', OLD.id));
    END IF;
    IF OLD.arrived_count > 0
        AND (NEW.list_id, NEW.tier_id, NEW.plus_ones, NEW.deleted_at)
            IS DISTINCT FROM (OLD.list_id, OLD.tier_id, OLD.plus_ones, OLD.deleted_at)
        AND get_member_role(OLD.event_id) = 'promoter'
    THEN
        PERFORM raise_api_error('guest_checked_in',
            format('a promoter may not change list_id, tier_id, plus_ones or deleted_at of checked-in guest %s', OLD.id));
    END IF;
    NEW.revision := nextval('revisions');
    RETURN NEW;
END $$;

CREATE TRIGGER prepare_guest_update BEFORE UPDATE ON guests FOR EACH ROW EXECUTE FUNCTION prepare_guest_update();

-- A contact is part of its guest's document, so a change gives the guest a new revision.
CREATE FUNCTION record_contact_changes() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    -- EXECUTE plans the join for the actual number of changed rows.
    EXECUTE 'UPDATE guests g SET revision = DEFAULT
             FROM new_contacts c WHERE g.event_id = c.event_id AND g.id = c.guest_id';
    RETURN NULL;
END $$;

CREATE TRIGGER record_contact_changes AFTER UPDATE ON guest_contacts REFERENCING NEW TABLE AS new_contacts
FOR EACH STATEMENT EXECUTE FUNCTION record_contact_changes();

-- +goose StatementEnd
