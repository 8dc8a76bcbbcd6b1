package importer

var teamsFile = archiveFile{
	name: "teams",
	columns: []column{
		defineTitle("name"),
		defineTitle("tag"),
		defineTitle("game"),
		defineTime("createdAt"),
		defineOptionalImages("logo"),
	},
}

var playersFile = archiveFile{
	name: "players",
	columns: []column{
		defineTitle("nickname"),
		defineReference("userId", "users").withDefault(nil),
		defineText("country").withDefault(""),
	},
	rejections: []string{
		`SELECT line_number, 'userId ' || staged.user_id || ' already belongs to the player "' || players.nickname || '"'
		 FROM staged JOIN players ON players.user_id = pg_temp.get_id('users', staged.user_id)
		 WHERE pg_temp.get_id('players', legacy_id) IS NULL`,
		`SELECT line_number, 'userId ' || user_id || ' already belongs to the player on line ' || first_line_number
		 FROM (
			SELECT *, min(line_number) OVER (PARTITION BY user_id) AS first_line_number
			FROM staged WHERE user_id IS NOT NULL AND pg_temp.get_id('players', legacy_id) IS NULL
		 ) numbered
		 WHERE line_number > first_line_number`,
	},
}

var lineupsFile = archiveFile{
	name: "lineups",
	columns: []column{
		defineReference("teamId", "teams"),
		defineReference("playerId", "players"),
		defineEnum("role", "captain", "player", "substitute", "coach").withDefault("player"),
		defineDate("fromDate"),
		defineDate("toDate").withDefault(nil),
	},
	rejections: []string{
		"SELECT line_number, 'toDate ' || to_date || ' is before fromDate ' || from_date FROM staged WHERE to_date < from_date",
		`SELECT line_number, 'the player already has a row without toDate for this team on line ' || first_line_number
		 FROM (SELECT *, min(line_number) OVER (PARTITION BY team_id, player_id) AS first_line_number FROM staged WHERE to_date IS NULL) numbered
		 WHERE line_number > first_line_number`,
	},
}
