// Command dev runs the server for development and for the app's tests: it creates, migrates and seeds
// a local database, and replaces external services with fakes. It runs from the server directory.
package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"maps"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"

	"github.com/caarlos0/env/v11"

	"homespawn/internal/config"
	"homespawn/internal/filestore"
	"homespawn/internal/server"
)

const (
	seedDirectory  = "../dev/seed"
	stateDirectory = "../dev/.state"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "Homespawn dev server:", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	settings, err := loadSettings()
	if err != nil {
		return err
	}
	fileStore, err := filestore.New(settings.Storage)
	if err != nil {
		return err
	}
	pool, err := prepareDatabase(ctx, settings.Database.URL, fileStore)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := startGameServers(ctx, pool); err != nil {
		return fmt.Errorf("start fake game servers: %w", err)
	}

	application, err := server.New(server.Dependencies{
		Config:     settings,
		Logger:     slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Pool:       pool,
		FileStore:  fileStore,
		MailSender: consoleSender{},
		PushSender: consoleSender{},
	})
	if err != nil {
		return err
	}
	application.Handler = allowBrowserPreview(application.Handler)
	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	fmt.Printf(`Homespawn API listening on port %d
  Phone:   scan Metro's QR code with a development build, or press s for Expo Go. Use the same network.
  Preview: press w, or open http://localhost:8081
  Logins:  dev/README.md
`, listener.Addr().(*net.TCPAddr).Port)
	return application.Serve(ctx, listener)
}

func loadSettings() (config.Config, error) {
	jwtSecret, err := loadJWTSecret()
	if err != nil {
		return config.Config{}, fmt.Errorf("load the generated JWT secret: %w", err)
	}
	environment := map[string]string{
		"DATABASE_URL":    "postgres:///homespawn_dev",
		"JWT_SECRET":      jwtSecret,
		"MEDIA_DIRECTORY": filepath.Join(stateDirectory, "media"),
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	return config.Parse(environment)
}

// loadJWTSecret generates a secret on the first run and keeps it, so that sessions survive a restart.
func loadJWTSecret() (string, error) {
	path := filepath.Join(stateDirectory, "jwt-secret")
	if content, err := os.ReadFile(path); !errors.Is(err, fs.ErrNotExist) {
		return string(content), err
	}
	if err := os.MkdirAll(stateDirectory, 0o750); err != nil {
		return "", err
	}
	secret := rand.Text() + rand.Text()
	return secret, os.WriteFile(path, []byte(secret), 0o600)
}
