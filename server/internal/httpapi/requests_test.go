package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/forum/forumapi"
	"homespawn/internal/server"
	"homespawn/internal/testserver"
)

func TestUnknownRouteAnswersInErrorShape(t *testing.T) {
	t.Parallel()
	testserver.New(t).Guest.Get(t, "/absent").RequireError(t, http.StatusNotFound, "route_not_found")
}

func TestMalformedJSONIsRefused(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).CreateMember(t)

	response := member.SendRequest(t, http.MethodPost, "/posts", "application/json", strings.NewReader(`{"body":`))

	response.RequireError(t, http.StatusUnprocessableEntity, "invalid_request")
}

func TestOversizedRequestNamesTheLimit(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).CreateMember(t)

	response := member.PostJSON(t, "/posts", forumapi.PostInput{Body: strings.Repeat("a", 257<<10)})

	require.Contains(t, response.RequireError(t, http.StatusRequestEntityTooLarge, "request_too_large").Message, "256 KiB")
}

func TestNULCharacterIsRefused(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).CreateMember(t)

	response := member.PostJSON(t, "/posts", forumapi.PostInput{TopicID: member.CreateThread(t, 1), Body: "a\x00b"})

	response.RequireError(t, http.StatusUnprocessableEntity, "invalid_character")
}

func TestWriteLimitAppliesPerUser(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, func(dependencies *server.Dependencies) { dependencies.Config.WriteRateLimit = 1 })
	author := server.CreateMember(t)
	input := forumapi.PostInput{TopicID: author.CreateThread(t, 1), Body: "gg"}

	author.PostJSON(t, "/posts", input).RequireError(t, http.StatusTooManyRequests, "rate_limited")
	server.CreateMember(t).PostJSON(t, "/posts", input).RequireStatus(t, http.StatusCreated)
}
