package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"runtime"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"homespawn/internal/config"
	"homespawn/internal/database"
	"homespawn/internal/filestore"
	"homespawn/internal/mail"
	"homespawn/internal/push"
	"homespawn/internal/server"
)

// The ballast raises the heap size at which the garbage collector starts. It is never written, so it takes no
// physical memory. A higher GOGC would do the same, but would also multiply the memory of images and sockets.
const heapBallastBytes = 32 << 20

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API and run background jobs",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return runServer(command.Context()) },
	}
}

func runServer(ctx context.Context) error {
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	heapBallast := make([]byte, heapBallastBytes)
	defer runtime.KeepAlive(heapBallast)
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	slog.SetDefault(logger)

	pool, err := database.OpenPool(ctx, settings.Database.URL)
	if err != nil {
		return err
	}
	defer pool.Close()
	fileStore, err := filestore.New(settings.Storage)
	if err != nil {
		return err
	}
	application, err := server.New(server.Dependencies{
		Config:     settings,
		Logger:     logger,
		Pool:       pool,
		FileStore:  fileStore,
		MailSender: mail.NewSender(settings.SMTP),
		PushSender: push.NewSender(settings.PushRelay),
	})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return application.Serve(ctx, listener)
}
