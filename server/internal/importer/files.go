package importer

import (
	"net/url"
	"strings"
)

// archiveFile describes one JSON Lines file. scripts/<name>.sql merges its staged rows.
type archiveFile struct {
	name string
	// keyFieldNames identify a row of a file that has no "id" field.
	keyFieldNames []string
	// The first time among columns becomes the timestamp of the row's UUIDv7.
	columns []column
	// rejections are queries of the line number and the cause of each staged row to leave out.
	rejections []string
}

// fileGroups lists the files in dependency order. Topics share a transaction with
// their posts, so that nobody replies to a topic before its first post exists.
var fileGroups = [][]archiveFile{
	{usersFile},
	{teamsFile, playersFile, lineupsFile, matchesFile},
	{sectionsFile, topicsFile, postsFile},
	{readPositionsFile},
	{friendshipsFile},
	{messagesFile},
	{guestbookEntriesFile},
	{medalsFile, userMedalsFile},
}

func (f archiveFile) readLegacyID(r record) (string, error) {
	if f.keyFieldNames == nil {
		return r.readID("id")
	}
	parts := make([]string, len(f.keyFieldNames))
	for index, fieldName := range f.keyFieldNames {
		part, err := r.readID(fieldName)
		if err != nil {
			return "", err
		}
		parts[index] = url.PathEscape(part)
	}
	return strings.Join(parts, "/"), nil
}
