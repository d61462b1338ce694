package spreadsheet

import (
	"bytes"
	"regexp"
	"strconv"
	"strings"
	"time"
)

// Without it, Excel reads the file in the system's legacy encoding.
const byteOrderMark = "\uFEFF"

// Each pattern also matches its own escape prefix, which keeps the escaping reversible.
var (
	numericText = regexp.MustCompile(`^\t*\(?\+?\d[\d ().,/:%eE-]*$`)
	formulaText = regexp.MustCompile(`^[\s']*[=+\-@＝＋－＠]`)
)

// writeCSV quotes every text, which encoding/csv cannot do. A program that also splits at
// semicolons or tabs would otherwise start a new cell inside a note.
func writeCSV(columns []column, rows [][]any) *bytes.Buffer {
	content := bytes.NewBufferString(byteOrderMark)
	header := make([]any, len(columns))
	for index, column := range columns {
		header[index] = column.title
	}
	writeCSVRecord(content, header)
	for _, row := range rows {
		writeCSVRecord(content, row)
	}
	return content
}

func writeCSVRecord(content *bytes.Buffer, row []any) {
	for index, value := range row {
		if index > 0 {
			content.WriteByte(',')
		}
		content.WriteString(formatCSVValue(value))
	}
	content.WriteString("\r\n")
}

func formatCSVValue(value any) string {
	switch typed := value.(type) {
	case string:
		return `"` + strings.ReplaceAll(escapeCSVText(typed), `"`, `""`) + `"`
	case int:
		return strconv.Itoa(typed)
	case time.Time:
		return typed.Format(time.DateTime)
	default:
		return ""
	}
}

// escapeCSVText keeps a spreadsheet program from evaluating text. An invisible tab preserves a
// phone number's digits. A formula gets an apostrophe, which survives a program that trims cells.
func escapeCSVText(text string) string {
	switch {
	case numericText.MatchString(text):
		return "\t" + text
	case formulaText.MatchString(text):
		return "'" + text
	default:
		return text
	}
}

func unescapeCSVText(cell string) string {
	if text, hasTab := strings.CutPrefix(cell, "\t"); hasTab && numericText.MatchString(text) {
		return text
	}
	if text, hasApostrophe := strings.CutPrefix(cell, "'"); hasApostrophe && formulaText.MatchString(text) {
		return text
	}
	return cell
}
