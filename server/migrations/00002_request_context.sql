-- +goose Up
-- +goose StatementBegin

-- Roles belong to the cluster, so databases that migrate concurrently race to create and grant it.
DO $$
BEGIN
    BEGIN
        IF to_regrole('ropeline_app') IS NULL THEN
            CREATE ROLE ropeline_app NOLOGIN;
        END IF;
    EXCEPTION WHEN duplicate_object OR unique_violation THEN
        NULL;
    END;
    BEGIN
        IF NOT pg_has_role('ropeline_app', 'USAGE') THEN
            GRANT ropeline_app TO CURRENT_USER;
        END IF;
    EXCEPTION WHEN unique_violation THEN
        NULL;
    END;
END $$;

-- The server converts SQLSTATE RL001 to an API error whose code is the hint.
CREATE FUNCTION raise_api_error(p_code text, p_message text) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION USING ERRCODE = 'RL001', HINT = p_code, MESSAGE = p_message;
END $$;

-- NULL in jobs and server commands, which run as the table owner.
CREATE FUNCTION get_user_id() RETURNS uuid
LANGUAGE sql STABLE
RETURN nullif(current_setting('ropeline.user_id', true), '')::uuid;

-- Verifies the session, then subjects the rest of the transaction to the user's row rules.
CREATE FUNCTION begin_user_request(p_user_id uuid, p_session_version integer) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM set_config('ropeline.user_id', p_user_id::text, true), set_config('role', 'ropeline_app', true)
    FROM accounts WHERE id = p_user_id AND session_version = p_session_version;
    IF NOT FOUND THEN
        PERFORM raise_api_error('unauthorized', format('session_version %s has ended', p_session_version));
    END IF;
END $$;

-- Serializes an event's writers, so that its revisions commit in ascending order.
-- Call it before any savepoint: rolling back to a savepoint releases the lock.
-- The timeout ends the session of a server that froze or lost its network while it held the lock.
CREATE FUNCTION lock_event(p_event_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM set_config('ropeline.locked_event_id', p_event_id::text, true),
            set_config('idle_in_transaction_session_timeout', '10s', true),
            pg_advisory_xact_lock(uuid_hash_extended(p_event_id, 0));
END $$;

CREATE FUNCTION assert_event_locked(p_event_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    IF current_setting('ropeline.locked_event_id', true) IS DISTINCT FROM p_event_id::text THEN
        RAISE EXCEPTION 'event % was changed without lock_event', p_event_id;
    END IF;
END $$;

-- The current user's memberships that grant access. It runs as its owner, outside the row rules.
CREATE VIEW active_memberships AS
SELECT m.id, m.event_id, m.role, m.list_ids, m.sync_epoch
FROM memberships m
WHERE m.user_id = get_user_id()
  AND (SELECT e.deleted_at IS NULL FROM events e WHERE e.id = m.event_id);

CREATE FUNCTION get_member_role(p_event_id uuid) RETURNS member_role
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN (SELECT role FROM active_memberships WHERE event_id = p_event_id);
END $$;

-- A non-member gets the same error as for an event that does not exist.
CREATE FUNCTION require_member_role(p_event_id uuid) RETURNS member_role
LANGUAGE plpgsql STABLE AS $$
DECLARE
    v_role member_role := get_member_role(p_event_id);
BEGIN
    IF v_role IS NULL THEN
        PERFORM raise_api_error('not_found', format('event_id %s not found', p_event_id));
    END IF;
    RETURN v_role;
END $$;

-- The role is read after the lock is granted, so a concurrent removal takes effect at once.
CREATE FUNCTION begin_event_request(
    p_user_id uuid, p_session_version integer, p_event_id uuid, p_is_write boolean
) RETURNS member_role
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM begin_user_request(p_user_id, p_session_version);
    IF p_is_write THEN
        PERFORM lock_event(p_event_id);
    END IF;
    RETURN require_member_role(p_event_id);
END $$;

-- +goose StatementEnd
