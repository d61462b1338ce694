package seed

import (
	"strings"
	"time"

	"ropeline/server/internal/openapi"
)

// Indexes of the default tiers.
const (
	standardTier = iota
	vipTier
	superVIPTier
	artistTier
)

type sampleEvent struct {
	input openapi.EventInput
	plan  openapi.Plan
	// lists[0] describes the event's default list.
	lists []sampleList
	// arrivalRate is the fraction of guests who have arrived.
	arrivalRate float64
}

type sampleList struct {
	name       string
	guestCount int
	// spareCapacity is added to the list's headcount to give its capacity. nil means no capacity.
	spareCapacity *int
	// tierIndexes is the distribution from which each guest's tier is drawn.
	tierIndexes    []int
	isPromoterList bool
}

var (
	firstNames = strings.Fields(`Amara Ben Chloé Dev Elif Finn Grace Hana Ibrahim José Josefine Josie Kofi Lena Łukasz
		Mateo Nadia Oskar Priya Quentin Rosa Søren Tariq Uma Viktor Wei Ximena Yusuf Zoë Jonas Aiko Björn Camille Dmitri
		Esther Farid Giulia Hugo Imani Kai`)
	lastNames = strings.Fields(`Okafor Castillo Martin Malhotra Yılmaz O’Brien Liu Sato Diallo Álvarez Berg Tan Mensah
		Joseph Kowalski Rossi Petrova Lindgren Nair Dubois Ferreira Østergaard Aziz Novák Chen Müller Weber Nguyễn Kim
		Strauß Papadopoulos Smith-Jones Abara Virtanen Cohen Murphy Silva Hassan Park Andersson Ivanov`)
	nonLatinNames = []string{"李明", "Анна Соколова", "ليلى منصور", "Γιώργος Νικολάου"}
	notes         = []string{
		"Table 4. Walk them to the host.", "Birthday: a drink on the house.", "Needs the step-free entrance.",
		"Press: give a photo wristband.", "Arrives late, with the DJ.",
	}
	rsvpDistribution = []openapi.Rsvp{
		openapi.RsvpYes, openapi.RsvpYes, openapi.RsvpYes, openapi.RsvpYes, openapi.RsvpYes, openapi.RsvpYes,
		openapi.RsvpYes, openapi.RsvpYes, openapi.RsvpMaybe, openapi.RsvpPending, openapi.RsvpPending, openapi.RsvpNo,
	}
	plusOneDistribution = []int{0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 1, 1, 2, 3}
	mixedTiers          = append(make([]int, 16), vipTier, vipTier, vipTier, superVIPTier)
)

func listSampleEvents() []sampleEvent {
	doorsOpenAt := time.Now().Add(-2 * time.Hour).Truncate(15 * time.Minute)
	eveningAt := time.Now().Truncate(24 * time.Hour).Add(19 * time.Hour)
	return []sampleEvent{
		{
			input: buildEventInput("Ember Nights", "The Foundry", doorsOpenAt, 350, "20", "1800"),
			plan:  openapi.PlanFull,
			lists: []sampleList{
				{guestCount: 190, spareCapacity: new(20), tierIndexes: mixedTiers},
				{name: "Noor’s list", guestCount: 40, spareCapacity: new(0), tierIndexes: mixedTiers, isPromoterList: true},
				{name: "Artists & crew", guestCount: 20, spareCapacity: new(10), tierIndexes: []int{standardTier, artistTier}},
			},
			arrivalRate: 0.68,
		},
		{
			input: buildEventInput("Harbour Sessions", "Pier 9", eveningAt.AddDate(0, 0, 8), 400, "25", "3200"),
			plan:  openapi.PlanFull,
			lists: []sampleList{
				{guestCount: 60, tierIndexes: mixedTiers},
				{name: "Noor’s list", guestCount: 30, spareCapacity: new(15), tierIndexes: mixedTiers, isPromoterList: true},
			},
		},
		{
			input: buildEventInput("Gallery Preview", "Studio K", eveningAt.AddDate(0, 0, 20), 100, "0", "250"),
			plan:  openapi.PlanFree,
			lists: []sampleList{{guestCount: 12, tierIndexes: mixedTiers, isPromoterList: true}},
		},
	}
}

func buildEventInput(name, venue string, startsAt time.Time, capacity int, ticketPrice, cost string) openapi.EventInput {
	return openapi.EventInput{
		Name: name, Venue: venue, StartsAt: startsAt, EndsAt: startsAt.Add(6 * time.Hour), TimeZone: "Europe/Berlin",
		Capacity: capacity, TicketPrice: ticketPrice, Cost: cost, Currency: "EUR",
	}
}
