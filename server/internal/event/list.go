package event

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ropeline/server/internal/access"
	"ropeline/server/internal/model"
	"ropeline/server/internal/openapi"
)

// CreateList adds a guest list after the event's other lists.
func (s Service) CreateList(ctx context.Context, actor access.Actor, eventID uuid.UUID, input openapi.GuestListInput) (openapi.GuestList, error) {
	row := convertListInput(eventID, uuid.New(), input)
	err := s.saveGroup(ctx, actor, eventID, func(tx *gorm.DB) *gorm.DB { return tx.Create(&row) })
	return convertList(row), err
}

// UpdateList replaces the name and the capacity of a guest list.
func (s Service) UpdateList(ctx context.Context, actor access.Actor, eventID, listID uuid.UUID, input openapi.GuestListInput) (openapi.GuestList, error) {
	row := convertListInput(eventID, listID, input)
	err := s.saveGroup(ctx, actor, eventID, func(tx *gorm.DB) *gorm.DB {
		return filterActiveGroup(tx, eventID, listID).Select("name", "capacity").Updates(&row)
	})
	return convertList(row), err
}

// DeleteList deletes a guest list and moves its guests to the list replacementID.
func (s Service) DeleteList(ctx context.Context, actor access.Actor, eventID, listID, replacementID uuid.UUID) error {
	return s.deleteGroup(ctx, actor, groupDeletion{
		table: "guest_lists", guestColumn: "list_id", eventID: eventID, groupID: listID, replacementID: replacementID,
	})
}

func convertListInput(eventID, listID uuid.UUID, input openapi.GuestListInput) model.GuestList {
	return model.GuestList{EventID: eventID, ID: listID, Name: strings.TrimSpace(input.Name), Capacity: input.Capacity}
}

func convertList(row model.GuestList) openapi.GuestList {
	return openapi.GuestList{ID: row.ID, Name: row.Name, Capacity: row.Capacity}
}
