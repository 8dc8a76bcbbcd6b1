package forum

import (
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
	"homespawn/internal/tokenizer"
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
	postNumber   int32
	quotedPostID *uuid.UUID
	content      postContent
}

// CreatePost appends a reply to a topic. Only moderators may reply to a locked one.
func (h *Handler) CreatePost(ctx context.Context, request forumapi.CreatePostRequestObject) (forumapi.CreatePostResponseObject, error) {
	input, author := request.Body, viewer.FromContext(ctx)
	content, err := parsePostContent(input.Body, input.ImageIDs)
	if err != nil {
		return nil, err
	}
	row, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (postRow, error) {
		if err := requireQuotedPost(ctx, tx, input.QuotedPostID); err != nil {
			return postRow{}, err
		}
		topic, err := forumdb.New(tx).ReserveReplyNumber(ctx, forumdb.ReserveReplyNumberParams{TopicID: input.TopicID, ViewerID: author.UserID})
		if err != nil {
			return postRow{}, database.ReplaceNoRows(err, errTopicNotFound)
		}
		if topic.Locked && !author.IsModerator {
			return postRow{}, errTopicLocked
		}
		return insertPost(ctx, tx, newPost{topicID: input.TopicID, postNumber: topic.MaxPostNumber, quotedPostID: input.QuotedPostID, content: content})
	})
	if err != nil {
		return nil, err
	}
	post, err := buildPost(ctx, h.pool, row)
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

// insertPost requires that the topic's counters already include the post.
func insertPost(ctx context.Context, tx pgx.Tx, post newPost) (postRow, error) {
	params := forumdb.CreatePostParams{
		ID:           database.GenerateID(),
		TopicID:      post.topicID,
		PostNumber:   post.postNumber,
		AuthorID:     viewer.GetUserID(ctx),
		Body:         post.content.body,
		QuotedPostID: post.quotedPostID,
		HasImages:    len(post.content.imageIDs) > 0,
		SearchTerms:  post.content.listSearchTerms(),
	}
	createdAt, err := forumdb.New(tx).CreatePost(ctx, params)
	if err != nil {
		return postRow{}, fmt.Errorf("create post %d in topic %s: %w", post.postNumber, post.topicID, err)
	}
	row := postRow{
		ID:           params.ID,
		TopicID:      params.TopicID,
		PostNumber:   params.PostNumber,
		AuthorID:     params.AuthorID,
		Body:         params.Body,
		QuotedPostID: params.QuotedPostID,
		HasImages:    params.HasImages,
		CreatedAt:    createdAt,
	}
	if err := points.CreditDailyPost(ctx, tx, row.AuthorID); err != nil {
		return postRow{}, err
	}
	if err := enqueuePostNotifications(ctx, tx, row.ID); err != nil {
		return postRow{}, err
	}
	return row, media.AttachUploads(ctx, tx, buildPostTarget(row.ID), post.content.imageIDs)
}
