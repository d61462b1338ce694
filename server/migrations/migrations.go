// Package migrations embeds the numbered, append-only SQL migrations.
package migrations

import "embed"

// Files holds every migration in goose's format.
//
//go:embed *.sql
var Files embed.FS
