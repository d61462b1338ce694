package database

import (
	"encoding/json"

	"gorm.io/gorm"
)

// QueryDocument runs a query that returns one JSON value and decodes it.
func QueryDocument[Document any](tx *gorm.DB, query string, arguments ...any) (Document, error) {
	var document Document
	var content []byte
	if err := tx.Raw(query, arguments...).Row().Scan(&content); err != nil {
		return document, err
	}
	err := json.Unmarshal(content, &document)
	return document, err
}
