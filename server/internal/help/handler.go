// Package help implements the frequently asked questions, the contact form and its inbox.
package help

import (
	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"homespawn/internal/help/helpapi"
	"homespawn/internal/httpapi"
	"homespawn/internal/jobs"
	"homespawn/internal/mail"
)

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config ../../oapi-codegen.yaml -package helpapi -o helpapi/api.gen.go ../../api/help.yaml

// Handler implements the operations of api/help.yaml.
type Handler struct {
	pool         *pgxpool.Pool
	mailSender   mail.Sender
	contactEmail string
}

// New returns a Handler. With a nil mailSender or an empty contactEmail, contact messages are stored but not mailed.
func New(pool *pgxpool.Pool, mailSender mail.Sender, contactEmail string) *Handler {
	return &Handler{pool: pool, mailSender: mailSender, contactEmail: contactEmail}
}

// RegisterRoutes adds the feature's operations to router.
func (h *Handler) RegisterRoutes(router chi.Router) {
	operations := helpapi.NewStrictHandlerWithOptions(h, httpapi.OperationMiddlewares, helpapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc: httpapi.WriteDecodingError, ResponseErrorHandlerFunc: httpapi.WriteError,
	})
	helpapi.HandlerWithOptions(operations, helpapi.ChiServerOptions{BaseRouter: router, ErrorHandlerFunc: httpapi.WriteDecodingError})
}

// RegisterJobs adds the feature's background jobs to registry.
func (h *Handler) RegisterJobs(registry *jobs.Registry) {
	jobs.AddWorker(registry, h.mailContactMessage)
}
