package help_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/help/helpapi"
	"homespawn/internal/mail"
	"homespawn/internal/server"
	"homespawn/internal/testserver"
)

var contactInput = helpapi.ContactMessageInput{Email: "fox@example.org ", Subject: "Old\r\naccount", Message: "I was <b>oldfox</b> in 2003."}

func startMailServer(t *testing.T, contactEmail string) (*testserver.Server, *testserver.MailRecorder) {
	t.Helper()
	mailRecorder := &testserver.MailRecorder{}
	return testserver.New(t, func(dependencies *server.Dependencies) {
		dependencies.MailSender, dependencies.Config.ContactEmail = mailRecorder, contactEmail
	}), mailRecorder
}

func sendContactMessage(t *testing.T, sender *testserver.Client) {
	t.Helper()
	sender.PostJSON(t, "/contact-messages", contactInput).RequireStatus(t, http.StatusNoContent)
}

func fetchInbox(t *testing.T, moderator *testserver.Client, status string) []helpapi.ContactMessage {
	t.Helper()
	return testserver.DecodeJSON[helpapi.ContactMessagePage](t, moderator.Get(t, "/contact-messages?status="+status)).Items
}

// createOpenMessage returns a moderator and the path of a guest's message.
func createOpenMessage(t *testing.T) (*testserver.Client, string) {
	t.Helper()
	moderator := testserver.New(t).CreateModerator(t)
	sendContactMessage(t, moderator.Server.Guest)
	return moderator, "/contact-messages/" + fetchInbox(t, moderator, "open")[0].ID.String()
}

func TestGuestMessageIsMailedAsPlainText(t *testing.T) {
	t.Parallel()
	application, mailRecorder := startMailServer(t, "staff@example.org")
	sendContactMessage(t, application.Guest)

	application.RunJobs(t)

	require.Equal(t, []mail.Message{{
		To:      "staff@example.org",
		Subject: "Homespawn contact: Old account",
		Body:    "From a guest\nAnswer to fox@example.org (not verified)\n\nI was <b>oldfox</b> in 2003.\n",
	}}, mailRecorder.DrainMessages())
}

func TestNothingIsMailedWithoutContactEmail(t *testing.T) {
	t.Parallel()
	application, mailRecorder := startMailServer(t, "")
	sendContactMessage(t, application.Guest)

	application.RunJobs(t)

	require.Empty(t, mailRecorder.DrainMessages())
}

func TestMessageReachesTheInboxWithoutMailSender(t *testing.T) {
	t.Parallel()
	application := testserver.New(t, func(dependencies *server.Dependencies) { dependencies.Config.ContactEmail = "staff@example.org" })
	member := application.CreateMember(t)
	sendContactMessage(t, member)

	application.RunJobs(t)

	require.Equal(t, member.UserID, fetchInbox(t, application.CreateModerator(t), "open")[0].Sender.ID)
}

func TestRetryStoresOneMessage(t *testing.T) {
	t.Parallel()
	application := testserver.New(t)
	guest := application.Guest.WithHeader("Idempotency-Key", "retry")

	sendContactMessage(t, guest)
	sendContactMessage(t, guest)

	require.Len(t, fetchInbox(t, application.CreateModerator(t), "open"), 1)
}

func TestInvalidEmailIsRefused(t *testing.T) {
	t.Parallel()
	input := contactInput
	input.Email = "fox at example.org"

	apiError := testserver.New(t).Guest.PostJSON(t, "/contact-messages", input).RequireError(t, http.StatusUnprocessableEntity, "invalid_field")

	require.Equal(t, map[string]string{"email": "Email is not valid"}, apiError.Fields)
}

func TestResolvedMessageLeavesTheOpenList(t *testing.T) {
	t.Parallel()
	moderator, messagePath := createOpenMessage(t)

	input := helpapi.ContactMessageStatusInput{Status: helpapi.ContactMessageStatusResolved}
	moderator.PutJSON(t, messagePath+"/status", input).RequireStatus(t, http.StatusNoContent)

	require.Empty(t, fetchInbox(t, moderator, "open"))
	require.Len(t, fetchInbox(t, moderator, "resolved"), 1)
}

func TestDeletedMessageLeavesTheInbox(t *testing.T) {
	t.Parallel()
	moderator, messagePath := createOpenMessage(t)

	moderator.Delete(t, messagePath).RequireStatus(t, http.StatusNoContent)

	require.Empty(t, fetchInbox(t, moderator, "open"))
}
