// Package message implements private conversations between friends.
package message

import (
	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"homespawn/internal/httpapi"
	"homespawn/internal/message/messageapi"
	"homespawn/internal/realtime"
)

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config ../../oapi-codegen.yaml -package messageapi -o messageapi/api.gen.go ../../api/message.yaml

// Handler implements the operations of api/message.yaml.
type Handler struct {
	pool      *pgxpool.Pool
	publisher *realtime.Publisher
}

// New returns a Handler that uses pool and publisher.
func New(pool *pgxpool.Pool, publisher *realtime.Publisher) *Handler {
	return &Handler{pool: pool, publisher: publisher}
}

// RegisterRoutes adds the feature's operations to router.
func (h *Handler) RegisterRoutes(router chi.Router) {
	operations := messageapi.NewStrictHandlerWithOptions(h, httpapi.OperationMiddlewares, messageapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc: httpapi.WriteDecodingError, ResponseErrorHandlerFunc: httpapi.WriteError,
	})
	messageapi.HandlerWithOptions(operations, messageapi.ChiServerOptions{BaseRouter: router, ErrorHandlerFunc: httpapi.WriteDecodingError})
}
