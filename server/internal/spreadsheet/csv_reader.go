package spreadsheet

import (
	"bytes"
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"ropeline/server/internal/apierror"
	"ropeline/server/internal/openapi"
)

const (
	// In order of precedence: a cell's own text is likelier to hold a comma than a tab.
	candidateDelimiters = "\t;,"
	sampleRecordCount   = 200
)

var (
	lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
	// Excel reads this first line as a directive, and does not count it as a row.
	delimiterDirective = regexp.MustCompile(`^(?i)"?sep=([\t;,|])"?[\t;,]*\n`)
)

func readCSV(content []byte) ([][]string, error) {
	text, err := decodeText(content)
	if err != nil {
		return nil, err
	}

	scanner := recordScanner{text: text}
	if directive := delimiterDirective.FindStringSubmatch(text); directive != nil {
		scanner.text, scanner.delimiter = text[len(directive[0]):], directive[1][0]
	} else {
		scanner.delimiter = detectDelimiter(text)
	}

	table := newTableBuilder()
	for scanner.hasRecord() {
		cells := scanner.readRecord()
		for index, cell := range cells {
			cells[index] = unescapeCSVText(cell)
		}
		if err := table.appendRow(cells); err != nil {
			return nil, err
		}
	}
	return table.rows, nil
}

// decodeText returns content as UTF-8 with LF line endings.
func decodeText(content []byte) (string, error) {
	// The validator is chained because BOMOverride skips its fallback after a UTF-8 byte-order mark.
	decoded, _, err := transform.Bytes(transform.Chain(unicode.BOMOverride(transform.Nop), encoding.UTF8Validator), content)
	if err != nil && !bytes.ContainsRune(content, 0) {
		return "", apierror.New(openapi.ErrorCodeLegacyEncoding, "file is neither UTF-8 nor UTF-16 with a byte-order mark; save it as CSV UTF-8 or XLSX")
	}
	if err != nil || bytes.ContainsRune(decoded, 0) {
		return "", apierror.New(openapi.ErrorCodeInvalidFile, "file contains NUL bytes; save it as CSV UTF-8 or XLSX")
	}
	return lineEndingReplacer.Replace(string(decoded)), nil
}

func detectDelimiter(text string) byte {
	bestDelimiter, bestScore := byte(','), 0
	for _, delimiter := range []byte(candidateDelimiters) {
		if score := scoreDelimiter(text, delimiter); score > bestScore {
			bestDelimiter, bestScore = delimiter, score
		}
	}
	return bestDelimiter
}

// scoreDelimiter counts the first records that delimiter splits. A record counts twice unless a
// space follows each delimiter, as it does in a sentence.
func scoreDelimiter(text string, delimiter byte) (score int) {
	scanner := recordScanner{text: text, delimiter: delimiter}
	for recordCount := 0; recordCount < sampleRecordCount && scanner.hasRecord(); recordCount++ {
		laterCells := scanner.readRecord()[1:]
		if len(laterCells) > 0 {
			score++
		}
		if slices.ContainsFunc(laterCells, func(cell string) bool { return !strings.HasPrefix(cell, " ") }) {
			score++
		}
	}
	return score
}
