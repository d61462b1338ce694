-- +goose Up
-- +goose StatementBegin

CREATE TYPE alert_kind AS ENUM ('new_guest', 'vip_arrival', 'event_full', 'list_full');

CREATE TABLE alerts (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    event_id   uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    kind       alert_kind NOT NULL,
    payload    jsonb NOT NULL,
    -- Set whenever payload names a guest, so that purging the guest purges the name.
    guest_id   uuid GENERATED ALWAYS AS ((payload ->> 'guest_id')::uuid) STORED,
    list_id    uuid GENERATED ALWAYS AS ((payload ->> 'list_id')::uuid) STORED,
    -- The time of the cause, which precedes the insert when the device was offline.
    created_at timestamptz(3) NOT NULL,
    FOREIGN KEY (event_id, guest_id) REFERENCES guests ON DELETE CASCADE
);
CREATE INDEX ON alerts (event_id, guest_id);
CREATE UNIQUE INDEX alerts_once_per_capacity ON alerts (event_id, list_id, (payload -> 'capacity')) NULLS NOT DISTINCT
WHERE kind IN ('event_full', 'list_full');

CREATE TABLE alert_recipients (
    id           bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    alert_id     uuid NOT NULL REFERENCES alerts ON DELETE CASCADE,
    user_id      uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    is_delivered boolean NOT NULL DEFAULT false,
    is_read      boolean NOT NULL DEFAULT false,
    UNIQUE (alert_id, user_id)
);
CREATE INDEX ON alert_recipients (user_id, id);
CREATE INDEX ON alert_recipients (user_id) WHERE NOT is_read;
CREATE INDEX ON alert_recipients (id) WHERE NOT is_delivered;

-- The adds that one recipient has no alert for yet. A row is deleted after a minute without adds.
CREATE TABLE new_guest_batches (
    event_id    uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    user_id     uuid NOT NULL,
    guest_count integer NOT NULL,
    -- One of the guests, and the only one when guest_count is 1.
    guest_id    uuid NOT NULL,
    list_ids    uuid[] NOT NULL,
    added_by    uuid[] NOT NULL,
    added_at    timestamptz,
    due_at      timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (event_id, user_id)
);

CREATE FUNCTION can_receive_alert(p_member memberships, p_alert alerts) RETURNS boolean
LANGUAGE sql IMMUTABLE
RETURN CASE p_member.role
    WHEN 'door' THEN p_alert.kind = 'event_full'
    WHEN 'promoter' THEN p_alert.kind = 'list_full' AND p_alert.list_id = ANY (p_member.list_ids)
    ELSE true
END;

-- Applies the recipient's current membership, so a role change or a removal also hides old alerts.
CREATE VIEW alert_documents AS
SELECT r.id AS recipient_id, r.user_id, r.is_read,
       p.push_enabled AND NOT r.is_read AND (to_jsonb(p) -> ('notify_' || a.kind))::boolean AS should_notify,
       jsonb_build_object(
           'id', a.id, 'event_id', e.id, 'event_name', e.name, 'time_zone', e.time_zone, 'kind', a.kind,
           'created_at', a.created_at, 'is_read', r.is_read,
           -- Display names are not stored, so that deleting an account deletes its name.
           'payload', (a.payload - 'added_by') || jsonb_strip_nulls(jsonb_build_object('added_by_names', (
               SELECT jsonb_agg(display_name ORDER BY display_name) FROM profiles
               WHERE id = ANY (ARRAY(SELECT jsonb_array_elements_text(a.payload -> 'added_by')::uuid)))))
       ) AS document
FROM alert_recipients r
JOIN alerts a ON a.id = r.alert_id
JOIN events e ON e.id = a.event_id AND e.deleted_at IS NULL
JOIN memberships m ON m.event_id = a.event_id AND m.user_id = r.user_id AND can_receive_alert(m, a)
JOIN profiles p ON p.id = r.user_id;

-- The only way for a user to read alerts. It runs as its owner, outside the row rules.
CREATE VIEW own_alert_documents AS SELECT * FROM alert_documents WHERE user_id = get_user_id();
GRANT SELECT ON own_alert_documents TO ropeline_app;

