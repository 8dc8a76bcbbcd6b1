package importer

var articlesFile = archiveFile{
	name: "articles",
	columns: []column{
		defineEnum("kind", "news", "review", "guide"),
		defineAuthor("authorId"),
		defineTitle("title"),
		defineText("summary").withDefault(""),
		defineText("category").withDefault(""),
		defineText("body"),
		defineInteger("score").withDefault(nil),
		defineTime("publishedAt"),
		defineSearchTerms("title", "summary", "body"),
		defineOptionalImages("cover"),
	},
	rejections: []string{
		"SELECT line_number, 'score is ' || score || '; expected 0 to 100, and only in a review' FROM staged WHERE score < 0 OR score > 100 OR (score IS NOT NULL AND kind <> 'review')",
	},
}

var commentsFile = archiveFile{
	name: "comments",
	columns: []column{
		defineReference("articleId", "articles").withDefault(nil),
		defineReference("matchId", "matches").withDefault(nil),
		defineReference("photoId", "photos").withDefault(nil),
		defineReference("galleryId", "galleries").withDefault(nil),
		defineAuthor("authorId"),
		defineText("body"),
		defineTime("createdAt"),
		defineFlag("hidden"),
	},
	rejections: []string{
		"SELECT line_number, 'expected exactly one of articleId, matchId, photoId and galleryId' FROM staged WHERE num_nonnulls(article_id, match_id, photo_id, gallery_id) <> 1",
	},
}

var galleriesFile = archiveFile{
	name: "galleries",
	columns: []column{
		defineEnum("kind", "gallery", "memories", "memoriam"),
		defineTitle("title"),
		defineText("subtitle").withDefault(""),
		defineText("body").withDefault(""),
		defineTime("createdAt"),
		defineOptionalImages("cover"),
	},
}

const yearRejection = "SELECT line_number, 'year is ' || year || '; expected four digits' FROM staged WHERE year NOT BETWEEN 1000 AND 9999"

var photosFile = archiveFile{
	name: "photos",
	columns: []column{
		defineReference("galleryId", "galleries"),
		defineInteger("year"),
		defineText("caption").withDefault(""),
		defineTime("createdAt"),
		defineRequiredMedia("file", (*fileImport).storeImage),
	},
	rejections: []string{yearRejection},
}

var photoTagsFile = archiveFile{
	name:          "photo_tags",
	keyFieldNames: []string{"photoId", "userId"},
	columns:       []column{defineReference("photoId", "photos"), defineReference("userId", "users")},
}

var demosFile = archiveFile{
	name: "demos",
	columns: []column{
		defineTitle("title"),
		defineText("event").withDefault(""),
		defineText("map").withDefault(""),
		defineText("players").withDefault(""),
		defineInteger("year"),
		defineDate("playedOn").withDefault(nil),
		defineSearchTerms("title", "event", "map", "players"),
		defineRequiredMedia("file", (*fileImport).storeDownload),
	},
	rejections: []string{
		yearRejection,
		"SELECT line_number, 'playedOn ' || played_on || ' is not in year ' || year FROM staged WHERE extract(year FROM played_on) <> year",
	},
}
