package apitest

import (
	"net/http"

	"ropeline/server/internal/openapi"
)

func (c *eventClient) parseSpreadsheet(content []byte) apiResponse {
	return c.uploadFile(http.MethodPost, c.getPath("/spreadsheets/parse"), content)
}

func (c *eventClient) importGuests(rows ...openapi.GuestCreateRow) apiResponse {
	return c.post(c.getPath("/guest-imports"), openapi.GuestImport{Guests: rows})
}

// getExportedRows exports the guests and returns the file's cells as the parse call reads them.
func (c *eventClient) getExportedRows(format string) [][]string {
	c.t.Helper()
	file := c.get(c.getPath("/export?format=" + format)).requireStatus(http.StatusOK)
	return decodeBody[openapi.SpreadsheetRows](c.parseSpreadsheet(file.body).requireStatus(http.StatusOK)).Rows
}
