package gallery_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/gallery/galleryapi"
	"homespawn/internal/media/mediaapi"
	"homespawn/internal/testserver"
)

func TestGalleriesAreListedByKindWithPreviews(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	moderator := server.CreateModerator(t)
	createGallery(t, moderator, galleryapi.GalleryKindMemoriam)
	photos := createPhotos(t, moderator, galleryapi.GalleryKindGallery, 2026, 4)

	galleries := testserver.DecodeJSON[galleryapi.GalleryPage](t, server.Guest.Get(t, "/galleries?kind=gallery")).Items

	require.Len(t, galleries, 1)
	require.EqualValues(t, 4, galleries[0].PhotoCount)
	require.Equal(t, []string{photos[0].Image.ThumbnailURL, photos[1].Image.ThumbnailURL, photos[2].Image.ThumbnailURL}, galleries[0].PreviewUrls)
}

func TestPhotoNamesItsNeighbours(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	photos := createPhotos(t, server.CreateModerator(t), galleryapi.GalleryKindGallery, 2026, 2)

	detail := testserver.DecodeJSON[galleryapi.PhotoDetail](t, server.Guest.Get(t, "/photos/"+photos[0].ID.String()))

	require.Nil(t, detail.PreviousID)
	require.Equal(t, &photos[1].ID, detail.NextID)
}

func TestDeletedGalleryLeavesNoImageOrCommentReadable(t *testing.T) {
	t.Parallel()
	moderator := testserver.New(t).CreateModerator(t)
	photo := createPhotos(t, moderator, galleryapi.GalleryKindGallery, 2026, 1)[0]

	moderator.Delete(t, "/galleries/"+photo.GalleryID.String()).RequireStatus(t, http.StatusNoContent)

	moderator.Get(t, photo.Image.URL).RequireStatus(t, http.StatusNotFound)
	moderator.Get(t, "/comments?targetType=photo&targetId="+photo.ID.String()).RequireStatus(t, http.StatusNotFound)
}

func TestFileCannotBecomeAPhoto(t *testing.T) {
	t.Parallel()
	moderator := testserver.New(t).CreateModerator(t)
	input := galleryapi.PhotoBatchInput{Year: 2026, ImageIDs: []uuid.UUID{uploadDemoFile(t, moderator)}}

	response := moderator.PostJSON(t, createGallery(t, moderator, galleryapi.GalleryKindGallery)+"/photos", input)

	response.RequireError(t, http.StatusUnprocessableEntity, "upload_unavailable")
}

func TestMemoriesListOnlyMemoryPhotosOfTheYear(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	moderator := server.CreateModerator(t)
	createPhotos(t, moderator, galleryapi.GalleryKindGallery, 2003, 1)
	createPhotos(t, moderator, galleryapi.GalleryKindMemories, 2004, 1)
	expectedPhotos := createPhotos(t, moderator, galleryapi.GalleryKindMemories, 2003, 2)

	require.Equal(t, expectedPhotos, fetchPhotos(t, server.Guest, "/memories/photos?year=2003"))
	require.EqualValues(t, 2, testserver.DecodeJSON[galleryapi.MemoryCounts](t, server.Guest.Get(t, "/memories/counts?year=2003")).PhotoCount)
}

func TestMemoryPhotoCannotMoveOutsideTheMemoryYears(t *testing.T) {
	t.Parallel()
	moderator := testserver.New(t).CreateModerator(t)
	photo := createPhotos(t, moderator, galleryapi.GalleryKindMemories, 2003, 1)[0]

	response := moderator.PutJSON(t, "/photos/"+photo.ID.String(), galleryapi.PhotoInput{Year: 2006})

	response.RequireError(t, http.StatusUnprocessableEntity, "invalid_year")
}

func TestGuestCanPlayAnAddedVideo(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	moderator := server.CreateModerator(t)
	file := testserver.DecodeJSON[mediaapi.StoredFile](t, moderator.PostRawFile(t, "/uploads/videos", "lan.mp4", []byte("\x00\x00\x00\x10ftypmp420000")))
	moderator.PostJSON(t, "/memory-videos", galleryapi.MemoryVideoInput{Title: "The lost tape", Year: 2003, FileID: file.ID})

	videos := testserver.DecodeJSON[galleryapi.MemoryVideoPage](t, server.Guest.Get(t, "/memory-videos?year=2003")).Items

	server.Guest.WithHeader("Range", "bytes=0-1").Get(t, videos[0].File.URL).RequireStatus(t, http.StatusPartialContent)
}

func TestUnknownIDsAreNotFound(t *testing.T) {
	t.Parallel()
	moderator := testserver.New(t).CreateModerator(t)
	input := map[string]any{"kind": "gallery", "title": "Final", "year": 2003, "fileId": uuid.New()}

	for _, collectionPath := range []string{"/galleries/", "/photos/", "/memory-videos/", "/demos/"} {
		path := collectionPath + uuid.NewString()
		moderator.Get(t, path).RequireStatus(t, http.StatusNotFound)
		moderator.PutJSON(t, path, input).RequireStatus(t, http.StatusNotFound)
		moderator.Delete(t, path).RequireStatus(t, http.StatusNotFound)
	}
}
