-- +goose Up
-- +goose StatementBegin

-- Policies call these functions inside IN (SELECT ...), which runs once per statement, not per row.
CREATE FUNCTION get_event_ids(VARIADIC p_roles member_role[]) RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 10 SET search_path = public, pg_temp AS $$
BEGIN
    RETURN QUERY SELECT event_id FROM active_memberships WHERE role = ANY (p_roles);
END $$;

-- The join on event_id ignores a list_ids entry that names another event's list.
CREATE FUNCTION get_promoter_list_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 10 SET search_path = public, pg_temp AS $$
BEGIN
    RETURN QUERY
    SELECT l.id
    FROM active_memberships m
    JOIN guest_lists l ON l.event_id = m.event_id AND l.id = ANY (m.list_ids)
    WHERE m.role = 'promoter';
END $$;

-- +goose StatementEnd

ALTER TABLE accounts ENABLE ROW LEVEL SECURITY;
GRANT SELECT (id, email) ON accounts TO ropeline_app;
CREATE POLICY select_own ON accounts FOR SELECT USING (id = get_user_id());

ALTER TABLE profiles ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE (
    display_name, push_enabled, notify_new_guest, notify_vip_arrival, notify_event_full, notify_list_full
) ON profiles TO ropeline_app;
CREATE POLICY access_own ON profiles USING (id = get_user_id());

ALTER TABLE events ENABLE ROW LEVEL SECURITY;
GRANT SELECT,
    INSERT (id, name, starts_at, ends_at, time_zone, venue, capacity, currency, owner_id),
    UPDATE (name, starts_at, ends_at, time_zone, venue, capacity, currency, plan, cover_id, deleted_at)
    ON events TO ropeline_app;
-- The owner_id term lets INSERT ... RETURNING read the row before its membership exists.
CREATE POLICY select_as_member ON events FOR SELECT USING (
    (owner_id = get_user_id() AND deleted_at IS NULL)
    OR id IN (SELECT get_event_ids('owner', 'manager', 'door', 'promoter')));
CREATE POLICY insert_own ON events FOR INSERT WITH CHECK (owner_id = get_user_id());
CREATE POLICY update_as_manager ON events FOR UPDATE USING (id IN (SELECT get_event_ids('owner', 'manager')));

ALTER TABLE event_finances ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (ticket_price, cost) ON event_finances TO ropeline_app;
CREATE POLICY access_as_manager ON event_finances USING (event_id IN (SELECT get_event_ids('owner', 'manager')));

ALTER TABLE event_counters ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON event_counters TO ropeline_app;
CREATE POLICY select_as_member ON event_counters FOR SELECT USING (get_member_role(event_id) IS NOT NULL);

ALTER TABLE memberships ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (id, event_id, role, list_ids, invited_email), UPDATE (role, list_ids), DELETE
    ON memberships TO ropeline_app;
CREATE POLICY select_own_or_as_owner ON memberships FOR SELECT USING (
    user_id = get_user_id() OR event_id IN (SELECT get_event_ids('owner')));
CREATE POLICY insert_as_owner ON memberships FOR INSERT WITH CHECK (
    role <> 'owner' AND event_id IN (SELECT get_event_ids('owner')));
CREATE POLICY update_as_owner ON memberships FOR UPDATE USING (
    role <> 'owner' AND event_id IN (SELECT get_event_ids('owner')));
CREATE POLICY delete_own_or_as_owner ON memberships FOR DELETE USING (
    role <> 'owner' AND (user_id = get_user_id() OR event_id IN (SELECT get_event_ids('owner'))));

ALTER TABLE tiers ENABLE ROW LEVEL SECURITY;
GRANT SELECT,
    INSERT (event_id, id, name, color, icon, notify_on_arrival, is_paying),
    UPDATE (name, color, icon, notify_on_arrival, is_paying, replacement_id)
    ON tiers TO ropeline_app;
CREATE POLICY select_as_member ON tiers FOR SELECT USING (
    event_id IN (SELECT get_event_ids('owner', 'manager', 'door', 'promoter')));
CREATE POLICY insert_as_manager ON tiers FOR INSERT WITH CHECK (event_id IN (SELECT get_event_ids('owner', 'manager')));
CREATE POLICY update_as_manager ON tiers FOR UPDATE USING (event_id IN (SELECT get_event_ids('owner', 'manager')));

