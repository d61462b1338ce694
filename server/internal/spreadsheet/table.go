package spreadsheet

import (
	"fmt"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"

	"ropeline/server/internal/apierror"
	"ropeline/server/internal/openapi"
)

const (
	maxRowCount    = 100_000
	maxColumnCount = 256
	maxCellCount   = 5_000_000
	// A workbook stores a repeated text once, so its size does not bound the size of its cells.
	maxTextBytes = 100 << 20
)

// tableBuilder collects the rows of a file and enforces the limits on their size.
type tableBuilder struct {
	rows [][]string
	// Blank rows are stored only once a filled row follows them.
	pendingBlankCount int
	filledRowCount    int
	cellCount         int
	textBytes         int
}

func newTableBuilder() *tableBuilder {
	return &tableBuilder{rows: [][]string{}}
}

func (b *tableBuilder) appendRow(cells []string) error {
	if !slices.ContainsFunc(cells, hasText) {
		b.pendingBlankCount++
		return nil
	}
	b.filledRowCount++
	b.cellCount += len(cells)
	for _, cell := range cells {
		b.textBytes += len(cell)
	}

	switch {
	// The header does not count toward maxRowCount.
	case b.filledRowCount > maxRowCount+1, len(b.rows)+b.pendingBlankCount >= excelize.TotalRows:
		return newLimitError(openapi.ErrorCodeTooManyRows, "max_rows", maxRowCount)
	case len(cells) > maxColumnCount:
		return newLimitError(openapi.ErrorCodeFileTooLarge, "max_columns", maxColumnCount)
	case b.cellCount > maxCellCount:
		return newLimitError(openapi.ErrorCodeFileTooLarge, "max_cells", maxCellCount)
	case b.textBytes > maxTextBytes:
		return newLimitError(openapi.ErrorCodeFileTooLarge, "max_text_mb", maxTextBytes>>20)
	}

	for ; b.pendingBlankCount > 0; b.pendingBlankCount-- {
		b.rows = append(b.rows, []string{})
	}
	b.rows = append(b.rows, cells)
	return nil
}

func hasText(cell string) bool {
	return strings.TrimSpace(cell) != ""
}

func newLimitError(code openapi.ErrorCode, limitName string, limit int) error {
	rule := fmt.Sprintf("%s=%d", limitName, limit)
	return apierror.New(code, "file exceeds the limit %s", rule).WithField("file", rule)
}
