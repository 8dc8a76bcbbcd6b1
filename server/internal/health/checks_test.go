package health_test

import (
	"net/http"
	"testing"

	"homespawn/internal/testserver"
)

func TestOnlyReadinessDependsOnDatabase(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.Guest.Get(t, "/readyz").RequireStatus(t, http.StatusOK)

	server.Pool.Close()

	server.Guest.Get(t, "/readyz").RequireError(t, http.StatusServiceUnavailable, "database_unavailable")
	server.Guest.Get(t, "/healthz").RequireStatus(t, http.StatusOK)
}
