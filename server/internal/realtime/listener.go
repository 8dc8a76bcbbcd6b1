package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"sync"
	"time"

	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"
)

const listenerReconnectDelay = time.Second

// RunBackgroundTask passes published events to this process's sockets until ctx ends, and then closes them.
func (h *Handler) RunBackgroundTask(ctx context.Context) error {
	subscription := pgxlisten.Listener{
		ReconnectDelay: listenerReconnectDelay,
		Connect: func(ctx context.Context) (*pgx.Conn, error) {
			return pgx.ConnectConfig(ctx, h.pool.Config().ConnConfig)
		},
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				h.logger.ErrorContext(ctx, "realtime listener failed", "error", err)
			}
		},
	}
	subscription.Handle(channelName, h.listener)
	defer h.hub.closeAllClients(websocket.CloseGoingAway)
	if err := subscription.Listen(ctx); ctx.Err() == nil {
		return fmt.Errorf("listen on channel %s: %w", channelName, err)
	}
	return nil
}

// listener implements pgxlisten.Handler and pgxlisten.BacklogHandler.
type listener struct {
	hub *hub
	// started is closed once the first LISTEN has taken effect.
	started     chan struct{}
	markStarted func()
}

func newListener(hub *hub) *listener {
	started := make(chan struct{})
	return &listener{hub: hub, started: started, markStarted: sync.OnceFunc(func() { close(started) })}
}

// HandleBacklog runs after each LISTEN. Events published before it are lost, so it disconnects
// the clients, which refetch when they reconnect.
func (l *listener) HandleBacklog(context.Context, string, *pgx.Conn) error {
	l.hub.closeAllClients(websocket.CloseServiceRestart)
	l.markStarted()
	return nil
}

func (l *listener) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	var payload envelope
	if err := json.Unmarshal([]byte(notification.Payload), &payload); err != nil {
		return fmt.Errorf("decode envelope: %w", err)
	}
	l.hub.dispatchEnvelope(payload)
	return nil
}
