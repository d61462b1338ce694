package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ropeline/server/internal/openapi"
)

func TestNewGuestGetsA21CharacterCode(t *testing.T) {
	t.Parallel()

	assert.Regexp(t, `^[0-9A-Za-z]{21}$`, createEvent(t).addGuest(0).QrCode)
}

func TestGuestUpdateStoresZeroPlusOnes(t *testing.T) {
	t.Parallel()
	promoter := createEvent(t).addMember(openapi.RolePromoter)
	guest := promoter.addGuest(3)

	promoter.patch(promoter.getGuestPath(guest.ID), jsonObject{"plus_ones": 0}).requireStatus(http.StatusOK)

	assert.Equal(t, 1, promoter.getChanges(0).TotalHeadcount)
}
