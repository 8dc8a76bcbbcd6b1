// Package article implements news, reviews and guides.
package article

import (
	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"homespawn/internal/article/articleapi"
	"homespawn/internal/httpapi"
)

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config ../../oapi-codegen.yaml -package articleapi -o articleapi/api.gen.go ../../api/article.yaml

// Handler implements the operations of api/article.yaml.
type Handler struct {
	pool *pgxpool.Pool
}

// New returns a Handler that uses pool.
func New(pool *pgxpool.Pool) *Handler {
	return &Handler{pool: pool}
}

// RegisterRoutes adds the feature's operations to router.
func (h *Handler) RegisterRoutes(router chi.Router) {
	operations := articleapi.NewStrictHandlerWithOptions(h, httpapi.OperationMiddlewares, articleapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc: httpapi.WriteDecodingError, ResponseErrorHandlerFunc: httpapi.WriteError,
	})
	articleapi.HandlerWithOptions(operations, articleapi.ChiServerOptions{BaseRouter: router, ErrorHandlerFunc: httpapi.WriteDecodingError})
}
