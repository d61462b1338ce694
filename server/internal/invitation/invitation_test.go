package invitation

import (
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestScheduleIsFormattedInTheEventsZone(t *testing.T) {
	cases := map[string]struct {
		startsAt time.Time
		duration time.Duration
		expected string
	}{
		"past midnight":         {time.Date(2027, 1, 8, 20, 0, 0, 0, time.UTC), 6 * time.Hour, "Fri 8 Jan 2027, 21:00–03:00 CET"},
		"across a clock change": {time.Date(2027, 3, 27, 21, 0, 0, 0, time.UTC), 6 * time.Hour, "Sat 27 Mar 2027, 22:00 CET–05:00 CEST"},
		"over several days":     {time.Date(2027, 7, 2, 12, 0, 0, 0, time.UTC), 56 * time.Hour, "Fri 2 Jul 2027, 14:00 – Sun 4 Jul 2027, 22:00 CEST"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			invited := invitation{StartsAt: testCase.startsAt, EndsAt: testCase.startsAt.Add(testCase.duration), TimeZone: "Europe/Berlin"}
			schedule, err := invited.formatSchedule()
			require.NoError(t, err)
			assert.Equal(t, testCase.expected, schedule)
		})
	}
}

func TestCoverPaletteMatchesTheApps(t *testing.T) {
	content, err := os.ReadFile("../../../testdata/cover_palettes.json")
	require.NoError(t, err)
	var palettesByEventID map[uuid.UUID]coverPalette
	require.NoError(t, json.Unmarshal(content, &palettesByEventID))

	require.Len(t, palettesByEventID, len(coverPalettes))
	for eventID, expected := range palettesByEventID {
		assert.Equal(t, expected, getCoverPalette(eventID))
	}
}
