package profile

import (
	"context"
	"fmt"

	"homespawn/internal/markup"
	"homespawn/internal/pagination"
	"homespawn/internal/profile/profileapi"
	"homespawn/internal/profile/profiledb"
	"homespawn/internal/slice"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
	"homespawn/internal/visibility"
)

const maxExcerptLength = 240

// ListUserPosts returns one page of the posts of a user that the viewer may read.
func (h *Handler) ListUserPosts(ctx context.Context, request profileapi.ListUserPostsRequestObject) (profileapi.ListUserPostsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	if err := visibility.RequireTarget(ctx, h.pool, user.BuildTarget(request.ID)); err != nil {
		return nil, err
	}
	rows, err := profiledb.New(h.pool).ListUserPosts(ctx, profiledb.ListUserPostsParams{
		ViewerID: viewer.GetUserID(ctx), UserID: request.ID, AfterTime: cursor.Time, AfterID: cursor.ID,
	})
	if err != nil {
		return nil, fmt.Errorf("list posts of user %s: %w", request.ID, err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row profiledb.ListUserPostsRow) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.CreatedAt, ID: row.ID}
	})
	return profileapi.ListUserPosts200JSONResponse{Items: slice.Map(rows, buildUserPost), NextCursor: nextCursor}, nil
}

func buildUserPost(row profiledb.ListUserPostsRow) profileapi.UserPost {
	excerpt := markup.Parse(row.Body).PlainText()
	if characters := []rune(excerpt); len(characters) > maxExcerptLength {
		excerpt = string(characters[:maxExcerptLength]) + "…"
	}
	return profileapi.UserPost{
		ID: row.ID, TopicID: row.TopicID, TopicTitle: row.TopicTitle, PostNumber: row.PostNumber, Excerpt: excerpt, CreatedAt: row.CreatedAt,
	}
}
