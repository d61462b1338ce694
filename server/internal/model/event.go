package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"ropeline/server/internal/openapi"
)

// Event is a row of events.
type Event struct {
	ID        uuid.UUID `gorm:"<-:create"`
	Name      string
	StartsAt  time.Time
	EndsAt    time.Time
	TimeZone  string
	Venue     string
	Capacity  int
	Currency  string
	Plan      openapi.Plan `gorm:"<-:update"`
	OwnerID   uuid.UUID    `gorm:"<-:create"`
	CoverID   *uuid.UUID   `gorm:"<-:update"`
	DeletedAt *time.Time   `gorm:"<-:update"`
}

// EventFinance holds the figures that only the owner and managers may read.
type EventFinance struct {
	EventID     uuid.UUID `gorm:"primaryKey;<-:create"`
	TicketPrice decimal.Decimal
	Cost        decimal.Decimal
}

// Tier is a row of tiers. A deleted tier has a ReplacementID.
type Tier struct {
	EventID         uuid.UUID `gorm:"primaryKey;<-:create"`
	ID              uuid.UUID `gorm:"primaryKey;<-:create"`
	Name            string
	Color           string
	Icon            openapi.TierIcon
	NotifyOnArrival bool
	IsPaying        bool
	ReplacementID   *uuid.UUID `gorm:"<-:update"`
}

// GuestList is a row of guest_lists. A deleted list has a ReplacementID.
type GuestList struct {
	EventID       uuid.UUID `gorm:"primaryKey;<-:create"`
	ID            uuid.UUID `gorm:"primaryKey;<-:create"`
	Name          string
	Capacity      *int
	ReplacementID *uuid.UUID `gorm:"<-:update"`
}
