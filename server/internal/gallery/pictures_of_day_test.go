package gallery_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"homespawn/internal/gallery/galleryapi"
	"homespawn/internal/testserver"
)

func schedulePhoto(t *testing.T, moderator *testserver.Client, photo galleryapi.Photo, day time.Time) *testserver.Response {
	t.Helper()
	return moderator.PutJSON(t, "/picture-schedule/"+day.UTC().Format(time.DateOnly), galleryapi.PictureOfDayInput{PhotoID: photo.ID})
}

func fetchCurrentPicture(t *testing.T, server *testserver.Server) *galleryapi.PictureOfDay {
	t.Helper()
	return testserver.DecodeJSON[galleryapi.CurrentPictureOfDay](t, server.Guest.Get(t, "/picture-of-day")).Picture
}

func TestPictureOfDayIsAbsentWithoutASchedule(t *testing.T) {
	t.Parallel()

	require.Nil(t, fetchCurrentPicture(t, testserver.New(t)))
}

func TestPictureOfDayIsTheLatestThatIsDue(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	moderator := server.CreateModerator(t)
	photos := createPhotos(t, moderator, galleryapi.GalleryKindGallery, 2026, 3)

	for index, dayOffset := range []int{-5, -2, 2} {
		schedulePhoto(t, moderator, photos[index], time.Now().AddDate(0, 0, dayOffset)).RequireStatus(t, http.StatusNoContent)
	}

	require.Equal(t, photos[1], fetchCurrentPicture(t, server).Photo)
}

func TestScheduledDayKeepsItsPicture(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	moderator, today := server.CreateModerator(t), time.Now()
	photos := createPhotos(t, moderator, galleryapi.GalleryKindGallery, 2026, 2)
	schedulePhoto(t, moderator, photos[0], today)

	schedulePhoto(t, moderator, photos[1], today).RequireError(t, http.StatusUnprocessableEntity, "day_taken")

	require.Equal(t, photos[0], fetchCurrentPicture(t, server).Photo)
}
