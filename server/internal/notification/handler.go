// Package notification stores notifications and delivers them to sockets and to the push relay.
package notification

import (
	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"homespawn/internal/httpapi"
	"homespawn/internal/notification/notificationapi"
	"homespawn/internal/push"
)

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config ../../oapi-codegen.yaml -package notificationapi -o notificationapi/api.gen.go ../../api/notification.yaml

// Handler implements the operations of api/notification.yaml.
type Handler struct {
	pool       *pgxpool.Pool
	pushSender push.Sender
}

// New returns a Handler that uses pool. pushSender is nil without a push relay.
func New(pool *pgxpool.Pool, pushSender push.Sender) *Handler {
	return &Handler{pool: pool, pushSender: pushSender}
}

// RegisterRoutes adds the feature's operations to router.
func (h *Handler) RegisterRoutes(router chi.Router) {
	operations := notificationapi.NewStrictHandlerWithOptions(h, httpapi.OperationMiddlewares, notificationapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc: httpapi.WriteDecodingError, ResponseErrorHandlerFunc: httpapi.WriteError,
	})
	notificationapi.HandlerWithOptions(operations, notificationapi.ChiServerOptions{BaseRouter: router, ErrorHandlerFunc: httpapi.WriteDecodingError})
}
