package event

import (
	"github.com/google/uuid"

	"ropeline/server/internal/model"
	"ropeline/server/internal/openapi"
)

func buildDefaultTiers(eventID uuid.UUID) []model.Tier {
	tiers := []model.Tier{
		{Name: "Standard", Color: "#7C8896", Icon: openapi.TierIconNone, IsPaying: true},
		{Name: "VIP", Color: "#2F80ED", Icon: openapi.TierIconStar},
		{Name: "Super VIP", Color: "#9B51E0", Icon: openapi.TierIconCrown, NotifyOnArrival: true},
		{Name: "Artist", Color: "#E5408A", Icon: openapi.TierIconMicrophone, NotifyOnArrival: true},
	}
	for index := range tiers {
		tiers[index].EventID = eventID
		tiers[index].ID = uuid.New()
	}
	return tiers
}

func buildDefaultList(eventID uuid.UUID) *model.GuestList {
	return &model.GuestList{EventID: eventID, ID: uuid.New(), Name: "Main list"}
}
