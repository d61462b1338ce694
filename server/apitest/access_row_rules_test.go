package apitest

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ropeline/server/internal/database"
)

// The scenario's alerts are caused by the owner, so only a manager has any.
var allowAlertRecipients = accessRule{403, allow, 403, 403, 404, 404, 404, 401, 401}

// rowRuleCases maps a statement to the callers for whom it must affect a row.
var rowRuleCases = map[string]accessRule{
	"SELECT FROM accounts WHERE id = '{owner_id}'":                   allowOwner,
	"SELECT FROM accounts WHERE password_hash <> ''":                 allowNobody,
	"SELECT FROM profiles WHERE id = '{owner_id}'":                   allowOwner,
	"UPDATE profiles SET display_name = 'A' WHERE id = '{owner_id}'": allowOwner,

	"SELECT FROM events WHERE id = '{event_id}'":                                  allowMembers,
	"SELECT FROM event_documents WHERE id = '{event_id}'":                         allowMembers,
	"SELECT FROM event_documents WHERE document ->> 'cost' = '{cost}'":            allowManagers,
	"UPDATE events SET name = 'A', cover_id = NULL WHERE id = '{event_id}'":       allowManagers,
	"UPDATE events SET deleted_at = now() WHERE id = '{event_id}'":                allowOwner,
	"UPDATE events SET plan = 'upgrade_pending' WHERE id = '{event_id}'":          allowOwner,
	"UPDATE events SET plan = 'full' WHERE id = '{event_id}'":                     allowNobody,
	"UPDATE events SET owner_id = get_user_id() WHERE id = '{event_id}'":          allowNobody,
	"SELECT FROM event_finances WHERE event_id = '{event_id}'":                    allowManagers,
	"UPDATE event_finances SET cost = 1 WHERE event_id = '{event_id}'":            allowManagers,
	"SELECT FROM event_counters WHERE event_id = '{event_id}'":                    allowMembers,
	"UPDATE event_counters SET total_headcount = 0 WHERE event_id = '{event_id}'": allowNobody,

	`INSERT INTO events (id, name, starts_at, ends_at, time_zone, venue, capacity, currency, owner_id)
	 SELECT '{new_id}', 'A', now(), 'infinity', 'UTC', '', 1, 'EUR', '{owner_id}' FROM lock_event('{new_id}')`: allowOwner,

	"INSERT INTO event_finances VALUES ('{event_id}', 1, 1) ON CONFLICT (event_id) DO UPDATE SET cost = 1": allowManagers,

	"SELECT FROM memberships WHERE id = '{membership_id}'":                  allowOwner,
	"SELECT FROM team_members WHERE event_id = '{event_id}'":                allowOwner,
	"SELECT FROM received_invitations WHERE event_id = '{event_id}'":        allowInvitee,
	"UPDATE memberships SET role = 'manager' WHERE event_id = '{event_id}'": allowOwner,
	"UPDATE memberships SET role = 'owner' WHERE id = '{membership_id}'":    allowNobody,
	"UPDATE memberships SET user_id = get_user_id(), status = 'active'":     allowNobody,
	"DELETE FROM memberships WHERE id = '{membership_id}'":                  allowOwner,
	"DELETE FROM memberships WHERE user_id = '{owner_id}'":                  allowNobody,
	"SELECT FROM join_codes WHERE membership_id = '{membership_id}'":        allowOwner,
	"DELETE FROM join_codes WHERE membership_id = '{membership_id}'":        allowOwner,

	"INSERT INTO memberships (event_id, role, invited_email) VALUES ('{event_id}', 'door', 'a@example.com')": allowOwner,

	"DELETE FROM join_codes; INSERT INTO join_codes (membership_id, code) VALUES ('{membership_id}', 'A')": allowOwner,

	"SELECT FROM tiers WHERE event_id = '{event_id}'":             allowMembers,
	"UPDATE tiers SET name = 'A' WHERE id = '{tier_id}'":          allowManagers,
	"SELECT FROM guest_lists WHERE id = '{list_id}'":              allowMembers,
	"SELECT FROM guest_lists WHERE id = '{hidden_list_id}'":       allowStaff,
	"UPDATE guest_lists SET capacity = 9 WHERE id = '{list_id}'":  allowManagers,
	"UPDATE guest_lists SET headcount = 0 WHERE id = '{list_id}'": allowNobody,

	"INSERT INTO tiers VALUES ('{event_id}', '{new_id}', 'A', '#112233', 'none', false, true)": allowManagers,
	"INSERT INTO guest_lists (event_id, id, name) VALUES ('{event_id}', '{new_id}', 'A')":      allowManagers,
	"INSERT INTO applied_operations (event_id, op_id) VALUES ('{event_id}', '{new_id}')":       allowMembers,

	"SELECT FROM guests WHERE id = '{guest_id}'":                                                 allowMembers,
	"SELECT FROM guests WHERE id = '{hidden_guest_id}'":                                          allowStaff,
	"SELECT FROM guest_documents WHERE event_id = '{event_id}' AND id = '{hidden_guest_id}'":     allowStaff,
	"SELECT FROM guest_documents WHERE event_id = '{event_id}' AND document ->> 'contact' <> ''": allowEditors,
	"UPDATE guests SET name = 'A', deleted_at = now() WHERE id = '{guest_id}'":                   allowEditors,
	"UPDATE guests SET list_id = '{list_id}' WHERE id = '{hidden_guest_id}'":                     allowManagers,
	"UPDATE guests SET list_id = '{hidden_list_id}' WHERE id = '{guest_id}'":                     allowManagers,
	"UPDATE guests SET plus_ones = 1 WHERE id = '{arrived_guest_id}'":                            allowManagers,
	"UPDATE guests SET checked_in_at = now() WHERE id = '{guest_id}'":                            allowNobody,
	"SELECT FROM guest_contacts WHERE guest_id = '{guest_id}'":                                   allowEditors,
	"SELECT FROM guest_contacts WHERE guest_id = '{hidden_guest_id}'":                            allowManagers,
	"UPDATE guest_contacts SET contact = 'A' WHERE guest_id = '{guest_id}'":                      allowEditors,
	"UPDATE guest_contacts SET contact = 'A' WHERE guest_id = '{hidden_guest_id}'":               allowManagers,

	`INSERT INTO guests (event_id, id, list_id, tier_id, name, qr_code)
	 VALUES ('{event_id}', '{new_id}', '{hidden_list_id}', '{tier_id}', 'A', '{new_id}')`: allowStaff,
	`INSERT INTO guests (event_id, id, list_id, tier_id, name, qr_code)
	 VALUES ('{event_id}', '{new_id}', '{list_id}', '{tier_id}', 'A', '{new_id}');
	 INSERT INTO guest_contacts (event_id, guest_id, link_token) VALUES ('{event_id}', '{new_id}', '{new_id}')`: allowMembers,

	"SELECT FROM check_ins WHERE id = '{check_in_id}'":                                                    allowMembers,
	"SELECT FROM check_ins WHERE id = '{hidden_check_in_id}'":                                             allowStaff,
	"INSERT INTO check_ins VALUES ('{new_id}', '{event_id}', '{guest_id}', now())":                        allowStaff,
	"UPDATE check_ins SET undone_at = now(), undone_by = get_user_id() WHERE id = '{check_in_id}'":        allowStaff,
	"UPDATE check_ins SET undone_at = now(), undone_by = get_user_id() WHERE id = '{hidden_check_in_id}'": allowManagers,
	"UPDATE check_ins SET checked_in_at = now() WHERE id = '{check_in_id}'":                               allowNobody,

	"SELECT FROM own_alert_documents LIMIT 1":    allowAlertRecipients,
	"SELECT FROM alert_recipients LIMIT 1":       allowAlertRecipients,
	"UPDATE alert_recipients SET is_read = true": allowAlertRecipients,

	"SELECT WHERE get_member_role('{event_id}') IS NOT NULL":                  allowMembers,
	"SELECT WHERE '{event_id}' IN (SELECT get_event_ids('owner', 'manager'))": allowManagers,
	"SELECT WHERE '{hidden_list_id}' IN (SELECT get_promoter_list_ids())":     allowNobody,
	"SELECT WHERE get_replacements('{event_id}') IS NOT NULL":                 allowMembers,
	"SELECT WHERE is_operation_applied('{event_id}', '{hidden_check_in_id}')": allowOwner,
	"SELECT FROM get_member_names('{event_id}')":                              allowMembers,
	"SELECT FROM locate_membership('{membership_id}') WHERE NOT is_invitee":   allowMembers,
	"SELECT FROM locate_membership('{membership_id}') WHERE is_invitee":       allowInvitee,
	"SELECT accept_invitation('{membership_id}', '{join_code}')":              allowInvitee,

	`SELECT decline_invitation('{membership_id}'); RESET ROLE;
	 SELECT WHERE NOT EXISTS (SELECT FROM memberships WHERE id = '{membership_id}')`: allowInvitee,
}