ALTER TABLE alerts ENABLE ROW LEVEL SECURITY;
ALTER TABLE new_guest_batches ENABLE ROW LEVEL SECURITY;
ALTER TABLE alert_recipients ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE (is_read) ON alert_recipients TO ropeline_app;
CREATE POLICY access_own ON alert_recipients USING (user_id = get_user_id());

-- When the current change happened on its device. apply_operation sets it.
CREATE FUNCTION get_operation_time() RETURNS timestamptz
LANGUAGE sql STABLE
RETURN clamp_client_time(coalesce(nullif(current_setting('ropeline.operation_time', true), '')::timestamptz, now()));

-- Addresses the alert to each member who may receive it, except the current user.
-- p_user_id limits it to one member.
CREATE FUNCTION create_alert(
    p_event_id uuid, p_kind alert_kind, p_payload jsonb, p_created_at timestamptz, p_user_id uuid DEFAULT NULL
) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
    v_alert alerts;
BEGIN
    INSERT INTO alerts (event_id, kind, payload, created_at) VALUES (p_event_id, p_kind, p_payload, p_created_at)
    ON CONFLICT DO NOTHING RETURNING * INTO v_alert;
    IF NOT FOUND THEN
        RETURN;
    END IF;

    INSERT INTO alert_recipients (alert_id, user_id)
    SELECT v_alert.id, m.user_id FROM memberships m
    WHERE m.event_id = p_event_id AND m.user_id = coalesce(p_user_id, m.user_id)
      AND m.user_id IS DISTINCT FROM get_user_id() AND can_receive_alert(m, v_alert);
    IF FOUND THEN
        PERFORM pg_notify('ropeline_jobs', 'deliver_alerts');
    END IF;
END $$;

-- A second door's entry leaves checked_in_at set, so it adds no alert. An undo withdraws the alert.
CREATE FUNCTION record_vip_arrival() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF NEW.checked_in_at IS NULL THEN
        DELETE FROM alerts WHERE event_id = NEW.event_id AND guest_id = NEW.id AND kind = 'vip_arrival';
    ELSIF OLD.checked_in_at IS NULL
        AND (SELECT notify_on_arrival FROM tiers WHERE event_id = NEW.event_id AND id = NEW.tier_id)
    THEN
        PERFORM create_alert(NEW.event_id, 'vip_arrival', jsonb_build_object(
            'guest_id', NEW.id, 'guest_name', NEW.name, 'tier_name', name, 'tier_color', color, 'tier_icon', icon
        ), NEW.checked_in_at)
        FROM tiers WHERE event_id = NEW.event_id AND id = NEW.tier_id;
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER record_vip_arrival AFTER UPDATE OF checked_in_at ON guests
FOR EACH ROW EXECUTE FUNCTION record_vip_arrival();

CREATE FUNCTION record_event_full() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    v_capacity integer;
BEGIN
    SELECT capacity INTO v_capacity FROM events WHERE id = NEW.event_id;
    IF NEW.checked_in_headcount >= v_capacity THEN
        PERFORM create_alert(NEW.event_id, 'event_full',
            jsonb_build_object('headcount', NEW.checked_in_headcount, 'capacity', v_capacity), get_operation_time());
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER record_event_full AFTER UPDATE ON event_counters
FOR EACH ROW WHEN (NEW.checked_in_headcount > OLD.checked_in_headcount) EXECUTE FUNCTION record_event_full();

CREATE FUNCTION record_capacity_reduction() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM create_alert(NEW.id, 'event_full',
        jsonb_build_object('headcount', checked_in_headcount, 'capacity', NEW.capacity), now())
    FROM event_counters WHERE event_id = NEW.id AND NEW.capacity <= checked_in_headcount;
    RETURN NULL;
END $$;

CREATE TRIGGER record_capacity_reduction AFTER UPDATE OF capacity ON events
FOR EACH ROW WHEN (NEW.capacity < OLD.capacity) EXECUTE FUNCTION record_capacity_reduction();

