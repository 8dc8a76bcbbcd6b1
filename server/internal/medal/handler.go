// Package medal defines medals and awards them to users.
package medal

import (
	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"homespawn/internal/httpapi"
	"homespawn/internal/medal/medalapi"
)

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config ../../oapi-codegen.yaml -package medalapi -o medalapi/api.gen.go ../../api/medal.yaml

// Handler implements the operations of api/medal.yaml.
type Handler struct {
	pool *pgxpool.Pool
}

// New returns a Handler that uses pool.
func New(pool *pgxpool.Pool) *Handler {
	return &Handler{pool: pool}
}

// RegisterRoutes adds the feature's operations to router.
func (h *Handler) RegisterRoutes(router chi.Router) {
	operations := medalapi.NewStrictHandlerWithOptions(h, httpapi.OperationMiddlewares, medalapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc: httpapi.WriteDecodingError, ResponseErrorHandlerFunc: httpapi.WriteError,
	})
	medalapi.HandlerWithOptions(operations, medalapi.ChiServerOptions{BaseRouter: router, ErrorHandlerFunc: httpapi.WriteDecodingError})
}