// executeAsCaller runs statement under the caller's row rules, with no Go check, and rolls it back.
func (s accessScenario) executeAsCaller(statement string) (rowCount int64, err error) {
	dependencies := s.caller.server.Dependencies
	tx := dependencies.DB.AsSystem(s.caller.t.Context()).Begin()
	defer tx.Rollback()
	require.NoError(s.caller.t, database.LockEvent(tx, s.owner.eventID))

	if s.caller.Token == "" {
		require.NoError(s.caller.t, tx.Exec("SET LOCAL ROLE ropeline_app").Error)
	} else {
		actor, _, err := dependencies.Tokens.VerifyToken(s.caller.Token)
		require.NoError(s.caller.t, err)
		if err := tx.Exec("SELECT begin_user_request(?, ?)", actor.UserID, actor.SessionVersion).Error; err != nil {
			return 0, err
		}
	}
	result := tx.Exec(s.expandTemplate(statement))
	return result.RowsAffected, result.Error
}

func queryCatalog(t *testing.T, query string) (names []string) {
	t.Helper()
	require.NoError(t, sharedServer.Dependencies.DB.AsSystem(t.Context()).Raw(query).Scan(&names).Error)
	return names
}

func TestRowRulesApplyEveryAccessRule(t *testing.T) {
	t.Parallel()
	for callerIndex, callerKind := range callerKinds {
		t.Run(callerKind, func(t *testing.T) {
			t.Parallel()
			scenario := newAccessScenario(t, callerKind)
			owner := scenario.owner
			// get_replacements needs a deleted tier.
			owner.delete(owner.getPath("/tiers/" + owner.tierIDs["VIP"].String() + "?replacement_id=" + scenario.values["tier_id"])).requireStatus(http.StatusNoContent)

			for statement, rule := range rowRuleCases {
				rowCount, err := scenario.executeAsCaller(statement)

				assert.Equal(t, rule[callerIndex] == allow, err == nil && rowCount > 0, "%s: %v", statement, err)
				if err != nil {
					failure := database.ConvertError(err)
					require.NotNil(t, failure, "%s: %v", statement, err)
					assert.Contains(t, []int{401, 403, 404}, failure.Status(), "%s: %v", statement, err)
				}
			}
		})
	}
}

