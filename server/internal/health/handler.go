// Package health answers liveness and readiness probes.
package health

import (
	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"homespawn/internal/health/healthapi"
	"homespawn/internal/httpapi"
)

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config ../../oapi-codegen.yaml -package healthapi -o healthapi/api.gen.go ../../api/health.yaml

// Handler implements the operations of api/health.yaml.
type Handler struct {
	pool *pgxpool.Pool
}

// New returns a Handler that uses pool.
func New(pool *pgxpool.Pool) *Handler {
	return &Handler{pool: pool}
}

// RegisterRoutes adds the feature's operations to router.
func (h *Handler) RegisterRoutes(router chi.Router) {
	operations := healthapi.NewStrictHandlerWithOptions(h, httpapi.OperationMiddlewares, healthapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc: httpapi.WriteDecodingError, ResponseErrorHandlerFunc: httpapi.WriteError,
	})
	healthapi.HandlerWithOptions(operations, healthapi.ChiServerOptions{BaseRouter: router, ErrorHandlerFunc: httpapi.WriteDecodingError})
}
