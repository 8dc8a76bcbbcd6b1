// Package migrations embeds the SQL schema migrations.
package migrations

import "embed"

// Files holds one <timestamp>_<name>.up.sql file per migration.
//
//go:embed *.sql
var Files embed.FS
