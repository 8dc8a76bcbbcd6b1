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
	pool               *pgxpool.Pool
	interceptMatchEdit MatchEditInterceptor
}

// New returns a Handler that uses pool, and passes each edit of a match through interceptMatchEdit.
func New(pool *pgxpool.Pool, interceptMatchEdit MatchEditInterceptor) *Handler {
	return &Handler{pool: pool, interceptMatchEdit: interceptMatchEdit}
}

// RegisterRoutes adds the feature's operations to router.
func (h *Handler) RegisterRoutes(router chi.Router) {
	operations := esportapi.NewStrictHandlerWithOptions(h, httpapi.OperationMiddlewares, esportapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc: httpapi.WriteDecodingError, ResponseErrorHandlerFunc: httpapi.WriteError,
	})
	esportapi.HandlerWithOptions(operations, esportapi.ChiServerOptions{BaseRouter: router, ErrorHandlerFunc: httpapi.WriteDecodingError})
}
