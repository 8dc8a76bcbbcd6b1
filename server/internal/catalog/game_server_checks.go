package catalog

import (
	"context"
	"fmt"
	"time"

	"golang.org/x/sync/errgroup"

	"homespawn/internal/catalog/a2s"
	"homespawn/internal/catalog/catalogapi"
	"homespawn/internal/catalog/catalogdb"
)

const (
	queryTimeout            = 2 * time.Second
	maxConcurrentQueryCount = 32
)

// CheckGameServersArgs is the periodic job that queries every game server and stores its status.
type CheckGameServersArgs struct{}

// Kind implements river.JobArgs.
func (CheckGameServersArgs) Kind() string { return "check_game_servers" }

func (h *Handler) checkGameServers(ctx context.Context) error {
	queries := catalogdb.New(h.pool)
	rows, err := queries.ListGameServerAddresses(ctx)
	if err != nil {
		return fmt.Errorf("list game server addresses: %w", err)
	}
	var group errgroup.Group
	group.SetLimit(maxConcurrentQueryCount)
	for _, row := range rows {
		group.Go(func() error { return queries.SetGameServerStatus(ctx, queryStatus(ctx, row)) })
	}
	return group.Wait()
}

func queryStatus(ctx context.Context, row catalogdb.ListGameServerAddressesRow) catalogdb.SetGameServerStatusParams {
	info, err := a2s.QueryInfo(ctx, row.Address, queryTimeout)
	if err != nil {
		// One lost UDP packet does not mean that the server is offline.
		info, err = a2s.QueryInfo(ctx, row.Address, queryTimeout)
	}
	status := catalogapi.GameServerStatusOnline
	if err != nil {
		status = catalogapi.GameServerStatusOffline
	}
	return catalogdb.SetGameServerStatusParams{
		ID:             row.ID,
		Address:        row.Address,
		Status:         string(status),
		Game:           info.Game,
		MapName:        info.MapName,
		PlayerCount:    int32(info.PlayerCount),
		MaxPlayerCount: int32(info.MaxPlayerCount),
	}
}
