package main

import (
	"context"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/spf13/cobra"

	"homespawn/internal/config"
	"homespawn/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the migrations to the database at DATABASE_URL",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWithPool(command.Context(), database.ApplyMigrations)
		},
	}
}

// runWithPool calls run with a connection pool for DATABASE_URL.
func runWithPool(ctx context.Context, run func(ctx context.Context, pool *pgxpool.Pool) error) error {
	settings, err := env.ParseAs[config.Database]()
	if err != nil {
		return err
	}
	pool, err := database.OpenPool(ctx, settings.URL)
	if err != nil {
		return err
	}
	defer pool.Close()
	return run(ctx, pool)
}
