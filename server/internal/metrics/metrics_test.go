package metrics_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"homespawn/internal/metrics"
	"homespawn/internal/testserver"
)

func TestHandlerCountsRequestsByRouteAndStatus(t *testing.T) {
	serverMetrics := metrics.New(testserver.New(t).Pool)

	serverMetrics.ObserveRequest("GET /topics/{id}", http.StatusNotFound, time.Millisecond)

	require.HTTPBodyContains(t, serverMetrics.Handler.ServeHTTP, http.MethodGet, "/metrics", nil,
		`homespawn_http_request_duration_seconds_count{route="GET /topics/{id}",status="404"} 1`)
}
