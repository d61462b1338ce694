package apitest

import (
	"slices"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// executeAsSystem runs a statement that needs no event lock, outside the row rules.
func (c *apiClient) executeAsSystem(statement string, arguments ...any) {
	c.t.Helper()
	require.NoError(c.t, c.server.Dependencies.DB.AsSystem(c.t.Context()).Exec(statement, arguments...).Error)
}

func (c *eventClient) writeAsSystem(work func(tx *gorm.DB) error) {
	c.t.Helper()
	require.NoError(c.t, c.server.Dependencies.DB.WriteEventAsSystem(c.t.Context(), c.eventID, work))
}

// countRows runs query outside the row rules.
func (c *apiClient) countRows(query string, arguments ...any) int {
	c.t.Helper()
	result := c.server.Dependencies.DB.AsSystem(c.t.Context()).Exec(query, arguments...)
	require.NoError(c.t, result.Error)
	return int(result.RowsAffected)
}

func (c *apiClient) waitUntilRowExists(query string, arguments ...any) {
	c.t.Helper()
	waitUntil(c.t, func() bool { return c.countRows(query, arguments...) > 0 })
}

// findTablesContaining searches every column of every table for text.
func (c *apiClient) findTablesContaining(text string) []string {
	c.t.Helper()
	tables, err := c.server.Dependencies.DB.AsSystem(c.t.Context()).Migrator().GetTables()
	require.NoError(c.t, err)
	return slices.DeleteFunc(tables, func(table string) bool {
		return c.countRows("SELECT FROM ? AS candidate WHERE strpos(candidate::text, ?) > 0", clause.Table{Name: table}, text) == 0
	})
}
