package spreadsheet

import (
	"bytes"
	"context"
	"errors"
	"regexp"
	"slices"
	"strconv"

	"github.com/xuri/excelize/v2"

	"ropeline/server/internal/apierror"
	"ropeline/server/internal/openapi"
)

// A sheet this short can be a title page, so a later sheet with more rows is preferred.
const maxCoverSheetRowCount = 3

var scientificNotation = regexp.MustCompile(`^\d(\.\d+)?E\+\d+$`)

func readXLSX(ctx context.Context, content []byte, sheetName string) (result openapi.SpreadsheetRows, err error) {
	archive, err := openArchive(content)
	if err != nil {
		return result, err
	}
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	validationResult := make(chan error, 1)
	go func() { validationResult <- validateWorksheets(ctx, archive) }()

	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxUnpackedBytes})
	if err != nil {
		return result, newWorkbookError(err)
	}
	defer func() { err = errors.Join(err, workbook.Close()) }()

	if result, err = readWorkbook(ctx, workbook, sheetName); err != nil {
		return result, err
	}
	return result, <-validationResult
}

func readWorkbook(ctx context.Context, workbook *excelize.File, sheetName string) (result openapi.SpreadsheetRows, err error) {
	result.SheetNames = slices.DeleteFunc(workbook.GetSheetList(), func(name string) bool {
		isVisible, err := workbook.GetSheetVisible(name)
		return err == nil && !isVisible
	})
	candidateNames := result.SheetNames
	if sheetName != "" {
		candidateNames = []string{sheetName}
	}
	result.Rows = [][]string{}
	for _, name := range candidateNames {
		rows, err := readSheet(ctx, workbook, name)
		if err != nil {
			return result, err
		}
		if result.SheetName == "" || len(rows) > len(result.Rows) {
			result.SheetName, result.Rows = name, rows
		}
		if len(rows) > maxCoverSheetRowCount {
			break
		}
	}
	return result, nil
}

// readSheet returns the cells as displayed, which keeps dates and format-only leading zeros.
// A number that is displayed rounded, as 4.477009001E+11, gets its stored digits instead.
func readSheet(ctx context.Context, workbook *excelize.File, sheetName string) ([][]string, error) {
	rows, err := readCells(ctx, workbook, sheetName, excelize.Options{})
	hasRoundedNumber := func(cells []string) bool { return slices.ContainsFunc(cells, scientificNotation.MatchString) }
	if err != nil || !slices.ContainsFunc(rows, hasRoundedNumber) {
		return rows, err
	}

	rawRows, err := readCells(ctx, workbook, sheetName, excelize.Options{RawCellValue: true})
	for index := range min(len(rows), len(rawRows)) {
		restoreDigits(rows[index], rawRows[index])
	}
	return rows, err
}

func restoreDigits(cells, rawCells []string) {
	for index := range min(len(cells), len(rawCells)) {
		// A text cell equals its raw value, and has no further digits to restore.
		if cells[index] == rawCells[index] || !scientificNotation.MatchString(cells[index]) {
			continue
		}
		if number, err := strconv.ParseFloat(rawCells[index], 64); err == nil {
			cells[index] = strconv.FormatFloat(number, 'f', -1, 64)
		}
	}
}

func readCells(ctx context.Context, workbook *excelize.File, sheetName string, options excelize.Options) (rows [][]string, err error) {
	iterator, err := workbook.Rows(sheetName)
	if err != nil {
		return nil, newWorkbookError(err)
	}
	defer func() { err = errors.Join(err, iterator.Close()) }()

	table := newTableBuilder()
	for ctx.Err() == nil && iterator.Next() {
		cells, err := iterator.Columns(options)
		if err != nil {
			return nil, newWorkbookError(err)
		}
		if err := table.appendRow(cells); err != nil {
			return nil, err
		}
	}
	if err := iterator.Error(); err != nil {
		return nil, newWorkbookError(err)
	}
	return table.rows, ctx.Err()
}

func newWorkbookError(cause error) error {
	return apierror.New(openapi.ErrorCodeInvalidFile, "file is not a valid XLSX workbook: %.200s", cause)
}
