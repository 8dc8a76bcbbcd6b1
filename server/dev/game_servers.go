package main

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"

	"homespawn/internal/catalog/a2s"
	"homespawn/internal/catalog/a2stest"
)

// gameServerReplies holds the A2S replies of each seeded game server, by title. One without a reply is offline.
var gameServerReplies = map[string][]string{
	"Public 1.6":   {a2stest.EncodeInfo(a2s.Info{Game: "Counter-Strike", MapName: "de_archway", PlayerCount: 14, MaxPlayerCount: 20})},
	"Match server": {a2stest.EncodeInfo(a2s.Info{Game: "Counter-Strike 2", MapName: "de_dockyard", PlayerCount: 10, MaxPlayerCount: 10})},
	"Retakes":      {a2stest.EncodeInfo(a2s.Info{Game: "Counter-Strike 2", MapName: "de_summit", PlayerCount: 3, MaxPlayerCount: 9})},
	"Gun game":     nil,
}

// startGameServers moves each seeded game server to a fake on a free loopback port, which runs until ctx ends.
func startGameServers(ctx context.Context, pool *pgxpool.Pool) error {
	for title, replies := range gameServerReplies {
		address, err := a2stest.StartServer(ctx, func(string) []string { return replies })
		if err != nil {
			return err
		}
		if _, err := pool.Exec(ctx, "UPDATE game_servers SET address = $1 WHERE title = $2 AND address LIKE '127.0.0.1:%'", address, title); err != nil {
			return err
		}
	}
	return nil
}
