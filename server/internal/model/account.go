// Package model maps tables to GORM structs. Field permission tags mirror the column grants.
package model

import (
	"time"

	"github.com/google/uuid"
)

// Account holds a user's credentials.
type Account struct {
	ID             uuid.UUID
	Email          string
	PasswordHash   string
	SessionVersion int
}

// Profile holds a user's display name and notification settings.
type Profile struct {
	ID               uuid.UUID
	DisplayName      string
	PushEnabled      bool
	NotifyNewGuest   bool
	NotifyVipArrival bool
	NotifyEventFull  bool
	NotifyListFull   bool
	CreatedAt        time.Time `gorm:"->"`
}
