package forum

import (
	"context"
	"fmt"
	"slices"
	"strconv"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/forum/forumapi"
	"homespawn/internal/forum/forumdb"
	"homespawn/internal/markup"
	"homespawn/internal/media"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
	"homespawn/internal/visibility"
)

var (
	errPostNotFound   = apierror.NewNotFound("post_not_found", "This post is no longer available")
	errBothDirections = apierror.NewInvalidField("before", "invalid_field", "Use either after or before, not both")
)

// postRow is the row of every statement that reads posts.
type postRow = forumdb.ListPostsAfterRow

// ListPosts returns the page of a thread after or before a post number, in ascending order.
func (h *Handler) ListPosts(ctx context.Context, request forumapi.ListPostsRequestObject) (forumapi.ListPostsResponseObject, error) {
	if request.Params.After != nil && request.Params.Before != nil {
		return nil, errBothDirections
	}
	rows, err := listPostRows(ctx, h.pool, request.ID, request.Params)
	if err != nil {
		return nil, fmt.Errorf("list posts of topic %s: %w", request.ID, err)
	}
	if len(rows) == 0 {
		if _, err := loadTopic(ctx, h.pool, request.ID); err != nil {
			return nil, err
		}
	}
	var nextCursor *string
	if len(rows) > pagination.PageSize {
		rows = rows[:pagination.PageSize]
		nextCursor = new(strconv.Itoa(int(rows[len(rows)-1].PostNumber)))
	}
	if request.Params.Before != nil {
		slices.Reverse(rows)
	}
	posts, err := buildPosts(ctx, h.pool, rows)
	return forumapi.ListPosts200JSONResponse{Items: posts, NextCursor: nextCursor}, err
}

// GetPost returns one post.
func (h *Handler) GetPost(ctx context.Context, request forumapi.GetPostRequestObject) (forumapi.GetPostResponseObject, error) {
	post, err := loadPost(ctx, h.pool, request.ID)
	return forumapi.GetPost200JSONResponse(post), err
}

// listPostRows returns rows in the order of their distance from the requested post number.
func listPostRows(ctx context.Context, db database.Executor, topicID uuid.UUID, params forumapi.ListPostsParams) ([]postRow, error) {
	queries, viewerID := forumdb.New(db), viewer.GetUserID(ctx)
	if params.Before != nil {
		rows, err := queries.ListPostsBefore(ctx, forumdb.ListPostsBeforeParams{ViewerID: viewerID, TopicID: topicID, PostNumber: *params.Before})
		return slice.Map(rows, func(row forumdb.ListPostsBeforeRow) postRow { return postRow(row) }), err
	}
	var afterPostNumber int32
	if params.After != nil {
		afterPostNumber = *params.After
	}
	return queries.ListPostsAfter(ctx, forumdb.ListPostsAfterParams{ViewerID: viewerID, TopicID: topicID, PostNumber: afterPostNumber})
}

func getPostRow(ctx context.Context, db database.Executor, postID uuid.UUID) (postRow, error) {
	row, err := forumdb.New(db).GetPost(ctx, forumdb.GetPostParams{ViewerID: viewer.GetUserID(ctx), PostID: postID})
	return postRow(row), database.ReplaceNoRows(err, errPostNotFound)
}

func loadPost(ctx context.Context, db database.Executor, postID uuid.UUID) (forumapi.Post, error) {
	row, err := getPostRow(ctx, db, postID)
	if err != nil {
		return forumapi.Post{}, err
	}
	return buildPost(ctx, db, row)
}

func buildPost(ctx context.Context, db database.Executor, row postRow) (forumapi.Post, error) {
	posts, err := buildPosts(ctx, db, []postRow{row})
	if err != nil {
		return forumapi.Post{}, err
	}
	return posts[0], nil
}

// buildPosts loads the authors and images of rows, in one query each.
func buildPosts(ctx context.Context, db database.Executor, rows []postRow) ([]forumapi.Post, error) {
	authors, err := user.LoadSummaries(ctx, db, slice.Map(rows, func(row postRow) uuid.UUID { return row.AuthorID }))
	if err != nil {
		return nil, err
	}
	var postIDsWithImages []uuid.UUID
	for _, row := range rows {
		if row.HasImages {
			postIDsWithImages = append(postIDsWithImages, row.ID)
		}
	}
	images, err := media.LoadImages(ctx, db, postIDsWithImages)
	if err != nil {
		return nil, err
	}
	return slice.Map(rows, func(row postRow) forumapi.Post {
		document := markup.Parse(row.Body)
		var ownReaction *string
		if row.OwnReaction != "" {
			ownReaction = new(row.OwnReaction)
		}
		return forumapi.Post{
			ID:           row.ID,
			TopicID:      row.TopicID,
			PostNumber:   row.PostNumber,
			Author:       authors[row.AuthorID],
			Body:         row.Body,
			BodyNodes:    document.Nodes,
			PlainText:    document.PlainText(),
			Images:       images.GetImages(row.ID),
			Reactions:    buildReactionCounts(row.ReactionKinds),
			OwnReaction:  ownReaction,
			QuotedPostID: row.QuotedPostID,
			CreatedAt:    row.CreatedAt,
			EditedAt:     row.EditedAt,
			IsDeleted:    row.DeletedAt != nil,
		}
	}), nil
}

func buildPostTarget(postID uuid.UUID) visibility.Target {
	return visibility.Target{Type: "post", ID: postID}
}
