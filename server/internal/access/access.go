// Package access defines who is calling and what each role may do.
package access

import (
	"slices"

	"github.com/google/uuid"

	"ropeline/server/internal/apierror"
	"ropeline/server/internal/openapi"
)

// Actor is the user named by a session token. The database verifies SessionVersion on each request.
type Actor struct {
	UserID         uuid.UUID
	SessionVersion int
}

// Permission is an action on an event. Row rules further limit a promoter to their own lists.
type Permission string

// The values match the app's permissions and testdata/permissions.json.
const (
	ViewEvent      Permission = "view_event"
	AddGuests      Permission = "add_guests"
	EditGuests     Permission = "edit_guests"
	CheckIn        Permission = "check_in"
	UndoAnyCheckIn Permission = "undo_any_check_in"
	EditEvent      Permission = "edit_event"
	ViewReports    Permission = "view_reports"
	ManageTeam     Permission = "manage_team"
	ChangePlan     Permission = "change_plan"
	DeleteEvent    Permission = "delete_event"
)

var rolesByPermission = map[Permission][]openapi.Role{
	ViewEvent:      {openapi.RoleOwner, openapi.RoleManager, openapi.RoleDoor, openapi.RolePromoter},
	AddGuests:      {openapi.RoleOwner, openapi.RoleManager, openapi.RoleDoor, openapi.RolePromoter},
	EditGuests:     {openapi.RoleOwner, openapi.RoleManager, openapi.RolePromoter},
	CheckIn:        {openapi.RoleOwner, openapi.RoleManager, openapi.RoleDoor},
	UndoAnyCheckIn: {openapi.RoleOwner, openapi.RoleManager},
	EditEvent:      {openapi.RoleOwner, openapi.RoleManager},
	ViewReports:    {openapi.RoleOwner, openapi.RoleManager},
	ManageTeam:     {openapi.RoleOwner},
	ChangePlan:     {openapi.RoleOwner},
	DeleteEvent:    {openapi.RoleOwner},
}

// GetAllowedRoles returns the roles that have permission.
func GetAllowedRoles(permission Permission) []openapi.Role {
	return rolesByPermission[permission]
}

// CheckPermission returns a forbidden error unless role has permission.
func CheckPermission(role openapi.Role, permission Permission) error {
	if !slices.Contains(rolesByPermission[permission], role) {
		return apierror.New(openapi.ErrorCodeForbidden, "role %s lacks permission %s", role, permission)
	}
	return nil
}
