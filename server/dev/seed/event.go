package seed

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ropeline/server/internal/access"
	"ropeline/server/internal/database"
	"ropeline/server/internal/event"
	"ropeline/server/internal/guest"
	"ropeline/server/internal/model"
	"ropeline/server/internal/openapi"
	"ropeline/server/internal/platform"
)

const syncBatchSize = 25

func createEvent(ctx context.Context, dependencies *platform.Dependencies, team []sampleUser, sample sampleEvent) error {
	created, err := event.Service{Dependencies: dependencies}.CreateEvent(ctx, team[0].actor, sample.input)
	if err != nil {
		return err
	}

	generator := newGenerator()
	var rows []openapi.GuestCreateRow
	var promoterListID uuid.UUID
	request := database.EventRequest{Actor: team[0].actor, EventID: created.ID, Permission: access.EditEvent}
	err = dependencies.DB.WriteEvent(ctx, request, func(tx *gorm.DB) error {
		rows, promoterListID, err = createLists(tx, created.ID, sample.lists, generator)
		return err
	})
	if err != nil {
		return err
	}
	err = dependencies.DB.WriteEventAsSystem(ctx, created.ID, func(tx *gorm.DB) error {
		return errors.Join(
			addMembers(tx, created.ID, team[1:], promoterListID),
			tx.Model(&model.Event{ID: created.ID}).Update("plan", sample.plan).Error)
	})
	if err != nil {
		return err
	}

	guests := guest.NewService(dependencies)
	if err := syncOperations(ctx, guests, team[0], created.ID, buildCreateOperations(rows)); err != nil {
		return err
	}
	doorStaff := slices.DeleteFunc(slices.Clone(team), func(user sampleUser) bool { return user.Role != openapi.RoleDoor })
	for index, user := range doorStaff {
		queue := rows[len(rows)*index/len(doorStaff) : len(rows)*(index+1)/len(doorStaff)]
		if err := syncOperations(ctx, guests, user, created.ID, generator.generateArrivals(queue, sample)); err != nil {
			return err
		}
	}
	return nil
}

// createLists saves the lists and returns the guests to add to them.
func createLists(tx *gorm.DB, eventID uuid.UUID, samples []sampleList, generator *generator) (rows []openapi.GuestCreateRow, promoterListID uuid.UUID, err error) {
	var tierIDs []uuid.UUID
	var defaultList model.GuestList
	err = errors.Join(
		tx.Model(&model.Tier{}).Where("event_id = ?", eventID).Order("sort_index").Pluck("id", &tierIDs).Error,
		tx.Take(&defaultList, "event_id = ?", eventID).Error)
	if err != nil {
		return nil, uuid.Nil, err
	}

	for index, sample := range samples {
		list := defaultList
		if index > 0 {
			list = model.GuestList{EventID: eventID, ID: uuid.New(), Name: sample.name}
		}
		list.Capacity = sample.capacity
		rows = append(rows, generator.generateGuests(sample, list.ID, tierIDs)...)
		if sample.isPromoterList {
			promoterListID = list.ID
		}
		err = errors.Join(err, tx.Save(&list).Error)
	}
	return rows, promoterListID, err
}

func addMembers(tx *gorm.DB, eventID uuid.UUID, users []sampleUser, promoterListID uuid.UUID) (err error) {
	for _, user := range users {
		membership := map[string]any{
			"event_id": eventID, "user_id": user.actor.UserID, "role": user.Role, "invited_email": user.Email, "status": "active",
		}
		if user.Role == openapi.RolePromoter {
			membership["list_ids"] = gorm.Expr("ARRAY[?::uuid]", promoterListID)
		}
		err = errors.Join(err, tx.Table("memberships").Create(membership).Error)
	}
	return err
}

func syncOperations(ctx context.Context, guests guest.Service, user sampleUser, eventID uuid.UUID, operations []openapi.Operation) error {
	for batch := range slices.Chunk(operations, syncBatchSize) {
		reply, err := guests.SyncOperations(ctx, user.actor, openapi.SyncRequest{EventID: eventID, Operations: batch})
		if err != nil {
			return err
		}
		for _, result := range reply.Results {
			if result.Error != nil {
				return fmt.Errorf("operation %s was rejected: %s", result.OpID, result.Error.Message)
			}
		}
	}
	return nil
}
