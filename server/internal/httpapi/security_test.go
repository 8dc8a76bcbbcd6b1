package httpapi_test

import (
	"net/http"
	"regexp"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/moderation/moderationapi"
	"homespawn/internal/testserver"
)

var pathParameterPattern = regexp.MustCompile(`\{[^}]+\}`)

// runForEachOperation runs one subtest per OpenAPI operation, with unknown IDs in its path.
func runForEachOperation(t *testing.T, test func(t *testing.T, method, path string, operation *openapi3.Operation)) {
	t.Helper()
	document, err := testserver.LoadOpenAPIDocument()
	require.NoError(t, err)
	for pattern, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			t.Run(operation.OperationID, func(t *testing.T) {
				require.NotNil(t, operation.Security, "operation declares no security")
				test(t, method, pathParameterPattern.ReplaceAllString(pattern, uuid.NewString()), operation)
			})
		}
	}
}

func TestGuestIsRefusedExactlyWhereSecurityRequiresToken(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	runForEachOperation(t, func(t *testing.T, method, path string, operation *openapi3.Operation) {
		allowsGuests := slices.ContainsFunc(*operation.Security, func(requirement openapi3.SecurityRequirement) bool { return len(requirement) == 0 })

		response := server.Guest.SendRequest(t, method, path, "", nil)

		require.Equal(t, !allowsGuests, response.Status == http.StatusUnauthorized, "status %d", response.Status)
	})
}

func TestMemberIsRefusedExactlyWhereOperationRequiresRole(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	runForEachOperation(t, func(t *testing.T, method, path string, operation *openapi3.Operation) {
		_, requiresRole := operation.Extensions["x-role"]

		response := server.CreateMember(t).SendRequest(t, method, path, "", nil)

		isRefused := response.Status == http.StatusUnauthorized || response.Status == http.StatusForbidden
		require.Equal(t, requiresRole, isRefused, "status %d", response.Status)
	})
}

func TestBannedMemberIsRefusedExactlyWhereOperationReadsToken(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member := server.CreateMember(t)
	server.CreateModerator(t).PutJSON(t, "/users/"+member.UserID.String()+"/ban", moderationapi.BanInput{Reason: "Spam"})
	runForEachOperation(t, func(t *testing.T, method, path string, operation *openapi3.Operation) {
		readsToken := slices.ContainsFunc(*operation.Security, func(requirement openapi3.SecurityRequirement) bool { return len(requirement) > 0 })

		response := member.SendRequest(t, method, path, "", nil)

		require.Equal(t, readsToken, response.Status == http.StatusUnauthorized, "status %d", response.Status)
	})
}
