package apitest

import (
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ropeline/server/internal/openapi"
)

// src/domain/sharedCases.test.ts runs the same cases against the app's copy of the rules.

type arrivalOutcome struct {
	ListedCount  int        `json:"listed_count"`
	ArrivedCount int        `json:"arrived_count"`
	CheckedInAt  *time.Time `json:"checked_in_at"`
}

type arrivalCase struct {
	Name     string
	PlusOnes int `json:"plus_ones"`
	CheckIns []struct {
		CheckedInAt   time.Time `json:"checked_in_at"`
		AdmittedCount *int      `json:"admitted_count"`
		IsUndone      bool      `json:"is_undone"`
	} `json:"check_ins"`
	NewPlusOnes *int `json:"new_plus_ones"`
	IsDeleted   bool `json:"is_deleted"`
	Expected    arrivalOutcome
}

type headcountLimitCase struct {
	Name          string
	Plan          openapi.Plan
	Role          openapi.Role
	ListCapacity  *int              `json:"list_capacity"`
	ListedCount   int               `json:"listed_count"`
	AddedCount    int               `json:"added_count"`
	ExpectedError openapi.ErrorCode `json:"expected_error"`
}

func loadSharedCases[Case any](t *testing.T, fileName string) (cases []Case) {
	t.Helper()
	content, err := os.ReadFile("../../testdata/" + fileName)
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &cases))
	require.NotEmpty(t, cases)
	return cases
}

func TestArrivalsMatchTheSharedCases(t *testing.T) {
	t.Parallel()
	for _, testCase := range loadSharedCases[arrivalCase](t, "arrivals.json") {
		t.Run(testCase.Name, func(t *testing.T) {
			owner := createEvent(t)
			guest := owner.addGuest(testCase.PlusOnes)
			for _, entry := range testCase.CheckIns {
				checkIn := buildCountedCheckInOperation(guest.ID, entry.CheckedInAt, entry.AdmittedCount)
				owner.applyOperations(checkIn)
				if entry.IsUndone {
					owner.applyOperations(buildUndoOperation(checkIn))
				}
			}
			if testCase.NewPlusOnes != nil {
				owner.applyOperations(buildUpdateOperation(guest.ID, "plus_ones", testCase.NewPlusOnes))
			}
			if testCase.IsDeleted {
				owner.applyOperations(buildDeleteOperation(guest.ID))
			}

			changes := owner.getChanges(0)
			actual := arrivalOutcome{ListedCount: changes.TotalHeadcount, ArrivedCount: changes.CheckedInHeadcount}
			if checkedInAt := changes.Guests[0].CheckedInAt; checkedInAt != nil {
				actual.CheckedInAt = new(checkedInAt.UTC())
			}
			assert.Equal(t, testCase.Expected, actual)
		})
	}
}

func TestHeadcountLimitsMatchTheSharedCases(t *testing.T) {
	t.Parallel()
	for _, testCase := range loadSharedCases[headcountLimitCase](t, "headcount_limits.json") {
		t.Run(testCase.Name, func(t *testing.T) {
			member := createEvent(t)
			for range testCase.ListedCount {
				member.addGuest(0)
			}
			member.writeAsSystem(func(tx *gorm.DB) error {
				return tx.Exec("UPDATE events SET plan = ? WHERE id = ?", testCase.Plan, member.eventID).Error
			})
			member.writeAsSystem(func(tx *gorm.DB) error {
				return tx.Exec("UPDATE guest_lists SET capacity = ? WHERE id = ?", testCase.ListCapacity, member.mainListID).Error
			})
			if testCase.Role != openapi.RoleOwner {
				member = member.addMember(testCase.Role)
			}

			reply := member.syncOperations(buildOperation("guests.create", member.buildGuestRow(testCase.AddedCount-1)))

			var actualError openapi.ErrorCode
			if failure := reply.Results[0].Error; failure != nil {
				actualError = failure.Code
			}
			assert.Equal(t, testCase.ExpectedError, actualError)
		})
	}
}
