package gallery_test

import (
	"testing"

	"github.com/google/uuid"

	"homespawn/internal/gallery/galleryapi"
	"homespawn/internal/media/mediaapi"
	"homespawn/internal/testserver"
)

func createGallery(t *testing.T, moderator *testserver.Client, kind galleryapi.GalleryKind) (galleryPath string) {
	t.Helper()
	response := moderator.PostJSON(t, "/galleries", galleryapi.GalleryInput{Kind: kind, Title: "Sugar Mill LAN"})
	return "/galleries/" + testserver.DecodeJSON[galleryapi.Gallery](t, response).ID.String()
}

// createPhotos creates a gallery of kind with photoCount photos of year.
func createPhotos(t *testing.T, moderator *testserver.Client, kind galleryapi.GalleryKind, year int32, photoCount int) []galleryapi.Photo {
	t.Helper()
	input := galleryapi.PhotoBatchInput{Year: year}
	for range photoCount {
		input.ImageIDs = append(input.ImageIDs, moderator.UploadImage(t).ID)
	}
	photosPath := createGallery(t, moderator, kind) + "/photos"
	testserver.DecodeJSON[galleryapi.Gallery](t, moderator.PostJSON(t, photosPath, input))
	return fetchPhotos(t, moderator, photosPath)
}

func fetchPhotos(t *testing.T, client *testserver.Client, path string) []galleryapi.Photo {
	t.Helper()
	return testserver.DecodeJSON[galleryapi.PhotoPage](t, client.Get(t, path)).Items
}

func uploadDemoFile(t *testing.T, moderator *testserver.Client) uuid.UUID {
	t.Helper()
	return testserver.DecodeJSON[mediaapi.StoredFile](t, moderator.PostRawFile(t, "/uploads/files", "final.dem", []byte("HLDEMO"))).ID
}

func createDemo(t *testing.T, moderator *testserver.Client, input galleryapi.DemoInput) galleryapi.Demo {
	t.Helper()
	input.FileID = uploadDemoFile(t, moderator)
	return testserver.DecodeJSON[galleryapi.Demo](t, moderator.PostJSON(t, "/demos", input))
}
