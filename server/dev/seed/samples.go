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
	name      string
	headcount int
	// capacity is nil for a list without a limit.
	capacity *int
	// tierIndexes is the distribution from which each guest's tier is drawn.
	tierIndexes    []int
	isPromoterList bool
}

var (
	firstNames = strings.Fields(`Amara Ben Chloé Dev Elif Finn Grace Hana Ibrahim José Josefine Josie Kofi Lena Łukasz
		Mateo Nadia Oskar Priya Quentin Rosa Søren Tariq Uma Viktor Wei Ximena Yusuf Zoë Jonas Aiko Björn Camille Dmitri
		Esther Farid Giulia Hugo Imani Kai Adele Bruno Carmen Dario Edith Felix Gwen Henrik Ida Jamal Keira Leon Mila Nico
		Olga Pablo Rafael Sana Tomás Una Vera Wanda Yara Zain Anton Bianca Caleb Dalia Emil Freya Gabriel Helena Isaac Jade
		Kenji Lucia Marek Naomi Otis Petra Rhea Simone Talia Umar Vince Willa Xavier Yuki Zara Arjun Bea Cyrus Daphne Enzo
		Fatima Gideon Hollie Iris Joel Kira Lars Maeve Nils Odile Paloma Remy Stellan Tess`)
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

// timeZones has one zone without daylight saving time for each UTC offset, modulo 24 hours.
var timeZones = strings.Fields(`Atlantic/Reykjavik Africa/Lagos Africa/Johannesburg Europe/Istanbul Asia/Dubai Asia/Tashkent
	Asia/Dhaka Asia/Bangkok Asia/Singapore Asia/Tokyo Australia/Brisbane Pacific/Noumea Pacific/Fiji Pacific/Tongatapu
	Pacific/Honolulu Pacific/Gambier Pacific/Pitcairn America/Phoenix America/Mexico_City America/Bogota
	America/Puerto_Rico America/Sao_Paulo America/Noronha Atlantic/Cape_Verde`)

// findEveningTimeZone returns the zone in which startsAt, a whole hour, is 21:00.
// It makes the event in progress an evening event at any time of seeding.
func findEveningTimeZone(startsAt time.Time) string {
	const localStartHour = 21
	return timeZones[(localStartHour-startsAt.UTC().Hour()+24)%24]
}

func listSampleEvents() []sampleEvent {
	doorsOpenAt := time.Now().UTC().Add(-100 * time.Minute).Truncate(time.Hour)
	return []sampleEvent{
		{
			input: buildEventInput("Ember Nights", "The Foundry", doorsOpenAt, 400, "20", "1800"),
			plan:  openapi.PlanFull,
			lists: []sampleList{
				{headcount: 284, capacity: new(300), tierIndexes: mixedTiers},
				{name: "Noor’s list", headcount: 50, capacity: new(50), tierIndexes: mixedTiers, isPromoterList: true},
				{name: "Artists & crew", headcount: 28, capacity: new(40), tierIndexes: []int{standardTier, artistTier}},
			},
			arrivalRate: 0.68,
		},
		{
			input: buildEventInput("Harbour Sessions", "Pier 9", doorsOpenAt.AddDate(0, 0, 8), 250, "25", "3200"),
			plan:  openapi.PlanFull,
			lists: []sampleList{
				{headcount: 96, tierIndexes: mixedTiers},
				{name: "Noor’s list", headcount: 45, capacity: new(60), tierIndexes: mixedTiers, isPromoterList: true},
			},
		},
		{
			input: buildEventInput("Gallery Preview", "Studio K", doorsOpenAt.AddDate(0, 0, 20), 100, "0", "250"),
			plan:  openapi.PlanFree,
			lists: []sampleList{{headcount: 19, tierIndexes: mixedTiers, isPromoterList: true}},
		},
	}
}

func buildEventInput(name, venue string, startsAt time.Time, capacity int, ticketPrice, cost string) openapi.EventInput {
	return openapi.EventInput{
		Name: name, Venue: venue, StartsAt: startsAt, EndsAt: startsAt.Add(6 * time.Hour), TimeZone: findEveningTimeZone(startsAt),
		Capacity: capacity, TicketPrice: ticketPrice, Cost: cost, Currency: "EUR",
	}
}
