// Package realtime sends events to WebSocket clients. PostgreSQL's LISTEN and NOTIFY carry them between processes.
package realtime

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"sync"

	"github.com/go-chi/chi/v5"
	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5/pgxpool"

	"homespawn/internal/apierror"
	"homespawn/internal/httpapi"
	"homespawn/internal/viewer"
)

var errNotListening = apierror.New(http.StatusServiceUnavailable, "realtime_unavailable", "Live updates are unavailable right now")

var upgrader = websocket.Upgrader{
	HandshakeTimeout: writeTimeout,
	// With a small read buffer and pooled write buffers, an idle socket holds almost no memory.
	ReadBufferSize:  maxClientMessageBytes,
	WriteBufferPool: &sync.Pool{},
	// The handshake uses a bearer token and no cookie, so a page on another origin is only a guest.
	CheckOrigin: func(*http.Request) bool { return true },
	Error: func(w http.ResponseWriter, r *http.Request, status int, _ error) {
		httpapi.WriteError(w, r, apierror.New(status, "invalid_handshake", "This address accepts only WebSocket connections"))
	},
}

// Handler implements the operation of api/realtime.yaml.
type Handler struct {
	pool     *pgxpool.Pool
	logger   *slog.Logger
	hub      *hub
	listener *listener
}

// New returns a Handler that accepts up to maxSocketsPerAddress sockets from one client address.
func New(pool *pgxpool.Pool, logger *slog.Logger, maxSocketsPerAddress int) *Handler {
	hub := newHub(maxSocketsPerAddress)
	return &Handler{pool: pool, logger: logger, hub: hub, listener: newListener(hub)}
}

// RegisterRoutes adds the WebSocket route to router.
func (h *Handler) RegisterRoutes(router chi.Router) {
	router.Get("/ws", h.openSocket)
}

// openSocket returns after the handshake, which releases the HTTP server's buffers for the connection.
func (h *Handler) openSocket(w http.ResponseWriter, r *http.Request) {
	client, err := h.subscribeClient(r.Context())
	if err != nil {
		httpapi.WriteError(w, r, err)
		return
	}
	connection, err := upgrader.Upgrade(w, r, nil)
	if err != nil {
		h.hub.removeClient(client)
		return
	}
	go func() {
		client.serveConnection(connection)
		h.hub.removeClient(client)
	}()
}

// subscribeClient runs before the handshake, so a client that sees its socket open misses no later event.
func (h *Handler) subscribeClient(ctx context.Context) (*client, error) {
	select {
	case <-h.listener.started:
	case <-ctx.Done():
		return nil, errNotListening
	}
	client := newClient(viewer.FromContext(ctx), httpapi.GetClientAddress(ctx))
	if err := h.hub.addClient(client); err != nil {
		return nil, err
	}
	if err := h.requireSession(ctx, client.viewer); err != nil {
		h.hub.removeClient(client)
		return nil, err
	}
	return client, nil
}

// requireSession detects a session that was revoked between its authentication and addClient.
func (h *Handler) requireSession(ctx context.Context, subscriber viewer.Viewer) error {
	if subscriber.IsGuest() {
		return nil
	}
	var exists bool
	if err := h.pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM sessions WHERE id = $1)", subscriber.SessionID).Scan(&exists); err != nil {
		return fmt.Errorf("check session %s: %w", subscriber.SessionID, err)
	}
	if !exists {
		return httpapi.ErrSignInRequired
	}
	return nil
}
