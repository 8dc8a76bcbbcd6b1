package shop_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/shop/shopapi"
	"homespawn/internal/testserver"
)

func fetchItems(t *testing.T, client *testserver.Client) []shopapi.ShopItem {
	t.Helper()
	return testserver.DecodeJSON[shopapi.ShopItemList](t, client.Get(t, "/shop/items")).Items
}

func createHat(t *testing.T, moderator *testserver.Client) shopapi.ShopItem {
	t.Helper()
	input := shopapi.ShopItemInput{Kind: "hat", Name: "Beret", ImageID: new(moderator.UploadImage(t).ID), IsOnSale: true}
	return testserver.DecodeJSON[shopapi.ShopItem](t, moderator.PostJSON(t, "/shop/items", input))
}

func TestItemOffSaleIsOnlyForItsOwners(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	moderator, owner, member := server.CreateModerator(t), server.CreateMember(t), server.CreateMember(t)
	hat := createHat(t, moderator)
	buyItem(t, owner, hat.ID).RequireStatus(t, http.StatusOK)

	input := shopapi.ShopItemInput{Kind: "hat", Name: "Beret", ImageID: hat.ImageID, IsOnSale: false}
	moderator.PutJSON(t, "/shop/items/"+hat.ID.String(), input).RequireStatus(t, http.StatusNoContent)

	require.Len(t, fetchItems(t, owner), 1)
	require.Empty(t, fetchItems(t, member))
	buyItem(t, member, hat.ID).RequireError(t, http.StatusNotFound, "item_not_found")
}

func TestCreateItemRefusesInvalidInput(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	moderator := server.CreateModerator(t)
	insertItem(t, server, "gold_nick", 10)

	for expectedCode, input := range map[string]shopapi.ShopItemInput{
		"duplicate_gold_nick": {Kind: "gold_nick", Name: "Gold"},
		"image_missing":       {Kind: "hat", Name: "Beret"},
		"upload_unavailable":  {Kind: "hat", Name: "Beret", ImageID: new(uuid.New())},
		"invalid_field":       {Kind: "hat", Name: "Beret", Price: -1},
	} {
		moderator.PostJSON(t, "/shop/items", input).RequireError(t, http.StatusUnprocessableEntity, expectedCode)
	}
}
