package media_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/forum/forumapi"
	"homespawn/internal/testserver"
)

func TestUnattachedUploadIsReadableOnlyByOwner(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.CreateMember(t)

	upload := owner.UploadImage(t)

	owner.Get(t, upload.URL).RequireStatus(t, http.StatusOK)
	server.CreateMember(t).Get(t, upload.URL).RequireStatus(t, http.StatusNotFound)
}

func TestImageOfPublicPostIsReadableByGuest(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author := server.CreateMember(t)

	post := author.CreatePost(t, author.CreateThread(t, 1), "Screenshot", author.UploadImage(t).ID)

	server.Guest.Get(t, post.Images[0].URL).RequireStatus(t, http.StatusOK)
}

func TestImageOfTeamPostIsReadableOnlyByRoster(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author, teammate := server.CreateMember(t), server.CreateMember(t)
	topic := author.CreateTopic(t, server.InsertTeamSection(t, author, teammate), "Tactics", "Smokes")

	image := author.CreatePost(t, topic.ID, "Lineup", author.UploadImage(t).ID).Images[0]

	for _, fileURL := range []string{image.URL, image.ThumbnailURL} {
		teammate.Get(t, fileURL).RequireStatus(t, http.StatusOK)
		server.CreateMember(t).Get(t, fileURL).RequireStatus(t, http.StatusNotFound)
		server.Guest.Get(t, fileURL).RequireStatus(t, http.StatusNotFound)
	}
}

func TestUploadOfAnotherUserCannotBeAttached(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author, upload := server.CreateMember(t), server.CreateMember(t).UploadImage(t)

	response := author.PostJSON(t, "/posts", forumapi.PostInput{TopicID: author.CreateThread(t, 1), Body: "gg", ImageIDs: []uuid.UUID{upload.ID}})

	response.RequireError(t, http.StatusUnprocessableEntity, "upload_unavailable")
}

func TestDownloadServesByteRange(t *testing.T) {
	t.Parallel()
	owner := testserver.New(t).CreateMember(t)

	response := owner.WithHeader("Range", "bytes=1-3").Get(t, owner.UploadImage(t).URL)

	response.RequireStatus(t, http.StatusPartialContent)
	require.Equal(t, "PNG", string(response.Body))
}
