// Package account implements registration, password reset, account settings, export and deletion.
package account

import (
	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"homespawn/internal/account/accountapi"
	"homespawn/internal/account/accountdb"
	"homespawn/internal/auth"
	"homespawn/internal/httpapi"
	"homespawn/internal/jobs"
	"homespawn/internal/mail"
)

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config ../../oapi-codegen.yaml -package accountapi -o accountapi/api.gen.go ../../api/account.yaml

// Handler implements the operations of api/account.yaml.
type Handler struct {
	pool       *pgxpool.Pool
	sessions   *auth.Sessions
	mailSender mail.Sender
}

// New returns a Handler. With a nil mailSender, the operations that mail a code are unavailable.
func New(pool *pgxpool.Pool, sessions *auth.Sessions, mailSender mail.Sender) *Handler {
	return &Handler{pool: pool, sessions: sessions, mailSender: mailSender}
}

// RegisterRoutes adds the feature's operations to router.
func (h *Handler) RegisterRoutes(router chi.Router) {
	operations := accountapi.NewStrictHandlerWithOptions(h, httpapi.OperationMiddlewares, accountapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc: httpapi.WriteDecodingError, ResponseErrorHandlerFunc: httpapi.WriteError,
	})
	accountapi.HandlerWithOptions(operations, accountapi.ChiServerOptions{BaseRouter: router, ErrorHandlerFunc: httpapi.WriteDecodingError})
}

// RegisterJobs adds the feature's background jobs to registry.
func (h *Handler) RegisterJobs(registry *jobs.Registry) {
	jobs.AddWorker(registry, h.sendCode)
	jobs.AddWorker(registry, h.startPasswordReset)
	jobs.AddWorker(registry, h.eraseContent)
	jobs.AddPeriodicJob[deleteExpiredCodesArgs](registry, "20 * * * *", accountdb.New(h.pool).DeleteExpiredCodes)
}
