package database

import (
	"context"
	"database/sql"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ropeline/server/internal/access"
	"ropeline/server/internal/openapi"
)

// EventRequest names a user, an event and the permission that the user needs on it.
type EventRequest struct {
	Actor      access.Actor
	EventID    uuid.UUID
	Permission access.Permission
}

// RunAsUser runs work in a transaction under the actor's row rules.
func (db *DB) RunAsUser(ctx context.Context, actor access.Actor, work func(tx *gorm.DB) error) error {
	return db.AsSystem(ctx).Transaction(func(tx *gorm.DB) error {
		if err := beginUserRequest(tx, actor); err != nil {
			return err
		}
		return work(tx)
	})
}

// ReadEvent authorizes request and runs work on one snapshot under the actor's row rules.
func (db *DB) ReadEvent(ctx context.Context, request EventRequest, work func(tx *gorm.DB) error) error {
	return db.AsSystem(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := beginEventRequest(tx, request, false); err != nil {
			return err
		}
		return work(tx)
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

// WriteEvent locks the event, authorizes request and runs work under the actor's row rules.
// Every check-in waits for that lock, so work must be short and do no other I/O.
func (db *DB) WriteEvent(ctx context.Context, request EventRequest, work func(tx *gorm.DB) error) error {
	return db.commitEventChange(ctx, request.EventID, func(tx *gorm.DB) error {
		if _, err := beginEventRequest(tx, request, true); err != nil {
			return err
		}
		return work(tx)
	})
}

// WriteEventAsNonMember is WriteEvent for an actor who has no role yet: its creator or an invitee.
func (db *DB) WriteEventAsNonMember(ctx context.Context, actor access.Actor, eventID uuid.UUID, work func(tx *gorm.DB) error) error {
	err := db.WriteEventAsSystem(ctx, eventID, func(tx *gorm.DB) error {
		if err := beginUserRequest(tx, actor); err != nil {
			return err
		}
		return work(tx)
	})
	if err == nil {
		db.OnUserChange(actor.UserID)
	}
	return err
}

// AuthorizeRequest authorizes request outside a transaction and returns the actor's role.
func (db *DB) AuthorizeRequest(ctx context.Context, request EventRequest) (openapi.Role, error) {
	return beginEventRequest(db.AsSystem(ctx), request, false)
}

// AsSystem returns a session that bypasses the row rules: for sign-in, jobs and server commands.
func (db *DB) AsSystem(ctx context.Context) *gorm.DB {
	return db.orm.WithContext(ctx)
}

// WriteEventAsSystem locks the event and runs work without row rules.
func (db *DB) WriteEventAsSystem(ctx context.Context, eventID uuid.UUID, work func(tx *gorm.DB) error) error {
	return db.commitEventChange(ctx, eventID, func(tx *gorm.DB) error {
		if err := LockEvent(tx, eventID); err != nil {
			return err
		}
		return work(tx)
	})
}

// LockEvent takes the lock that triggers require for any change to the event's rows.
func LockEvent(tx *gorm.DB, eventID uuid.UUID) error {
	return tx.Exec("SELECT lock_event(?)", eventID).Error
}

// RequireAffectedRow reports an UPDATE or DELETE that matched no row, as when a row rule denies it.
func RequireAffectedRow(result *gorm.DB) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return gorm.ErrRecordNotFound
	}
	return result.Error
}

func (db *DB) commitEventChange(ctx context.Context, eventID uuid.UUID, work func(tx *gorm.DB) error) error {
	if err := db.AsSystem(ctx).Transaction(work); err != nil {
		return err
	}
	db.OnEventChange(eventID)
	return nil
}

func beginUserRequest(tx *gorm.DB, actor access.Actor) error {
	return tx.Exec("SELECT begin_user_request(?, ?)", actor.UserID, actor.SessionVersion).Error
}

func beginEventRequest(tx *gorm.DB, request EventRequest, isWrite bool) (openapi.Role, error) {
	var role openapi.Role
	err := tx.Raw("SELECT begin_event_request(?, ?, ?, ?)",
		request.Actor.UserID, request.Actor.SessionVersion, request.EventID, isWrite).Row().Scan(&role)
	if err != nil {
		return "", err
	}
	return role, access.CheckPermission(role, request.Permission)
}
