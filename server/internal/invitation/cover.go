package invitation

import (
	"encoding/binary"

	"github.com/google/uuid"
)

type coverPalette struct {
	Start, End, Rings string
}

// The app draws the same covers. testdata/cover_palettes.json runs against both copies.
var coverPalettes = []coverPalette{
	{"#2A1038", "#C2374B", "#FF9A45"},
	{"#071E3D", "#17608F", "#4FD8C4"},
	{"#191043", "#5B34C4", "#F58BC8"},
	{"#04201B", "#146148", "#7FCB6B"},
	{"#2B0F0A", "#A8431A", "#F2A93B"},
	{"#240A2E", "#9C2272", "#FF9C8F"},
}

func getCoverPalette(eventID uuid.UUID) coverPalette {
	return coverPalettes[binary.BigEndian.Uint32(eventID[:4])%uint32(len(coverPalettes))]
}
