package forum

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/database"
	"homespawn/internal/forum/forumapi"
	"homespawn/internal/forum/forumdb"
	"homespawn/internal/markup"
	"homespawn/internal/tokenizer"
)

// UpdateTopic renames, moves, pins or locks a topic.
func (h *Handler) UpdateTopic(ctx context.Context, request forumapi.UpdateTopicRequestObject) (forumapi.UpdateTopicResponseObject, error) {
	input := request.Body
	topic, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (forumapi.Topic, error) {
		if err := requireMovableTopic(ctx, tx, request.ID, input.SectionID); err != nil {
			return forumapi.Topic{}, err
		}
		err := forumdb.New(tx).UpdateTopic(ctx, forumdb.UpdateTopicParams{
			ID:          request.ID,
			SectionID:   input.SectionID,
			Title:       markup.CollapseWhitespace(input.Title),
			SearchTerms: tokenizer.ListIndexTerms(input.Title),
			Pinned:      input.Pinned,
			Locked:      input.Locked,
		})
		if err != nil {
			return forumapi.Topic{}, fmt.Errorf("update topic %s: %w", request.ID, err)
		}
		return loadTopic(ctx, tx, request.ID)
	})
	return forumapi.UpdateTopic200JSONResponse(topic), err
}

// requireMovableTopic refuses a move that would change who can read the topic.
func requireMovableTopic(ctx context.Context, tx pgx.Tx, topicID, newSectionID uuid.UUID) error {
	topic, err := loadTopic(ctx, tx, topicID)
	if err != nil || topic.SectionID == newSectionID {
		return err
	}
	if err := requirePublicSection(ctx, tx, topic.SectionID); err != nil {
		return err
	}
	return requirePublicSection(ctx, tx, newSectionID)
}

// SetTopicHidden hides or restores a topic with all its posts. It does not authorize the viewer.
func SetTopicHidden(ctx context.Context, tx pgx.Tx, topicID uuid.UUID, isHidden bool) error {
	return forumdb.New(tx).SetTopicHidden(ctx, forumdb.SetTopicHiddenParams{ID: topicID, Hidden: isHidden})
}

// SetPostHidden hides or restores a post and recomputes its topic's counters. It does not authorize the viewer.
func SetPostHidden(ctx context.Context, tx pgx.Tx, postID uuid.UUID, isHidden bool) error {
	queries := forumdb.New(tx)
	topicID, err := queries.LockTopicOfPost(ctx, postID)
	if err != nil {
		return database.ReplaceNoRows(err, errPostNotFound)
	}
	if err := queries.SetPostHidden(ctx, forumdb.SetPostHiddenParams{ID: postID, Hidden: isHidden}); err != nil {
		return fmt.Errorf("set hidden of post %s: %w", postID, err)
	}
	return queries.UpdateTopicCounters(ctx, topicID)
}
