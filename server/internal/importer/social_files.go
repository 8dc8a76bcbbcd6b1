package importer

var friendshipsFile = archiveFile{
	name:          "friendships",
	keyFieldNames: []string{"userId", "friendId"},
	columns: []column{
		defineReference("userId", "users"),
		defineReference("friendId", "users"),
		defineEnum("status", "accepted", "pending").withDefault("accepted"),
		defineTime("createdAt"),
	},
	rejections: []string{"SELECT line_number, 'userId and friendId are equal' FROM staged WHERE user_id = friend_id"},
}

var messagesFile = archiveFile{
	name: "messages",
	columns: []column{
		defineAuthor("senderId"),
		defineAuthor("recipientId"),
		defineText("body"),
		defineTime("createdAt"),
		defineSearchTerms("body"),
	},
	rejections: []string{"SELECT line_number, 'senderId and recipientId are equal or both missing' FROM staged WHERE sender_id = recipient_id"},
}

var guestbookEntriesFile = archiveFile{
	name: "guestbook_entries",
	columns: []column{
		defineReference("profileId", "users"),
		defineAuthor("authorId"),
		defineText("body"),
		defineTime("createdAt"),
		defineFlag("hidden"),
	},
}

var medalsFile = archiveFile{
	name:    "medals",
	columns: []column{defineTitle("name"), defineText("description").withDefault(""), defineOptionalImages("icon")},
}

var userMedalsFile = archiveFile{
	name:          "user_medals",
	keyFieldNames: []string{"userId", "medalId"},
	columns:       []column{defineReference("userId", "users"), defineReference("medalId", "medals"), defineTime("awardedAt")},
}

var bansFile = archiveFile{
	name:    "bans",
	columns: []column{defineReference("userId", "users"), defineTitle("reason"), defineTime("createdAt"), defineTime("expiresAt").withDefault(nil)},
}
