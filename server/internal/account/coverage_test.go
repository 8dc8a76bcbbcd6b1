package account

import (
	"maps"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/migrations"
)

var userTablePattern = regexp.MustCompile(`(?s)CREATE TABLE (\w+) \((.*?)\n\);`)

// listUserTables returns the tables that have a foreign key to users.
func listUserTables(t *testing.T) (tableNames []string) {
	t.Helper()
	entries, err := migrations.Files.ReadDir(".")
	require.NoError(t, err)
	for _, entry := range entries {
		content, err := migrations.Files.ReadFile(entry.Name())
		require.NoError(t, err)
		for _, match := range userTablePattern.FindAllStringSubmatch(string(content), -1) {
			if strings.Contains(match[2], "REFERENCES users") {
				tableNames = append(tableNames, match[1])
			}
		}
	}
	return tableNames
}

func TestExportCoversEveryTableWithUserData(t *testing.T) {
	queries := strings.Join(slices.Collect(maps.Values(exportQueries)), "\n")

	omittedTables := slices.DeleteFunc(listUserTables(t), func(tableName string) bool { return strings.Contains(queries, tableName) })

	// These hold secrets, the site's own records, or nothing beyond what is exported from other tables.
	require.ElementsMatch(t, []string{"credentials", "conversations", "demos", "audit_entries", "prediction_scores", "user_post_counts"}, omittedTables)
}
