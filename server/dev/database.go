package main

import (
	"context"
	"fmt"
	"net"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"homespawn/internal/database"
	"homespawn/internal/filestore"
)

// prepareDatabase creates the database of databaseURL if it is missing, migrates it, and seeds it if it is local and empty.
func prepareDatabase(ctx context.Context, databaseURL string, fileStore filestore.Store) (*pgxpool.Pool, error) {
	pool, err := database.OpenPool(ctx, databaseURL)
	if database.HasErrorCode(err, pgerrcode.InvalidCatalogName) {
		if err := createDatabase(ctx, databaseURL); err != nil {
			return nil, fmt.Errorf("create the database of DATABASE_URL: %w", err)
		}
		pool, err = database.OpenPool(ctx, databaseURL)
	}
	if err != nil {
		return nil, fmt.Errorf("cannot use PostgreSQL. Start it, or set DATABASE_URL to a server where you may create databases.\n%w", err)
	}
	if err := database.ApplyMigrations(ctx, pool); err != nil {
		return nil, err
	}
	var hasUsers bool
	if err := pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM users)").Scan(&hasUsers); err != nil {
		return nil, fmt.Errorf("check whether the database is empty: %w", err)
	}
	if hasUsers || !isLocalHost(pool.Config().ConnConfig.Host) {
		return pool, nil
	}
	return pool, pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error { return loadSeed(ctx, tx, fileStore) })
}

func createDatabase(ctx context.Context, databaseURL string) error {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	adminConfig := poolConfig.ConnConfig.Copy()
	adminConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, adminConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{poolConfig.ConnConfig.Database}.Sanitize())
	return err
}

// isLocalHost reports whether host is a loopback address or a socket directory.
func isLocalHost(host string) bool {
	return host == "localhost" || strings.HasPrefix(host, "/") || net.ParseIP(host).IsLoopback()
}
