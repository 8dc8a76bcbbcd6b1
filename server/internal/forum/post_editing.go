package forum

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/forum/forumapi"
	"homespawn/internal/forum/forumdb"
	"homespawn/internal/media"
	"homespawn/internal/viewer"
)

var errNotPostAuthor = apierror.NewForbidden("not_author", "Only the author can change this post")

// UpdatePost replaces the body and images of the viewer's own post, unless its topic is locked.
func (h *Handler) UpdatePost(ctx context.Context, request forumapi.UpdatePostRequestObject) (forumapi.UpdatePostResponseObject, error) {
	content, err := parsePostContent(request.Body.Body, request.Body.ImageIDs)
	if err != nil {
		return nil, err
	}
	post, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (forumapi.Post, error) {
		if err := replacePostContent(ctx, tx, request.ID, content); err != nil {
			return forumapi.Post{}, err
		}
		return loadPost(ctx, tx, request.ID)
	})
	return forumapi.UpdatePost200JSONResponse(post), err
}

// DeletePost erases the content of the viewer's own post. The row stays, so that its number is not reused.
func (h *Handler) DeletePost(ctx context.Context, request forumapi.DeletePostRequestObject) (forumapi.DeletePostResponseObject, error) {
	return forumapi.DeletePost204Response{}, pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		topicID, _, err := lockTopicOfOwnPost(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		if err := forumdb.New(tx).ErasePost(ctx, request.ID); err != nil {
			return fmt.Errorf("erase post %s: %w", request.ID, err)
		}
		if err := media.ReplaceUploads(ctx, tx, buildPostTarget(request.ID), nil); err != nil {
			return err
		}
		return forumdb.New(tx).UpdateTopicCounters(ctx, topicID)
	})
}

func replacePostContent(ctx context.Context, tx pgx.Tx, postID uuid.UUID, content postContent) error {
	_, isTopicLocked, err := lockTopicOfOwnPost(ctx, tx, postID)
	if err != nil {
		return err
	}
	if isTopicLocked && !viewer.FromContext(ctx).IsModerator {
		return errTopicLocked
	}
	err = forumdb.New(tx).UpdatePost(ctx, forumdb.UpdatePostParams{
		ID: postID, Body: content.body, HasImages: len(content.imageIDs) > 0, SearchTerms: content.listSearchTerms(),
	})
	if err != nil {
		return fmt.Errorf("update post %s: %w", postID, err)
	}
	return media.ReplaceUploads(ctx, tx, buildPostTarget(postID), content.imageIDs)
}

// lockTopicOfOwnPost takes the topic's row lock, so that no reply commits while its counters are recomputed.
func lockTopicOfOwnPost(ctx context.Context, tx pgx.Tx, postID uuid.UUID) (topicID uuid.UUID, isTopicLocked bool, err error) {
	row, err := getPostRow(ctx, tx, postID)
	if err != nil {
		return uuid.Nil, false, err
	}
	if row.AuthorID != viewer.GetUserID(ctx) {
		return uuid.Nil, false, errNotPostAuthor
	}
	isTopicLocked, err = forumdb.New(tx).LockTopic(ctx, row.TopicID)
	return row.TopicID, isTopicLocked, err
}
