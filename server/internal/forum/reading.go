package forum

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/database"
	"homespawn/internal/forum/forumapi"
	"homespawn/internal/forum/forumdb"
	"homespawn/internal/viewer"
)

// SetReadPosition advances the viewer's read position in a topic.
func (h *Handler) SetReadPosition(ctx context.Context, request forumapi.SetReadPositionRequestObject) (forumapi.SetReadPositionResponseObject, error) {
	return forumapi.SetReadPosition204Response{}, advanceReadPosition(ctx, h.pool, request.ID, request.Body.PostNumber)
}

// MarkAllTopicsRead counts as opening each topic and reading it to the end.
func (h *Handler) MarkAllTopicsRead(ctx context.Context, request forumapi.MarkAllTopicsReadRequestObject) (forumapi.MarkAllTopicsReadResponseObject, error) {
	params := forumdb.MarkAllTopicsReadParams{ViewerID: viewer.GetUserID(ctx), SectionID: request.Params.SectionID}
	return forumapi.MarkAllTopicsRead204Response{}, forumdb.New(h.pool).MarkAllTopicsRead(ctx, params)
}

// FollowTopic subscribes the viewer to a topic's replies.
func (h *Handler) FollowTopic(ctx context.Context, request forumapi.FollowTopicRequestObject) (forumapi.FollowTopicResponseObject, error) {
	if _, err := loadTopic(ctx, h.pool, request.ID); err != nil {
		return nil, err
	}
	params := forumdb.FollowTopicParams{UserID: viewer.GetUserID(ctx), TopicID: request.ID}
	return forumapi.FollowTopic204Response{}, forumdb.New(h.pool).FollowTopic(ctx, params)
}

// UnfollowTopic ends the viewer's subscription to a topic.
func (h *Handler) UnfollowTopic(ctx context.Context, request forumapi.UnfollowTopicRequestObject) (forumapi.UnfollowTopicResponseObject, error) {
	params := forumdb.UnfollowTopicParams{UserID: viewer.GetUserID(ctx), TopicID: request.ID}
	return forumapi.UnfollowTopic204Response{}, forumdb.New(h.pool).UnfollowTopic(ctx, params)
}

func advanceReadPosition(ctx context.Context, db database.Executor, topicID uuid.UUID, postNumber int32) error {
	rowCount, err := forumdb.New(db).AdvanceReadPosition(ctx, forumdb.AdvanceReadPositionParams{
		ViewerID: viewer.GetUserID(ctx), TopicID: topicID, PostNumber: postNumber,
	})
	if err != nil {
		return fmt.Errorf("advance read position in topic %s to %d: %w", topicID, postNumber, err)
	}
	if rowCount == 0 {
		return errTopicNotFound
	}
	return nil
}
