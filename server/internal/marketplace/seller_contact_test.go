package marketplace_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/friend/friendapi"
	"homespawn/internal/message/messageapi"
	"homespawn/internal/testserver"
)

func requestFriendship(t *testing.T, buyer, seller *testserver.Client, adID uuid.UUID) *testserver.Response {
	t.Helper()
	return buyer.PutJSON(t, fmt.Sprintf("/users/%s/friend-request?adId=%s", seller.UserID, adID), nil)
}

func fetchFriendRequests(t *testing.T, member *testserver.Client) []friendapi.RelatedUser {
	t.Helper()
	return testserver.DecodeJSON[friendapi.RelatedUserPage](t, member.Get(t, "/friend-requests")).Items
}

func askAboutAd(t *testing.T, buyer, seller *testserver.Client, adID uuid.UUID) *testserver.Response {
	t.Helper()
	return buyer.PostJSON(t, "/messages", messageapi.MessageInput{RecipientID: seller.UserID, Body: "Still for sale?", AdID: &adID})
}

func TestFriendRequestShowsTheAd(t *testing.T) {
	t.Parallel()
	seller, ad, _ := createAdWithPhoto(t)

	requestFriendship(t, seller.Server.CreateMember(t), seller, ad.ID).RequireStatus(t, http.StatusOK)

	require.Equal(t, &ad.ID, fetchFriendRequests(t, seller)[0].AdID)
}

func TestFriendRequestWithAnotherSellersAdIsRefused(t *testing.T) {
	t.Parallel()
	seller, ad, _ := createAdWithPhoto(t)
	recipient := seller.Server.CreateMember(t)

	requestFriendship(t, seller, recipient, ad.ID).RequireError(t, http.StatusNotFound, "ad_not_found")

	require.Empty(t, fetchFriendRequests(t, recipient))
}

func TestMessageCarriesTheAd(t *testing.T) {
	t.Parallel()
	seller, ad, _ := createAdWithPhoto(t)
	sent := testserver.DecodeJSON[messageapi.Message](t, askAboutAd(t, seller.CreateFriend(t), seller, ad.ID))

	received := testserver.DecodeJSON[messageapi.Message](t, seller.Get(t, "/messages/"+sent.ID.String()))

	require.Equal(t, &ad.ID, received.AdID)
}

func TestMessageOutlivesItsAd(t *testing.T) {
	t.Parallel()
	seller, ad, adPath := createAdWithPhoto(t)
	sent := testserver.DecodeJSON[messageapi.Message](t, askAboutAd(t, seller.CreateFriend(t), seller, ad.ID))

	seller.Delete(t, adPath).RequireStatus(t, http.StatusNoContent)

	require.Nil(t, testserver.DecodeJSON[messageapi.Message](t, seller.Get(t, "/messages/"+sent.ID.String())).AdID)
}

func TestMessageWithUnknownAdIsRefused(t *testing.T) {
	t.Parallel()
	seller := testserver.New(t).CreateMember(t)

	askAboutAd(t, seller.CreateFriend(t), seller, uuid.New()).RequireError(t, http.StatusNotFound, "ad_not_found")
}
