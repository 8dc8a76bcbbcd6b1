// Package database connects to PostgreSQL, migrates it and runs idempotent transactions.
package database

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"homespawn/internal/database/databasedb"
)

// defaultMaxConnections applies unless the database URL has a pool_max_conns parameter.
const defaultMaxConnections = 16

// Executor runs statements. Both *pgxpool.Pool and pgx.Tx implement it.
type Executor = databasedb.DBTX

// OpenPool connects to databaseURL and checks that the server answers.
func OpenPool(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		poolConfig.MaxConns = defaultMaxConnections
	}
	// The default random_page_cost of 4 makes the planner sort topics instead of scanning their index.
	poolConfig.ConnConfig.RuntimeParams["random_page_cost"] = "1.1"
	// JIT compilation takes longer than any of the statements runs.
	poolConfig.ConnConfig.RuntimeParams["jit"] = "off"
	// In kB. Every search reads the whole pending list of its index.
	poolConfig.ConnConfig.RuntimeParams["gin_pending_list_limit"] = "64"
	poolConfig.ConnConfig.RuntimeParams["timezone"] = "UTC"
	poolConfig.AfterConnect = registerTypes

	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return pool, nil
}

// GenerateID returns a UUIDv7, which sorts by creation time.
func GenerateID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
