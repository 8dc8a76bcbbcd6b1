package marketplace_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/marketplace/marketplaceapi"
	"homespawn/internal/slice"
	"homespawn/internal/testserver"
)

var soldInput = marketplaceapi.AdStatusInput{Status: marketplaceapi.AdStatusSold}

// createAdWithPhoto returns a new member and their ad "Monitor".
func createAdWithPhoto(t *testing.T) (seller *testserver.Client, ad marketplaceapi.Ad, adPath string) {
	t.Helper()
	seller = testserver.New(t).CreateMember(t)
	input := testserver.BuildAdInput("Monitor")
	input.PhotoIDs = []uuid.UUID{seller.UploadImage(t).ID}
	ad = seller.CreateAd(t, input)
	return seller, ad, "/ads/" + ad.ID.String()
}

func fetchTitles(t *testing.T, reader *testserver.Client, query string) []string {
	t.Helper()
	page := testserver.DecodeJSON[marketplaceapi.AdPage](t, reader.Get(t, "/ads?"+query))
	return slice.Map(page.Items, func(ad marketplaceapi.Ad) string { return ad.Title })
}

func TestPriceIsStoredExactly(t *testing.T) {
	t.Parallel()
	seller, input := testserver.New(t).CreateMember(t), testserver.BuildAdInput("Monitor")
	for price, expectedPrice := range map[string]string{"0": "0.00", "49.9": "49.90", "0.07": "0.07", "999999999.99": "999999999.99"} {
		input.Price = price
		require.Equal(t, expectedPrice, seller.CreateAd(t, input).Price)
	}
}

func TestPriceThatCannotBeStoredExactlyIsRefused(t *testing.T) {
	t.Parallel()
	seller, input := testserver.New(t).CreateMember(t), testserver.BuildAdInput("Monitor")
	for _, input.Price = range []string{"", "-1", "1.999", "1,20", "1e3", "NaN", "1000000000"} {
		seller.PostJSON(t, "/ads", input).RequireError(t, http.StatusUnprocessableEntity, "invalid_price")
	}
}

func TestInvalidAdIsRefused(t *testing.T) {
	t.Parallel()
	seller := testserver.New(t).CreateMember(t)
	for expectedCode, changeInput := range map[string]func(input *marketplaceapi.AdInput){
		"body_empty":      func(input *marketplaceapi.AdInput) { input.Body = "<b></b>" },
		"invalid_field":   func(input *marketplaceapi.AdInput) { input.Currency = "EURO" },
		"too_many_images": func(input *marketplaceapi.AdInput) { input.PhotoIDs = make([]uuid.UUID, 6) },
	} {
		input := testserver.BuildAdInput("Monitor")
		changeInput(&input)
		seller.PostJSON(t, "/ads", input).RequireError(t, http.StatusUnprocessableEntity, expectedCode)
	}
}

func TestListPagesNewestFirst(t *testing.T) {
	t.Parallel()
	seller := testserver.New(t).CreateMember(t)
	for number := 1; number <= 21; number++ {
		seller.CreateAd(t, testserver.BuildAdInput(fmt.Sprint("Ad ", number)))
	}

	cursor := *testserver.DecodeJSON[marketplaceapi.AdPage](t, seller.Get(t, "/ads")).NextCursor

	require.Equal(t, []string{"Ad 1"}, fetchTitles(t, seller.Server.Guest, "after="+cursor))
}

func TestSoldAdMovesToTheSoldList(t *testing.T) {
	t.Parallel()
	seller, _, adPath := createAdWithPhoto(t)

	seller.PutJSON(t, adPath+"/status", soldInput).RequireStatus(t, http.StatusOK)

	require.Empty(t, fetchTitles(t, seller, "filter=active"))
	require.Equal(t, []string{"Monitor"}, fetchTitles(t, seller, "filter=sold"))
}

func TestOwnListHasOnlyTheViewersAds(t *testing.T) {
	t.Parallel()
	seller, _, _ := createAdWithPhoto(t)
	seller.Server.CreateMember(t).CreateAd(t, testserver.BuildAdInput("Keyboard"))

	require.Equal(t, []string{"Monitor"}, fetchTitles(t, seller, "filter=mine"))
}

func TestOnlyTheSellerChangesAnAd(t *testing.T) {
	t.Parallel()
	seller, _, adPath := createAdWithPhoto(t)
	moderator := seller.Server.CreateModerator(t)

	moderator.PutJSON(t, adPath, testserver.BuildAdInput("Mine now")).RequireError(t, http.StatusForbidden, "not_author")
	moderator.PutJSON(t, adPath+"/status", soldInput).RequireError(t, http.StatusForbidden, "not_author")
	moderator.Delete(t, adPath).RequireError(t, http.StatusForbidden, "not_author")
}

func TestEditReplacesTextAndPhotos(t *testing.T) {
	t.Parallel()
	seller, ad, adPath := createAdWithPhoto(t)

	edited := testserver.DecodeJSON[marketplaceapi.Ad](t, seller.PutJSON(t, adPath, testserver.BuildAdInput(" Monitor,  24 inch ")))

	require.Equal(t, "Monitor, 24 inch", edited.Title)
	seller.Server.Guest.Get(t, ad.Photos[0].URL).RequireStatus(t, http.StatusNotFound)
}

func TestDeletionMakesAdAndPhotosUnreadable(t *testing.T) {
	t.Parallel()
	seller, ad, adPath := createAdWithPhoto(t)

	seller.Delete(t, adPath).RequireStatus(t, http.StatusNoContent)

	seller.Get(t, adPath).RequireError(t, http.StatusNotFound, "ad_not_found")
	seller.Get(t, ad.Photos[0].URL).RequireStatus(t, http.StatusNotFound)
}

func TestEditDuringDeletionAttachesNoPhoto(t *testing.T) {
	t.Parallel()
	seller, _, adPath := createAdWithPhoto(t)
	input := testserver.BuildAdInput("Monitor")
	input.PhotoIDs = []uuid.UUID{seller.UploadImage(t).ID}
	var edit *testserver.Response

	seller.Server.InterleaveWrites(t, "SELECT FROM ads FOR UPDATE", func() { seller.Delete(t, adPath) }, func() { edit = seller.PutJSON(t, adPath, input) })

	edit.RequireError(t, http.StatusNotFound, "ad_not_found")
	require.Zero(t, testserver.QueryValue[int](t, seller.Server, "SELECT count(target_id) FROM uploads"))
}

func TestHiddenAdIsUnreadable(t *testing.T) {
	t.Parallel()
	seller, ad, adPath := createAdWithPhoto(t)
	guest := seller.Server.Guest

	seller.Server.HideContent(t, "ad", ad.ID)

	require.Empty(t, fetchTitles(t, guest, ""))
	guest.Get(t, adPath).RequireStatus(t, http.StatusNotFound)
	guest.Get(t, ad.Photos[0].URL).RequireStatus(t, http.StatusNotFound)
}

func TestBlockHidesTheSellersAds(t *testing.T) {
	t.Parallel()
	seller, _, _ := createAdWithPhoto(t)
	reader := seller.Server.CreateMember(t)
	seller.Server.InsertBlock(t, reader, seller)

	require.Empty(t, fetchTitles(t, reader, ""))
}
