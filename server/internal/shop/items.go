package shop

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/markup"
	"homespawn/internal/media"
	"homespawn/internal/shop/shopapi"
	"homespawn/internal/shop/shopdb"
	"homespawn/internal/slice"
	"homespawn/internal/viewer"
	"homespawn/internal/visibility"
)

var (
	errItemNotFound      = apierror.NewNotFound("item_not_found", "This item is no longer in the shop")
	errItemKindChanged   = apierror.NewInvalidField("kind", "item_kind_changed", "An item’s kind can’t be changed")
	errDuplicateGoldNick = apierror.NewInvalidField("kind", "duplicate_gold_nick", "The shop already has a gold nickname")
	errItemImageMissing  = apierror.NewInvalidField("imageId", "image_missing", "A hat or cover needs a picture")
)

// ListShopItems returns the items that the viewer can buy, owns or, as a moderator, can edit.
func (h *Handler) ListShopItems(ctx context.Context, _ shopapi.ListShopItemsRequestObject) (shopapi.ListShopItemsResponseObject, error) {
	sender := viewer.FromContext(ctx)
	rows, err := shopdb.New(h.pool).ListItems(ctx, sender.UserID)
	if err != nil {
		return nil, fmt.Errorf("list shop items: %w", err)
	}
	items := []shopapi.ShopItem{}
	for _, row := range rows {
		if row.ShopItem.OnSale || row.IsOwned || sender.IsModerator {
			item := buildItem(ctx, row.ShopItem)
			item.IsOwned, item.IsEquipped = row.IsOwned, row.IsEquipped
			items = append(items, item)
		}
	}
	return shopapi.ListShopItems200JSONResponse{Items: items}, nil
}

// CreateShopItem adds an item to the shop.
func (h *Handler) CreateShopItem(ctx context.Context, request shopapi.CreateShopItemRequestObject) (shopapi.CreateShopItemResponseObject, error) {
	item, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (shopapi.ShopItem, error) {
		return saveItem(ctx, tx, database.GenerateID(), *request.Body)
	})
	return shopapi.CreateShopItem201JSONResponse(item), err
}

// UpdateShopItem replaces an item's fields. Its owners keep it when it is taken off sale.
func (h *Handler) UpdateShopItem(ctx context.Context, request shopapi.UpdateShopItemRequestObject) (shopapi.UpdateShopItemResponseObject, error) {
	return shopapi.UpdateShopItem204Response{}, pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		stored, err := shopdb.New(tx).GetItem(ctx, request.ID)
		if err != nil {
			return database.ReplaceNoRows(err, errItemNotFound)
		}
		if stored.Kind != string(request.Body.Kind) {
			return errItemKindChanged
		}
		_, err = saveItem(ctx, tx, request.ID, *request.Body)
		return err
	})
}

func saveItem(ctx context.Context, tx pgx.Tx, itemID uuid.UUID, input shopapi.ShopItemInput) (shopapi.ShopItem, error) {
	if input.ImageID == nil && input.Kind != shopapi.ShopItemKindGoldNick {
		return shopapi.ShopItem{}, errItemImageMissing
	}
	if err := media.ReplaceUploads(ctx, tx, visibility.Target{Type: "shop_item", ID: itemID}, slice.CollectNonNil(input.ImageID)); err != nil {
		return shopapi.ShopItem{}, err
	}
	row, err := shopdb.New(tx).SaveItem(ctx, shopdb.SaveItemParams{
		ID: itemID, Kind: string(input.Kind), Name: markup.CollapseWhitespace(input.Name),
		Price: input.Price, ImageID: input.ImageID, OnSale: input.IsOnSale,
	})
	if database.IsUniqueViolation(err) {
		return shopapi.ShopItem{}, errDuplicateGoldNick
	}
	return buildItem(ctx, row), err
}

func buildItem(ctx context.Context, row shopdb.ShopItem) shopapi.ShopItem {
	return shopapi.ShopItem{
		ID:       row.ID,
		Kind:     shopapi.ShopItemKind(row.Kind),
		Name:     row.Name,
		Price:    row.Price,
		ImageID:  row.ImageID,
		ImageURL: media.BuildThumbnailURL(ctx, row.ImageID),
		IsOnSale: row.OnSale,
	}
}
