package health

import (
	"context"
	"net/http"

	"homespawn/internal/apierror"
	"homespawn/internal/health/healthapi"
)

var errDatabaseUnavailable = apierror.New(http.StatusServiceUnavailable, "database_unavailable", "The server cannot reach its database")

// CheckLiveness succeeds whenever the process serves requests.
func (h *Handler) CheckLiveness(context.Context, healthapi.CheckLivenessRequestObject) (healthapi.CheckLivenessResponseObject, error) {
	return healthapi.CheckLiveness200Response{}, nil
}

// CheckReadiness succeeds when the database answers.
func (h *Handler) CheckReadiness(ctx context.Context, _ healthapi.CheckReadinessRequestObject) (healthapi.CheckReadinessResponseObject, error) {
	if err := h.pool.Ping(ctx); err != nil {
		return nil, errDatabaseUnavailable
	}
	return healthapi.CheckReadiness200Response{}, nil
}
