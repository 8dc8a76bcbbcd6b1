// Package forum implements sections, topics, posts, reactions and read positions.
package forum

import (
	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"homespawn/internal/forum/forumapi"
	"homespawn/internal/httpapi"
	"homespawn/internal/realtime"
)

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config ../../oapi-codegen.yaml -package forumapi -o forumapi/api.gen.go ../../api/forum.yaml

// Handler implements the operations of api/forum.yaml.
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
	operations := forumapi.NewStrictHandlerWithOptions(h, httpapi.OperationMiddlewares, forumapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc: httpapi.WriteDecodingError, ResponseErrorHandlerFunc: httpapi.WriteError,
	})
	forumapi.HandlerWithOptions(operations, forumapi.ChiServerOptions{BaseRouter: router, ErrorHandlerFunc: httpapi.WriteDecodingError})
}
