package mail

import (
	"errors"
)

// Status is a value of the SQL type invitation_status.
type Status string

// StatusQueued is the only Status that is not final.
const (
	StatusQueued      Status = "queued"
	StatusSent        Status = "sent"
	StatusRejected    Status = "rejected"
	StatusRateLimited Status = "rate_limited"
	StatusFailed      Status = "failed"
)

// GetStatus returns the status of a message after an attempt that ended with sendError.
func GetStatus(sendError error, isLastAttempt bool) Status {
	switch {
	case sendError == nil:
		return StatusSent
	case errors.Is(sendError, errRecipientRejected):
		return StatusRejected
	case isLastAttempt:
		return StatusFailed
	default:
		return StatusQueued
	}
}
