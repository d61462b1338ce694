package spreadsheet

import "strings"

// recordScanner splits text with LF line endings into RFC 4180 records. A quotation mark that does
// not open a well-formed quoted cell is text. encoding/csv does not fit: it omits blank lines, and
// either rejects a cell such as `"DJ" Sam` or, with LazyQuotes, merges the next rows into it.
type recordScanner struct {
	// text is the input that has not been read yet.
	text      string
	delimiter byte
}

func (s *recordScanner) hasRecord() bool {
	return s.text != ""
}

// readRecord returns at least one cell. Past maxColumnCount it keeps only the first cell with
// text, which is enough to report the limit.
func (s *recordScanner) readRecord() []string {
	var cells []string
	for {
		cell, isQuoted := s.readQuotedCell()
		if !isQuoted {
			cell = s.readUnquotedCell()
		}
		if len(cells) < maxColumnCount || (len(cells) == maxColumnCount && hasText(cell)) {
			cells = append(cells, cell)
		}

		if s.text == "" {
			return cells
		}
		terminator := s.text[0]
		s.text = s.text[1:]
		if terminator == '\n' {
			return cells
		}
	}
}

// readQuotedCell consumes nothing unless the closing quotation mark ends the cell.
func (s *recordScanner) readQuotedCell() (cell string, isQuoted bool) {
	body, hasOpeningQuote := strings.CutPrefix(strings.TrimLeft(s.text, " "), `"`)
	if !hasOpeningQuote {
		return "", false
	}
	closingIndex := findClosingQuote(body)
	if closingIndex < 0 {
		return "", false
	}
	remainder := strings.TrimLeft(body[closingIndex+1:], " ")
	if remainder != "" && !s.isTerminator(remainder[0]) {
		return "", false
	}
	s.text = remainder
	return strings.ReplaceAll(body[:closingIndex], `""`, `"`), true
}

func (s *recordScanner) readUnquotedCell() string {
	endIndex := 0
	for endIndex < len(s.text) && !s.isTerminator(s.text[endIndex]) {
		endIndex++
	}
	cell := s.text[:endIndex]
	s.text = s.text[endIndex:]
	return cell
}

func (s *recordScanner) isTerminator(character byte) bool {
	return character == s.delimiter || character == '\n'
}

// findClosingQuote returns the index of the first quotation mark that is not doubled, or -1.
func findClosingQuote(body string) int {
	for index := 0; index < len(body); index++ {
		if strings.HasPrefix(body[index:], `""`) {
			index++
		} else if body[index] == '"' {
			return index
		}
	}
	return -1
}
