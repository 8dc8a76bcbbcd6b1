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

// fileGroups lists the files in dependency order. A group commits together, so that
// no banned user signs in before the ban exists, and nobody replies to a topic before its first post.
var fileGroups = [][]archiveFile{
	{usersFile, bansFile},
	{teamsFile, playersFile, lineupsFile, matchesFile},
	{sectionsFile, topicsFile, postsFile},
	{readPositionsFile},
	{friendshipsFile},
	{messagesFile},
	{guestbookEntriesFile},
	{medalsFile, userMedalsFile},
	{articlesFile},
	{galleriesFile, photosFile, photoTagsFile},
	{demosFile},
	{commentsFile},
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
