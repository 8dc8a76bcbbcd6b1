package forum

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/forum/forumapi"
	"homespawn/internal/forum/forumdb"
	"homespawn/internal/markup"
	"homespawn/internal/media"
	"homespawn/internal/points"
	"homespawn/internal/realtime"
	"homespawn/internal/tokenizer"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
)

const maxImageCount = 5

var (
	errTooManyImages      = apierror.NewInvalidField("imageIds", "too_many_images", fmt.Sprintf("A post can have up to %d images", maxImageCount))
	errQuotedPostNotFound = apierror.NewNotFound("quoted_post_not_found", "The post you quoted is no longer available")
)

// postContent is the validated part of a post that its author writes.
type postContent struct {
	body     string
	document markup.Document
	imageIDs []uuid.UUID
}

type newPost struct {
	topicID      uuid.UUID
	quotedPostID *uuid.UUID
	content      postContent
}

// CreatePost appends a reply to a topic. Only moderators may reply to a locked one.
func (h *Handler) CreatePost(ctx context.Context, request forumapi.CreatePostRequestObject) (forumapi.CreatePostResponseObject, error) {
	input := request.Body
	content, err := parsePostContent(input.Body, input.ImageIDs)
	if err != nil {
		return nil, err
	}
	row, err := realtime.RunPublishingTransaction(ctx, h.publisher, func(ctx context.Context, tx pgx.Tx) (postRow, error) {
		if err := requireQuotedPost(ctx, tx, input.QuotedPostID); err != nil {
			return postRow{}, err
		}
		return appendPost(ctx, tx, newPost{topicID: input.TopicID, quotedPostID: input.QuotedPostID, content: content})
	})
	if err != nil {
		return nil, err
	}
	post, err := buildPost(user.WithCachedSummaries(ctx), h.pool, row)
	return forumapi.CreatePost201JSONResponse(post), err
}

// PreviewMarkup validates and parses a body without storing it.
func (h *Handler) PreviewMarkup(_ context.Context, request forumapi.PreviewMarkupRequestObject) (forumapi.PreviewMarkupResponseObject, error) {
	document, err := markup.ParseBody(request.Body.Body)
	return forumapi.PreviewMarkup200JSONResponse{BodyNodes: document.Nodes, PlainText: document.PlainText()}, err
}

func parsePostContent(body string, imageIDs []uuid.UUID) (postContent, error) {
	if len(imageIDs) > maxImageCount {
		return postContent{}, errTooManyImages
	}
	document, err := markup.ParseBody(body)
	return postContent{body: body, document: document, imageIDs: imageIDs}, err
}

func (c postContent) listSearchTerms() []string {
	return tokenizer.ListIndexTerms(c.document.PlainText())
}

func requireQuotedPost(ctx context.Context, tx pgx.Tx, quotedPostID *uuid.UUID) error {
	if quotedPostID == nil {
		return nil
	}
	_, err := getPostRow(ctx, tx, *quotedPostID)
	if errors.Is(err, errPostNotFound) {
		return errQuotedPostNotFound
	}
	return err
}

// appendPost adds the viewer's post to a topic, with its images, its point and its notifications.
func appendPost(ctx context.Context, tx pgx.Tx, post newPost) (postRow, error) {
	row, created, err := insertPost(ctx, tx, post)
	if err != nil {
		return postRow{}, err
	}
	if err := media.AttachUploads(ctx, tx, buildPostTarget(row.ID), post.content.imageIDs); err != nil {
		return postRow{}, err
	}
	if created.IsFirstOfDay {
		if err := points.CreditDailyPost(ctx, tx, row.AuthorID); err != nil {
			return postRow{}, err
		}
	}
	return row, notifyOrEnqueue(ctx, tx, postAudience{
		ID:            row.ID,
		PostNumber:    row.PostNumber,
		AuthorID:      row.AuthorID,
		Body:          row.Body,
		QuotedPostID:  row.QuotedPostID,
		TopicTitle:    created.TopicTitle,
		TopicAuthorID: created.TopicAuthorID,
		FollowerIds:   created.FollowerIds,
	})
}

func insertPost(ctx context.Context, tx pgx.Tx, post newPost) (postRow, forumdb.CreatePostRow, error) {
	author := viewer.FromContext(ctx)
	row := postRow{
		ID:           database.GenerateID(),
		TopicID:      post.topicID,
		AuthorID:     author.UserID,
		Body:         post.content.body,
		QuotedPostID: post.quotedPostID,
		HasImages:    len(post.content.imageIDs) > 0,
	}
	created, err := forumdb.New(tx).CreatePost(ctx, forumdb.CreatePostParams{
		ID:               row.ID,
		TopicID:          row.TopicID,
		AuthorID:         row.AuthorID,
		IsModerator:      author.IsModerator,
		Body:             row.Body,
		QuotedPostID:     row.QuotedPostID,
		HasImages:        row.HasImages,
		SearchTerms:      post.content.listSearchTerms(),
		MaxFollowerCount: maxInlineFollowerCount + 1,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		_, err := loadTopic(ctx, tx, post.topicID)
		return row, created, cmp.Or(err, error(errTopicLocked))
	}
	if err != nil {
		return row, created, fmt.Errorf("create post in topic %s: %w", post.topicID, err)
	}
	row.PostNumber, row.CreatedAt = created.PostNumber, created.CreatedAt
	return row, created, nil
}