CREATE FUNCTION record_list_full() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF NEW.headcount > OLD.headcount OR OLD.capacity IS NULL OR NEW.capacity < OLD.capacity THEN
        PERFORM create_alert(NEW.event_id, 'list_full', jsonb_build_object(
            'list_id', NEW.id, 'list_name', NEW.name, 'headcount', NEW.headcount, 'capacity', NEW.capacity
        ), get_operation_time());
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER record_list_full AFTER UPDATE OF headcount, capacity ON guest_lists
FOR EACH ROW WHEN (NEW.headcount >= NEW.capacity) EXECUTE FUNCTION record_list_full();

CREATE FUNCTION merge_ids(p_first_ids uuid[], p_second_ids uuid[]) RETURNS uuid[]
LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
    RETURN ARRAY(SELECT DISTINCT unnest(p_first_ids || p_second_ids));
END $$;

-- Writes one row per recipient, however many guests the statement inserted.
CREATE FUNCTION record_new_guests() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    v_is_due boolean;
BEGIN
    WITH added AS (
        SELECT event_id, added_by, count(*) AS guest_count, (array_agg(id))[1] AS guest_id,
               array_agg(DISTINCT list_id) AS list_ids, max(updated_at) AS added_at
        FROM new_guests GROUP BY event_id, added_by
    ), batches AS (
        INSERT INTO new_guest_batches AS b (event_id, user_id, guest_count, guest_id, list_ids, added_by, added_at)
        SELECT a.event_id, m.user_id, a.guest_count, a.guest_id, a.list_ids, ARRAY[a.added_by], a.added_at
        FROM added a
        JOIN memberships m ON m.event_id = a.event_id AND m.role IN ('owner', 'manager') AND m.user_id <> a.added_by
        ON CONFLICT (event_id, user_id) DO UPDATE
        SET guest_count = b.guest_count + excluded.guest_count, guest_id = excluded.guest_id,
            list_ids = merge_ids(b.list_ids, excluded.list_ids), added_by = merge_ids(b.added_by, excluded.added_by),
            added_at = greatest(b.added_at, excluded.added_at)
        RETURNING due_at)
    SELECT bool_or(due_at <= now()) INTO v_is_due FROM batches;

    IF v_is_due THEN
        PERFORM pg_notify('ropeline_jobs', 'deliver_alerts');
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER record_new_guests AFTER INSERT ON guests REFERENCING NEW TABLE AS new_guests
FOR EACH STATEMENT EXECUTE FUNCTION record_new_guests();

-- Converts each due batch to one alert, and defers that recipient's next alert by a minute.
CREATE FUNCTION flush_new_guest_batches() RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
    v_due_batches CURSOR FOR SELECT * FROM new_guest_batches WHERE due_at <= now() FOR UPDATE SKIP LOCKED;
BEGIN
    FOR v_batch IN v_due_batches LOOP
        IF v_batch.guest_count = 0 THEN
            DELETE FROM new_guest_batches WHERE CURRENT OF v_due_batches;
            CONTINUE;
        END IF;
        PERFORM create_alert(v_batch.event_id, 'new_guest', jsonb_strip_nulls(jsonb_build_object(
            'guest_count', v_batch.guest_count, 'added_by', v_batch.added_by,
            'list_id', CASE WHEN cardinality(v_batch.list_ids) = 1 THEN v_batch.list_ids[1] END,
            'guest_id', CASE WHEN v_batch.guest_count = 1 THEN id END,
            'guest_name', CASE WHEN v_batch.guest_count = 1 THEN name END
        )), v_batch.added_at, v_batch.user_id)
        FROM guests WHERE event_id = v_batch.event_id AND id = v_batch.guest_id;

        UPDATE new_guest_batches
        SET guest_count = 0, list_ids = '{}', added_by = '{}', added_at = NULL, due_at = now() + interval '1 minute'
        WHERE CURRENT OF v_due_batches;
    END LOOP;
END $$;

-- +goose StatementEnd
