package httpapi_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/moderation/moderationapi"
	"homespawn/internal/testapi"
	"homespawn/internal/testserver"
)

// sendEmptyRequest calls operation with unknown IDs and no body, and returns the status.
func sendEmptyRequest(t *testing.T, client *testserver.Client, operation testapi.Operation) int {
	t.Helper()
	return client.SendRequest(t, operation.Method, operation.BuildPath(func(string) string { return uuid.NewString() }), "", nil).Status
}

func isAnonymous(requirement openapi3.SecurityRequirement) bool { return len(requirement) == 0 }

func isBearer(requirement openapi3.SecurityRequirement) bool { return len(requirement) > 0 }

func TestGuestIsRefusedExactlyWhereSecurityRequiresToken(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for _, operation := range testapi.ListOperations() {
		t.Run(operation.OperationID, func(t *testing.T) {
			status := sendEmptyRequest(t, server.Guest, operation)

			require.Equal(t, !slices.ContainsFunc(*operation.Security, isAnonymous), status == http.StatusUnauthorized, "status %d", status)
		})
	}
}

func TestMemberIsRefusedExactlyWhereOperationRequiresRole(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for _, operation := range testapi.ListOperations() {
		t.Run(operation.OperationID, func(t *testing.T) {
			status := sendEmptyRequest(t, server.CreateMember(t), operation)

			require.Equal(t, operation.RequiresModerator(), status == http.StatusUnauthorized || status == http.StatusForbidden, "status %d", status)
		})
	}
}

func TestBannedMemberIsRefusedExactlyWhereOperationReadsToken(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member := server.CreateMember(t)
	server.CreateModerator(t).PutJSON(t, "/users/"+member.UserID.String()+"/ban", moderationapi.BanInput{Reason: "Spam"})
	for _, operation := range testapi.ListOperations() {
		t.Run(operation.OperationID, func(t *testing.T) {
			status := sendEmptyRequest(t, member, operation)

			require.Equal(t, slices.ContainsFunc(*operation.Security, isBearer), status == http.StatusUnauthorized, "status %d", status)
		})
	}
}