func TestRowRuleCasesCoverEveryGrantAndSecurityDefinerFunction(t *testing.T) {
	t.Parallel()
	statements := strings.Join(slices.Collect(maps.Keys(rowRuleCases)), "\n")

	fragments := queryCatalog(t, `
		SELECT command || ' ' || relname || ' '
		FROM pg_class, unnest(ARRAY['SELECT FROM', 'INSERT INTO', 'UPDATE', 'DELETE FROM']) AS command
		WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'v', 'm') AND CASE command
			WHEN 'DELETE FROM' THEN has_table_privilege('ropeline_app', oid, 'DELETE')
			ELSE has_any_column_privilege('ropeline_app', oid, split_part(command, ' ', 1)) END
		UNION ALL
		SELECT proname || '(' FROM pg_proc
		WHERE pronamespace = 'public'::regnamespace AND prosecdef AND prorettype <> 'trigger'::regtype
			AND has_function_privilege('ropeline_app', oid, 'EXECUTE')`)

	require.NotEmpty(t, fragments)
	assert.Empty(t, slices.DeleteFunc(fragments, func(fragment string) bool { return strings.Contains(statements, fragment) }))
}

func TestEveryTableHasRowLevelSecurity(t *testing.T) {
	t.Parallel()

	assert.Equal(t, []string{"goose_db_version"}, queryCatalog(t, `
		SELECT relname FROM pg_class WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p') AND NOT relrowsecurity`))
}

func TestEverySecurityDefinerFunctionFixesItsSearchPath(t *testing.T) {
	t.Parallel()

	assert.Empty(t, queryCatalog(t, `
		SELECT proname FROM pg_proc
		WHERE pronamespace = 'public'::regnamespace AND prosecdef AND ('search_path=public, pg_temp' = ANY (proconfig)) IS NOT TRUE`))
}
