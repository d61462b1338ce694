package guest

import (
	"encoding/json"
	"time"

	gonanoid "github.com/matoous/go-nanoid/v2"

	"ropeline/server/internal/access"
	"ropeline/server/internal/apierror"
	"ropeline/server/internal/openapi"
	"ropeline/server/internal/validation"
)

const (
	// Door staff can type a code, so the alphabet omits 0, O, I and l, which look alike.
	codeAlphabet = "123456789ABCDEFGHJKLMNPQRSTUVWXYZabcdefghijkmnopqrstuvwxyz"
	codeLength   = 21
	// A link token differs in length from a QR code, so one cannot be mistaken for the other.
	linkTokenLength = 24
)

type operationKind string

const (
	createGuestKind   operationKind = "guests.create"
	updateGuestKind   operationKind = "guests.update"
	deleteGuestKind   operationKind = "guests.delete"
	createCheckInKind operationKind = "check_ins.create"
	undoCheckInKind   operationKind = "check_ins.undo"
)

var permissionsByKind = map[operationKind]access.Permission{
	createGuestKind:   access.AddGuests,
	updateGuestKind:   access.EditGuests,
	deleteGuestKind:   access.EditGuests,
	createCheckInKind: access.CheckIn,
	undoCheckInKind:   access.CheckIn,
}

// operation is a validated operation in the form that the SQL function apply_operation reads.
type operation struct {
	OpID      string        `json:"op_id"`
	Kind      operationKind `json:"kind"`
	Row       any           `json:"row"`
	CreatedAt time.Time     `json:"created_at"`
}

// newGuestRow is a row in the form that the SQL function insert_guests reads.
type newGuestRow struct {
	openapi.GuestCreateRow
	QRCode    string `json:"qr_code"`
	LinkToken string `json:"link_token"`
}

func assignCodes(row openapi.GuestCreateRow) newGuestRow {
	return newGuestRow{
		GuestCreateRow: row,
		QRCode:         gonanoid.MustGenerate(codeAlphabet, codeLength),
		LinkToken:      gonanoid.MustGenerate(codeAlphabet, linkTokenLength),
	}
}

func decodeOperation(encoded openapi.Operation) (operation, error) {
	value, err := encoded.ValueByDiscriminator()
	if err != nil {
		return operation{}, apierror.New(openapi.ErrorCodeValidationFailed, "operation cannot be decoded: %.200s", err)
	}

	var decoded operation
	switch typed := value.(type) {
	case openapi.GuestCreateOperation:
		decoded = operation{typed.OpID, createGuestKind, assignCodes(typed.Row), typed.CreatedAt}
	case openapi.GuestUpdateOperation:
		decoded = operation{typed.OpID, updateGuestKind, typed.Row, typed.CreatedAt}
	case openapi.GuestDeleteOperation:
		decoded = operation{typed.OpID, deleteGuestKind, typed.Row, typed.CreatedAt}
	case openapi.CheckInCreateOperation:
		decoded = operation{typed.OpID, createCheckInKind, typed.Row, typed.CreatedAt}
	case openapi.CheckInUndoOperation:
		decoded = operation{typed.OpID, undoCheckInKind, typed.Row, typed.CreatedAt}
	}
	return decoded, validation.ValidateStruct(value)
}

// readOperationID returns the op_id of an operation that may be invalid, or "" when it has none.
func readOperationID(encoded openapi.Operation) string {
	var header struct {
		OpID string `json:"op_id"`
	}
	content, err := encoded.MarshalJSON()
	if err != nil || json.Unmarshal(content, &header) != nil {
		return ""
	}
	return header.OpID
}
