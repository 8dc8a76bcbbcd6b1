// Package esport implements matches, teams, players, transfers, maps, rankings and tournament records.
package esport

import (
	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"homespawn/internal/esport/esportapi"
	"homespawn/internal/httpapi"
)

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config ../../oapi-codegen.yaml -package esportapi -o esportapi/api.gen.go ../../api/esport.yaml

// Handler implements the operations of api/esport.yaml.
type Handler struct {
	pool *pgxpool.Pool
}

// New returns a Handler that uses pool.
func New(pool *pgxpool.Pool) *Handler {
	return &Handler{pool: pool}
}

// RegisterRoutes adds the feature's operations to router.
func (h *Handler) RegisterRoutes(router chi.Router) {
	operations := esportapi.NewStrictHandlerWithOptions(h, httpapi.OperationMiddlewares, esportapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc: httpapi.WriteDecodingError, ResponseErrorHandlerFunc: httpapi.WriteError,
	})
	esportapi.HandlerWithOptions(operations, esportapi.ChiServerOptions{BaseRouter: router, ErrorHandlerFunc: httpapi.WriteDecodingError})
}
