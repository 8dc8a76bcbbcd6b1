package search

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"homespawn/internal/database"
	"homespawn/internal/marketplace/marketplaceapi"
	"homespawn/internal/markup"
	"homespawn/internal/media"
	"homespawn/internal/pagination"
	"homespawn/internal/search/searchapi"
	"homespawn/internal/search/searchdb"
	"homespawn/internal/slice"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
)

func findUsers(ctx context.Context, db database.Executor, criteria criteria) ([]match, *string, error) {
	afterSortKey, err := pagination.DecodeCursor[*string](criteria.After, nil)
	if err != nil {
		return nil, nil, err
	}
	rows, err := searchdb.New(db).SearchUsers(ctx, searchdb.SearchUsersParams{
		ViewerID: viewer.GetUserID(ctx), SearchQuery: criteria.searchQuery, UsernameKey: user.NormalizeUsername(criteria.Q), AfterSortKey: afterSortKey,
	})
	rows, nextCursor := pagination.TrimPage(rows, func(row searchdb.SearchUsersRow) string { return row.SortKey })
	return slice.Map(rows, func(row searchdb.SearchUsersRow) match {
		return match{userID: row.ID, result: searchapi.SearchResult{ID: row.ID, Title: row.Username, CreatedAt: row.JoinedAt}}
	}), nextCursor, err
}

func findNews(ctx context.Context, db database.Executor, criteria criteria) ([]match, *string, error) {
	cursor, err := pagination.DecodeCursor(criteria.After, pagination.NewestFirst)
	if err != nil {
		return nil, nil, err
	}
	rows, err := searchdb.New(db).SearchNews(ctx, searchdb.SearchNewsParams{
		ViewerID: viewer.GetUserID(ctx), SearchQuery: criteria.searchQuery, AfterTime: cursor.Time, AfterID: cursor.ID,
		AuthorID: criteria.AuthorID, Year: criteria.Year,
	})
	rows, nextCursor := pagination.TrimPage(rows, func(row searchdb.SearchNewsRow) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.ListedAt, ID: row.ID}
	})
	return slice.Map(rows, func(row searchdb.SearchNewsRow) match {
		plainText := strings.TrimSpace(row.Summary + " " + markup.Parse(row.Body).PlainText())
		return match{userID: row.AuthorID, plainText: plainText, result: searchapi.SearchResult{
			ID: row.ID, Title: row.Title, CreatedAt: row.ListedAt, Category: &row.Category, ThumbnailURL: media.BuildThumbnailURL(ctx, row.CoverID),
		}}
	}), nextCursor, err
}

func findAds(ctx context.Context, db database.Executor, criteria criteria) ([]match, *string, error) {
	minID, beforeID, err := criteria.decodeIDRange()
	if err != nil {
		return nil, nil, err
	}
	rows, err := searchdb.New(db).SearchAds(ctx, searchdb.SearchAdsParams{
		ViewerID: viewer.GetUserID(ctx), SearchQuery: criteria.searchQuery, MinID: minID, BeforeID: beforeID, AuthorID: criteria.AuthorID,
	})
	if err != nil {
		return nil, nil, err
	}
	getAdID := func(row searchdb.SearchAdsRow) uuid.UUID { return row.ID }
	rows, nextCursor := pagination.TrimPage(rows, getAdID)
	photos, err := media.LoadImages(ctx, db, slice.Map(rows, getAdID))
	return slice.Map(rows, func(row searchdb.SearchAdsRow) match {
		result := searchapi.SearchResult{
			ID: row.ID, Title: row.Title, CreatedAt: row.CreatedAt, Price: &row.Price, Currency: &row.Currency,
			IsSold: new(row.Status == string(marketplaceapi.AdStatusSold)),
		}
		if adPhotos := photos[row.ID]; len(adPhotos) > 0 {
			result.ThumbnailURL = &adPhotos[0].ThumbnailURL
		}
		return match{userID: row.SellerID, plainText: markup.Parse(row.Body).PlainText(), result: result}
	}), nextCursor, err
}
