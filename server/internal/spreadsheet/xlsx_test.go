package spreadsheet

import (
	"archive/zip"
	"bytes"
	"context"
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"ropeline/server/internal/openapi"
)

const firstSheetPath = "xl/worksheets/sheet1.xml"

func encodeWorkbook(t *testing.T, workbook *excelize.File) []byte {
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.Bytes()
}

func mustReadXLSX(t *testing.T, workbook *excelize.File, sheetName string) openapi.SpreadsheetRows {
	result, err := readXLSX(t.Context(), encodeWorkbook(t, workbook), sheetName)
	require.NoError(t, err)
	return result
}

// buildWorkbookWithSheets returns an empty Sheet1, then sheets whose only cell is their name.
func buildWorkbookWithSheets(t *testing.T, sheetNames ...string) *excelize.File {
	workbook := excelize.NewFile()
	for _, name := range sheetNames {
		_, err := workbook.NewSheet(name)
		require.NoError(t, err)
		require.NoError(t, workbook.SetCellValue(name, "A1", name))
	}
	return workbook
}

// replaceFirstSheet returns a workbook whose sheet entry is written by writeSheet.
func replaceFirstSheet(t *testing.T, writeSheet func(writer *zip.Writer) error) []byte {
	original, err := openArchive(encodeWorkbook(t, excelize.NewFile()))
	require.NoError(t, err)
	var content bytes.Buffer
	writer := zip.NewWriter(&content)
	for _, entry := range original.File {
		if entry.Name != firstSheetPath {
			require.NoError(t, writer.Copy(entry))
		}
	}
	require.NoError(t, writeSheet(writer))
	require.NoError(t, writer.Close())
	return content.Bytes()
}

func TestXLSXCellsKeepTheirRowAndColumnIndexes(t *testing.T) {
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetSheetRow("Sheet1", "B3", &[]any{"李明", 2}))

	assert.Equal(t, [][]string{{}, {}, {"", "李明", "2"}}, mustReadXLSX(t, workbook, "").Rows)
}

func TestXLSXNumbersKeepEveryDigit(t *testing.T) {
	for _, testCase := range []struct {
		value        float64
		numberFormat string
		expected     string
	}{
		{447700900123, "General", "447700900123"},
		{447700900123, "0.00E+00", "447700900123"},
		{7700900123, "00000000000", "07700900123"},
		{0.875, "hh:mm", "21:00"},
	} {
		workbook := excelize.NewFile()
		styleID, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &testCase.numberFormat})
		require.NoError(t, err)
		require.NoError(t, workbook.SetCellValue("Sheet1", "A1", testCase.value))
		require.NoError(t, workbook.SetCellStyle("Sheet1", "A1", "A1", styleID))

		assert.Equal(t, [][]string{{testCase.expected}}, mustReadXLSX(t, workbook, "").Rows)
	}
}

func TestDefaultSheetIsTheFirstVisibleOneWithCells(t *testing.T) {
	workbook := buildWorkbookWithSheets(t, "Hidden", "Friday", "Saturday")
	require.NoError(t, workbook.SetSheetVisible("Hidden", false))

	expected := openapi.SpreadsheetRows{Rows: [][]string{{"Friday"}}, SheetName: "Friday", SheetNames: []string{"Sheet1", "Friday", "Saturday"}}
	assert.Equal(t, expected, mustReadXLSX(t, workbook, ""))
}

func TestTitlePageIsNotTheDefaultSheet(t *testing.T) {
	workbook := buildWorkbookWithSheets(t, "About", "Guests")
	require.NoError(t, workbook.SetSheetCol("Guests", "A2", &[]string{"Ann", "Bo"}))

	assert.Equal(t, "Guests", mustReadXLSX(t, workbook, "").SheetName)
}

func TestSheetCanBeSelectedByName(t *testing.T) {
	workbook := buildWorkbookWithSheets(t, "Friday", "Saturday")

	assert.Equal(t, [][]string{{"Saturday"}}, mustReadXLSX(t, workbook, "Saturday").Rows)
}

func TestTruncatedSheetIsRefused(t *testing.T) {
	content := replaceFirstSheet(t, func(writer *zip.Writer) error {
		entry, err := writer.Create(firstSheetPath)
		require.NoError(t, err)
		_, err = io.WriteString(entry, `<worksheet><sheetData><row r="1"><c t="str"><v>Ann</v></c></row><row r="2"><c t=`)
		return err
	})

	_, err := readXLSX(t.Context(), content, "")

	assert.Contains(t, requireErrorCode(t, err, openapi.ErrorCodeInvalidFile).Message, firstSheetPath)
}

func TestUnpackedSizeIsRefusedWithoutUnpacking(t *testing.T) {
	content := replaceFirstSheet(t, func(writer *zip.Writer) error {
		_, err := writer.CreateRaw(&zip.FileHeader{Name: firstSheetPath, Method: zip.Deflate, UncompressedSize64: 201 << 20})
		return err
	})

	_, err := readXLSX(t.Context(), content, "")

	assert.Equal(t, "max_unpacked_mb=200", requireErrorCode(t, err, openapi.ErrorCodeFileTooLarge).Fields["file"])
}

func TestExpiredDeadlineIsNotReportedAsAnInvalidFile(t *testing.T) {
	archive, err := openArchive(encodeWorkbook(t, excelize.NewFile()))
	require.NoError(t, err)
	ctx, cancel := context.WithTimeout(t.Context(), 0)
	defer cancel()

	assert.ErrorIs(t, validateWorksheets(ctx, archive), context.DeadlineExceeded)
}
