// Package cover keeps the cover photos of events in the object store.
package cover

import (
	"context"
	"log/slog"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"ropeline/server/internal/access"
	"ropeline/server/internal/apierror"
	"ropeline/server/internal/database"
	"ropeline/server/internal/model"
	"ropeline/server/internal/openapi"
	"ropeline/server/internal/platform"
)

// maxConcurrentConversions bounds memory: one conversion can take a few hundred megabytes.
const maxConcurrentConversions = 2

// Service implements the cover calls. It never calls the store while an event is locked.
type Service struct {
	*platform.Dependencies
	conversions *semaphore.Weighted
}

// NewService returns a Service.
func NewService(dependencies *platform.Dependencies) Service {
	return Service{Dependencies: dependencies, conversions: semaphore.NewWeighted(maxConcurrentConversions)}
}

// UploadCover stores a JPEG or PNG photo under a new cover id, and makes it the event's cover.
func (s Service) UploadCover(ctx context.Context, actor access.Actor, eventID uuid.UUID, content []byte) error {
	request := database.EventRequest{Actor: actor, EventID: eventID, Permission: access.EditEvent}
	if _, err := s.DB.AuthorizeRequest(ctx, request); err != nil {
		return err
	}
	photo, err := s.convertUpload(ctx, content)
	if err != nil {
		return err
	}

	coverID := uuid.New()
	// The delay outlasts any request. A trigger removes the row once the event references the cover.
	err = s.DB.AsSystem(ctx).Exec(
		"INSERT INTO unreferenced_covers (cover_id, delete_after) VALUES (?, now() + interval '1 hour')", coverID).Error
	if err != nil {
		return err
	}
	if err := s.Storage.PutObject(ctx, getObjectKey(coverID), "image/jpeg", photo); err != nil {
		return reportStoreFailure(ctx, err)
	}
	return s.setCoverID(ctx, request, &coverID)
}

// DeleteCover removes the event's cover, if it has one. A job then deletes the object.
func (s Service) DeleteCover(ctx context.Context, actor access.Actor, eventID uuid.UUID) error {
	return s.setCoverID(ctx, database.EventRequest{Actor: actor, EventID: eventID, Permission: access.EditEvent}, nil)
}

// GetCover returns the JPEG of a cover whose event is not deleted.
func (s Service) GetCover(ctx context.Context, coverID uuid.UUID) ([]byte, error) {
	err := s.DB.AsSystem(ctx).Select("id").Take(&model.Event{}, "cover_id = ? AND deleted_at IS NULL", coverID).Error
	if err != nil {
		return nil, err
	}
	photo, err := s.Storage.GetObject(ctx, getObjectKey(coverID))
	if err != nil {
		return nil, reportStoreFailure(ctx, err)
	}
	return photo, nil
}

func (s Service) convertUpload(ctx context.Context, content []byte) ([]byte, error) {
	if err := s.conversions.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer s.conversions.Release(1)
	return convertPhoto(content)
}

func (s Service) setCoverID(ctx context.Context, request database.EventRequest, coverID *uuid.UUID) error {
	return s.DB.WriteEvent(ctx, request, func(tx *gorm.DB) error {
		return database.RequireAffectedRow(tx.Model(&model.Event{ID: request.EventID}).Update("cover_id", coverID))
	})
}

func getObjectKey(coverID uuid.UUID) string {
	return "covers/" + coverID.String() + ".jpg"
}

// reportStoreFailure logs err, which can name the store's address, and returns the client's error.
func reportStoreFailure(ctx context.Context, err error) error {
	slog.ErrorContext(ctx, "object store request failed", "error", err)
	return apierror.New(openapi.ErrorCodeUnavailable, "object store request failed")
}
