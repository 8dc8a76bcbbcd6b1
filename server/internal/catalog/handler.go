// Package catalog implements downloads, game servers and the Book.
package catalog

import (
	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"homespawn/internal/catalog/catalogapi"
	"homespawn/internal/httpapi"
	"homespawn/internal/jobs"
)

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config ../../oapi-codegen.yaml -package catalogapi -o catalogapi/api.gen.go ../../api/catalog.yaml

// Handler implements the operations of api/catalog.yaml.
type Handler struct {
	pool *pgxpool.Pool
}

// New returns a Handler that uses pool.
func New(pool *pgxpool.Pool) *Handler {
	return &Handler{pool: pool}
}

// RegisterRoutes adds the feature's operations to router.
func (h *Handler) RegisterRoutes(router chi.Router) {
	operations := catalogapi.NewStrictHandlerWithOptions(h, httpapi.OperationMiddlewares, catalogapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc: httpapi.WriteDecodingError, ResponseErrorHandlerFunc: httpapi.WriteError,
	})
	catalogapi.HandlerWithOptions(operations, catalogapi.ChiServerOptions{BaseRouter: router, ErrorHandlerFunc: httpapi.WriteDecodingError})
}

// RegisterJobs adds the feature's background jobs to registry.
func (h *Handler) RegisterJobs(registry *jobs.Registry) {
	jobs.AddPeriodicJob[CheckGameServersArgs](registry, "* * * * *", h.checkGameServers)
}
