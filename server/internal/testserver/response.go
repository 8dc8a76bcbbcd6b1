package testserver

import (
	"encoding/json"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"homespawn/internal/apierror"
	"homespawn/internal/testapi"
)

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r *Response) RequireStatus(t testing.TB, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, r.Status, "response body: %.500s", r.Body)
}

// RequireError fails the test unless the response is the expected error, which it returns.
func (r *Response) RequireError(t testing.TB, expectedStatus int, expectedCode string) apierror.Error {
	t.Helper()
	r.RequireStatus(t, expectedStatus)
	var apiError apierror.Error
	require.NoError(t, json.Unmarshal(r.Body, &apiError))
	require.Equal(t, expectedCode, apiError.Code)
	return apiError
}

// DecodeJSON fails the test unless response is a success, and returns its body.
func DecodeJSON[T any](t testing.TB, response *Response) T {
	t.Helper()
	require.Less(t, response.Status, http.StatusMultipleChoices, "response body: %.500s", response.Body)
	var value T
	require.NoError(t, json.Unmarshal(response.Body, &value))
	return value
}

// CountStatuses returns the number of responses with each status.
func CountStatuses(responses []*Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Status]++
	}
	return counts
}

var loadOpenAPIRouter = sync.OnceValues(func() (routers.Router, error) {
	return gorillamux.NewRouter(testapi.LoadDocument())
})

func validateResponse(t testing.TB, request *http.Request, response *Response) {
	t.Helper()
	router, err := loadOpenAPIRouter()
	require.NoError(t, err)
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		require.Contains(t, []int{http.StatusNotFound, http.StatusMethodNotAllowed}, response.Status,
			"%s %s is not in the OpenAPI document", request.Method, request.URL.Path)
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), input.SetBodyBytes(response.Body)))
}
