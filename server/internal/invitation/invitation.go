// Package invitation mails invitations and serves the page on which a guest answers one.
package invitation

import (
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/skip2/go-qrcode"
	"gorm.io/gorm"

	"ropeline/server/internal/openapi"
	"ropeline/server/internal/platform"
)

// PathPrefix is followed by a guest's link token.
const PathPrefix = "/invitations/"

const (
	qrPixelsPerModule = 10
	dateTimeLayout    = "Mon 2 Jan 2006, 15:04"
)

var linkTokenPattern = regexp.MustCompile(`^\w+$`)

// Service implements the mailing call, the mail job and the guest's page.
type Service struct {
	*platform.Dependencies
}

// invitation is everything that a guest may see. It has no note, list or contact.
type invitation struct {
	EventID        uuid.UUID
	EventName      string
	Venue          string
	StartsAt       time.Time
	EndsAt         time.Time
	TimeZone       string
	CoverID        *uuid.UUID
	IsEventDeleted bool

	GuestID        uuid.UUID
	GuestName      string
	Headcount      int
	Rsvp           openapi.Rsvp
	QRCode         string
	LinkToken      string
	IsGuestDeleted bool

	TierName  string
	TierColor string
	TierIcon  string
}

// selectInvitations returns a query on guest_contacts c that scans into invitation.
func selectInvitations(tx *gorm.DB, extraColumns ...string) *gorm.DB {
	const columns = `
		c.event_id, e.name AS event_name, e.venue, e.starts_at, e.ends_at, e.time_zone, e.cover_id,
		e.deleted_at IS NOT NULL AS is_event_deleted,
		c.guest_id, g.name AS guest_name, g.plus_ones + 1 AS headcount, g.rsvp, g.qr_code, c.link_token,
		g.deleted_at IS NOT NULL AS is_guest_deleted,
		t.name AS tier_name, t.color AS tier_color, t.icon AS tier_icon`
	return tx.Table("guest_contacts c").Select(append([]string{columns}, extraColumns...)).
		Joins("JOIN guests g ON g.event_id = c.event_id AND g.id = c.guest_id").
		Joins("JOIN tiers t ON t.event_id = c.event_id AND t.id = g.tier_id").
		Joins("JOIN events e ON e.id = c.event_id")
}

func findInvitation(tx *gorm.DB, linkToken string) (found invitation, err error) {
	// PostgreSQL answers a NUL or invalid UTF-8 with an error, not with an empty result.
	if !linkTokenPattern.MatchString(linkToken) {
		return found, gorm.ErrRecordNotFound
	}
	err = selectInvitations(tx).Where("c.link_token = ?", linkToken).Take(&found).Error
	return found, err
}

func (i invitation) isRevoked() bool {
	return i.IsEventDeleted || i.IsGuestDeleted
}

func (i invitation) hasEventEnded() bool {
	return time.Now().After(i.EndsAt)
}

// formatSchedule returns "Fri 8 Jan 2027, 21:00–03:00 CET", with the end date for an event of a day or more.
func (i invitation) formatSchedule() (string, error) {
	zone, err := time.LoadLocation(i.TimeZone)
	if err != nil {
		return "", err
	}
	start, end := i.StartsAt.In(zone), i.EndsAt.In(zone)
	startLayout, endLayout := dateTimeLayout, "–15:04 MST"
	if start.Format("MST") != end.Format("MST") {
		startLayout += " MST"
	}
	if end.Sub(start) >= 24*time.Hour {
		endLayout = " – " + dateTimeLayout + " MST"
	}
	return start.Format(startLayout) + end.Format(endLayout), nil
}

// encodeQRImage returns a PNG, black on opaque white with a four-module margin.
func (i invitation) encodeQRImage() ([]byte, error) {
	return qrcode.Encode(i.QRCode, qrcode.Medium, -qrPixelsPerModule)
}

func (s Service) getLinkURL(linkToken string) string {
	return s.Config.PublicURL + PathPrefix + linkToken
}

// collapseWhitespace keeps a name on one line where a line break would start a new element.
func collapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
