-- +goose Up
CREATE INDEX memberships_by_invited_email ON memberships (invited_email) WHERE status = 'invited';

-- One row per invited membership. The code is stored as text because the owner reads it again.
CREATE TABLE join_codes (
    membership_id      uuid PRIMARY KEY REFERENCES memberships ON DELETE CASCADE,
    code               text NOT NULL,
    expires_at         timestamptz(3) NOT NULL DEFAULT now() + interval '7 days',
    mail_status        invitation_status NOT NULL DEFAULT 'queued',
    mail_attempt_count integer NOT NULL DEFAULT 0,
    mail_due_at        timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON join_codes (mail_due_at) WHERE mail_status = 'queued';

ALTER TABLE join_codes ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (membership_id, code), DELETE ON join_codes TO ropeline_app;
-- The row rule of memberships shows an invited row to the event's owner only.
CREATE POLICY access_as_owner ON join_codes USING (
    (SELECT m.status = 'invited' FROM memberships m WHERE m.id = membership_id));

-- Both views run as their owner, because they join rows that the caller may not read.
CREATE VIEW team_members WITH (security_barrier) AS
SELECT m.id, m.event_id, m.user_id, p.display_name, m.invited_email, m.role, m.list_ids, m.status, m.created_at,
       c.code AS join_code, c.expires_at AS join_code_expires_at, c.mail_status
FROM memberships m
LEFT JOIN profiles p ON p.id = m.user_id
LEFT JOIN join_codes c ON c.membership_id = m.id
WHERE m.event_id IN (SELECT get_event_ids('owner'));

CREATE VIEW received_invitations WITH (security_barrier) AS
SELECT m.id AS membership_id, m.event_id, e.name AS event_name, p.display_name AS owner_name, m.role, c.expires_at
FROM accounts a
JOIN memberships m ON m.invited_email = a.email AND m.status = 'invited'
JOIN join_codes c ON c.membership_id = m.id
JOIN events e ON e.id = m.event_id AND e.deleted_at IS NULL
JOIN profiles p ON p.id = e.owner_id
WHERE a.id = get_user_id();

GRANT SELECT ON team_members, received_invitations TO ropeline_app;

-- +goose StatementBegin

-- Only the event's members and the invitee learn that a membership exists.
CREATE FUNCTION locate_membership(p_membership_id uuid) RETURNS TABLE (event_id uuid, is_own boolean, is_invitee boolean)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT m.event_id, m.user_id IS NOT DISTINCT FROM get_user_id(), false
    FROM memberships m WHERE m.id = p_membership_id AND get_member_role(m.event_id) IS NOT NULL
    UNION ALL
    SELECT i.event_id, false, true FROM received_invitations i WHERE i.membership_id = p_membership_id;
$$;

CREATE FUNCTION accept_invitation(p_membership_id uuid, p_join_code text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    v_expires_at timestamptz := (SELECT expires_at FROM received_invitations WHERE membership_id = p_membership_id);
BEGIN
    IF v_expires_at IS NULL THEN
        PERFORM raise_api_error('not_found', format('membership_id %s is not an invitation to the caller', p_membership_id));
    END IF;
    IF v_expires_at <= now() THEN
        PERFORM raise_api_error('join_code_expired', format('join_code expired at %s', v_expires_at));
    END IF;
    DELETE FROM join_codes WHERE membership_id = p_membership_id AND code = p_join_code;
    IF NOT FOUND THEN
        PERFORM raise_api_error('invalid_join_code', 'join_code does not match the invitation');
    END IF;
    UPDATE memberships SET user_id = get_user_id(), status = 'active' WHERE id = p_membership_id;
END $$;

CREATE FUNCTION decline_invitation(p_membership_id uuid) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
    DELETE FROM memberships
    WHERE id = (SELECT membership_id FROM received_invitations WHERE membership_id = p_membership_id);
$$;

-- +goose StatementEnd