ALTER TABLE guest_lists ENABLE ROW LEVEL SECURITY, ALTER created_by SET DEFAULT get_user_id();
GRANT SELECT, INSERT (event_id, id, name, capacity), UPDATE (name, capacity, replacement_id)
    ON guest_lists TO ropeline_app;
CREATE POLICY select_as_member ON guest_lists FOR SELECT USING (
    event_id IN (SELECT get_event_ids('owner', 'manager', 'door')) OR id IN (SELECT get_promoter_list_ids()));
CREATE POLICY insert_as_manager ON guest_lists FOR INSERT WITH CHECK (
    event_id IN (SELECT get_event_ids('owner', 'manager')));
CREATE POLICY update_as_manager ON guest_lists FOR UPDATE USING (
    event_id IN (SELECT get_event_ids('owner', 'manager')));

ALTER TABLE guests ENABLE ROW LEVEL SECURITY, ALTER added_by SET DEFAULT get_user_id();
GRANT USAGE ON SEQUENCE revisions TO ropeline_app;
GRANT SELECT,
    INSERT (event_id, id, list_id, tier_id, name, plus_ones, note, rsvp, qr_code, updated_at),
    UPDATE (list_id, tier_id, name, plus_ones, note, rsvp, field_versions, updated_at, deleted_at)
    ON guests TO ropeline_app;
CREATE POLICY select_as_member ON guests FOR SELECT USING (
    event_id IN (SELECT get_event_ids('owner', 'manager', 'door')) OR list_id IN (SELECT get_promoter_list_ids()));
CREATE POLICY insert_as_member ON guests FOR INSERT WITH CHECK (
    event_id IN (SELECT get_event_ids('owner', 'manager', 'door')) OR list_id IN (SELECT get_promoter_list_ids()));
CREATE POLICY update_as_editor ON guests FOR UPDATE USING (
    event_id IN (SELECT get_event_ids('owner', 'manager')) OR list_id IN (SELECT get_promoter_list_ids()));

-- A promoter reaches a contact or a check-in through its guest, whose own row rule applies.
ALTER TABLE guest_contacts ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (guest_id, event_id, contact, link_token), UPDATE (contact, invitation_status)
    ON guest_contacts TO ropeline_app;
CREATE POLICY access_as_editor ON guest_contacts USING (
    event_id IN (SELECT get_event_ids('owner', 'manager'))
    OR (event_id IN (SELECT get_event_ids('promoter'))
        AND (SELECT true FROM guests g WHERE g.event_id = guest_contacts.event_id AND g.id = guest_id)));
CREATE POLICY insert_as_door ON guest_contacts FOR INSERT WITH CHECK (event_id IN (SELECT get_event_ids('door')));

ALTER TABLE check_ins ENABLE ROW LEVEL SECURITY, ALTER checked_in_by SET DEFAULT get_user_id();
GRANT SELECT,
    INSERT (id, event_id, guest_id, checked_in_at, admitted_count, over_capacity_confirmed),
    UPDATE (undone_at, undone_by)
    ON check_ins TO ropeline_app;
CREATE POLICY select_as_member ON check_ins FOR SELECT USING (
    event_id IN (SELECT get_event_ids('owner', 'manager', 'door'))
    OR (SELECT true FROM guests g WHERE g.event_id = check_ins.event_id AND g.id = guest_id));
CREATE POLICY insert_as_staff ON check_ins FOR INSERT WITH CHECK (
    get_member_role(event_id) IN ('owner', 'manager', 'door'));
CREATE POLICY undo_own_or_as_manager ON check_ins FOR UPDATE
    USING (event_id IN (SELECT get_event_ids('owner', 'manager'))
        OR (checked_in_by = get_user_id() AND event_id IN (SELECT get_event_ids('door'))))
    WITH CHECK (undone_at IS NOT NULL AND undone_by = get_user_id());

-- A guest's own RSVP has no user.
ALTER TABLE applied_operations ENABLE ROW LEVEL SECURITY,
    ALTER user_id SET DEFAULT coalesce(get_user_id(), '00000000-0000-0000-0000-000000000000');
GRANT INSERT (event_id, op_id) ON applied_operations TO ropeline_app;
CREATE POLICY insert_as_member ON applied_operations FOR INSERT WITH CHECK (get_member_role(event_id) IS NOT NULL);
