package spreadsheet

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"ropeline/server/internal/apierror"
	"ropeline/server/internal/openapi"
)

func mustReadCSV(t *testing.T, text string) [][]string {
	t.Helper()
	rows, err := readCSV([]byte(text))
	require.NoError(t, err)
	return rows
}

func requireErrorCode(t *testing.T, err error, expectedCode openapi.ErrorCode) *apierror.Error {
	t.Helper()
	var failure *apierror.Error
	require.ErrorAs(t, err, &failure)
	require.Equal(t, expectedCode, failure.Code)
	return failure
}

func encodeUTF16(t *testing.T, byteOrder unicode.Endianness, text string) string {
	encoded, err := unicode.UTF16(byteOrder, unicode.UseBOM).NewEncoder().String(text)
	require.NoError(t, err)
	return encoded
}

func TestEveryCSVDialectGivesTheSameCells(t *testing.T) {
	for name, text := range map[string]string{
		"comma":               "Name,Tier\nZoë,VIP\n",
		"semicolon":           "Name;Tier\nZoë;VIP\n",
		"tab":                 "Name\tTier\nZoë\tVIP\n",
		"sep directive":       "sep=|\r\nName|Tier\r\nZoë|VIP\r\n",
		"CR line endings":     "Name,Tier\rZoë,VIP\r",
		"no final line break": "Name,Tier\nZoë,VIP",
		"padded quoted cells": "\"Name\"; \"Tier\"\n\"Zoë\" ; \"VIP\"\n",
		"trailing blank rows": "Name,Tier\nZoë,VIP\n,\n\n",
		"UTF-8 with a BOM":    "\uFEFFName,Tier\nZoë,VIP\n",
		"UTF-16LE":            encodeUTF16(t, unicode.LittleEndian, "Name\tTier\r\nZoë\tVIP\r\n"),
		"UTF-16BE":            encodeUTF16(t, unicode.BigEndian, "Name,Tier\nZoë,VIP\n"),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, [][]string{{"Name", "Tier"}, {"Zoë", "VIP"}}, mustReadCSV(t, text))
		})
	}
}

func TestCommasInTitlesAndNotesDoNotSelectTheDelimiter(t *testing.T) {
	rows := mustReadCSV(t, "Ember Nights, 8 Jan\nThe Foundry, Berlin\nName;Note\nLee, Sam;late, tall, loud\n")

	assert.Equal(t, []string{"Lee, Sam", "late, tall, loud"}, rows[3])
}

func TestRowIndexesMatchTheRowsOfASpreadsheetProgram(t *testing.T) {
	rows := mustReadCSV(t, "\nAnn,\"two\r\nlines\"\n,\nBo,\n")

	assert.Equal(t, [][]string{{}, {"Ann", "two\nlines"}, {}, {"Bo", ""}}, rows)
}

func TestStrayQuotationMarkIsTextAndMergesNoRows(t *testing.T) {
	for _, name := range []string{`"DJ" Sam`, `"DJ Sam`, `Sam "DJ"`, `Sam 12"`, `"`} {
		rows := mustReadCSV(t, name+",a\nBo,b\nAnn,\"c, d\"\n")

		assert.Equal(t, [][]string{{name, "a"}, {"Bo", "b"}, {"Ann", "c, d"}}, rows)
	}
}

func TestLegacyEncodingIsRefused(t *testing.T) {
	for _, text := range []string{"Zo\xeb M\xfcller\n", "Zo\xeb", "\uFEFFZo\xeb M\xfcller\n"} {
		_, err := readCSV([]byte(text))

		assert.Contains(t, requireErrorCode(t, err, openapi.ErrorCodeLegacyEncoding).Message, "UTF-8 or XLSX")
	}
}

func TestBinaryFileIsRefused(t *testing.T) {
	for _, content := range []string{"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\x00\x00", "A\x00n\x00n\x00"} {
		_, err := readCSV([]byte(content))

		assert.Contains(t, requireErrorCode(t, err, openapi.ErrorCodeInvalidFile).Message, "UTF-8 or XLSX")
	}
}

func TestHeaderDoesNotCountTowardTheRowLimit(t *testing.T) {
	assert.Len(t, mustReadCSV(t, "Name\n"+strings.Repeat("Ann\n", 100_000)), 100_001)
}

func TestRefusalNamesTheExceededLimit(t *testing.T) {
	for expectedRule, text := range map[string]string{
		"max_rows=100000":   "Name\n" + strings.Repeat("Ann\n", 100_001),
		"max_columns=256":   "Ann" + strings.Repeat(",", 1000) + "VIP\n",
		"max_cells=5000000": strings.Repeat("Ann"+strings.Repeat(",", 250)+"\n", 20_000),
	} {
		_, err := readCSV([]byte(text))

		assert.ErrorContains(t, err, expectedRule)
	}
}

func TestCSVTextIsEscapedOnlyWhereASpreadsheetWouldEvaluateIt(t *testing.T) {
	for text, expected := range map[string]string{
		"=1+1":            "'=1+1",
		"+1+1":            "'+1+1",
		"- late":          "'- late",
		" @sam":           "' @sam",
		"+1 202 555 0142": "\t+1 202 555 0142",
		"07700900123":     "\t07700900123",
		"2 Tone Tony":     "2 Tone Tony",
		"'t Hart":         "'t Hart",
	} {
		assert.Equal(t, expected, escapeCSVText(text))
	}
}

func FuzzWrittenCSVReadsBackUnchanged(f *testing.F) {
	for _, text := range []string{"=1+1", "'=1+1", "\t0123", "\t\t0123", `"DJ" Sam`, "a;b;c", "two\nlines", `""`, "李明"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, input string) {
		text := strings.NewReplacer("\x00", "", "\r", "").Replace(strings.ToValidUTF8(input, ""))

		content := writeCSV([]column{{title: "Name"}, {title: "Note"}}, [][]any{{"Ann", text}})

		assert.Equal(t, [][]string{{"Name", "Note"}, {"Ann", text}}, mustReadCSV(t, content.String()))
	})
}
