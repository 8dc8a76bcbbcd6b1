package importer

var sectionsFile = archiveFile{
	name: "sections",
	columns: []column{
		defineTitle("title"),
		defineEnum("kind", "general", "game", "keys", "team"),
		defineText("description").withDefault(""),
		// An unknown team is accepted: the section is then visible to moderators only.
		defineReference("teamId", "").withDefault(nil),
	},
}

var topicsFile = archiveFile{
	name: "topics",
	columns: []column{
		defineReference("sectionId", "sections"),
		defineAuthor("authorId"),
		defineTitle("title"),
		defineTime("createdAt"),
		defineFlag("locked"),
		defineFlag("pinned"),
		defineFlag("hidden"),
		defineSearchTerms("title"),
	},
}

var postsFile = archiveFile{
	name: "posts",
	columns: []column{
		defineReference("topicId", "topics"),
		defineAuthor("authorId"),
		defineText("body"),
		defineTime("createdAt"),
		defineFlag("hidden"),
		defineSearchTerms("body"),
		defineOptionalImages("images"),
	},
}

var readPositionsFile = archiveFile{
	name:          "read_positions",
	keyFieldNames: []string{"userId", "postId"},
	columns:       []column{defineReference("userId", "users"), defineReference("postId", "posts")},
}
