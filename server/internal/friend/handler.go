// Package friend implements friend requests, friendships and blocks.
package friend

import (
	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"homespawn/internal/friend/friendapi"
	"homespawn/internal/httpapi"
)

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config ../../oapi-codegen.yaml -package friendapi -o friendapi/api.gen.go ../../api/friend.yaml

// Handler implements the operations of api/friend.yaml.
type Handler struct {
	pool *pgxpool.Pool
}

// New returns a Handler that uses pool.
func New(pool *pgxpool.Pool) *Handler {
	return &Handler{pool: pool}
}

// RegisterRoutes adds the feature's operations to router.
func (h *Handler) RegisterRoutes(router chi.Router) {
	operations := friendapi.NewStrictHandlerWithOptions(h, httpapi.OperationMiddlewares, friendapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc: httpapi.WriteDecodingError, ResponseErrorHandlerFunc: httpapi.WriteError,
	})
	friendapi.HandlerWithOptions(operations, friendapi.ChiServerOptions{BaseRouter: router, ErrorHandlerFunc: httpapi.WriteDecodingError})
}
