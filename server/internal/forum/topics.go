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
	"homespawn/internal/markup"
	"homespawn/internal/slice"
	"homespawn/internal/tokenizer"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
)

var (
	errTopicNotFound = apierror.NewNotFound("topic_not_found", "This topic is no longer available")
	errTopicLocked   = apierror.NewForbidden("topic_locked", "This topic is locked")
)

// GetTopic returns one topic with the viewer's read state.
func (h *Handler) GetTopic(ctx context.Context, request forumapi.GetTopicRequestObject) (forumapi.GetTopicResponseObject, error) {
	topic, err := loadTopic(ctx, h.pool, request.ID)
	return forumapi.GetTopic200JSONResponse(topic), err
}

// CreateTopic creates a topic with its first post. The author has read it and follows it.
func (h *Handler) CreateTopic(ctx context.Context, request forumapi.CreateTopicRequestObject) (forumapi.CreateTopicResponseObject, error) {
	content, err := parsePostContent(request.Body.Body, request.Body.ImageIDs)
	if err != nil {
		return nil, err
	}
	topic, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (forumapi.Topic, error) {
		topicID := database.GenerateID()
		if err := insertTopic(ctx, tx, topicID, *request.Body, content); err != nil {
			return forumapi.Topic{}, err
		}
		return loadTopic(ctx, tx, topicID)
	})
	return forumapi.CreateTopic201JSONResponse(topic), err
}

func insertTopic(ctx context.Context, tx pgx.Tx, topicID uuid.UUID, input forumapi.TopicInput, content postContent) error {
	if err := requireSection(ctx, tx, input.SectionID); err != nil {
		return err
	}
	queries, authorID := forumdb.New(tx), viewer.GetUserID(ctx)
	err := queries.CreateTopic(ctx, forumdb.CreateTopicParams{
		ID:          topicID,
		SectionID:   input.SectionID,
		AuthorID:    authorID,
		Title:       markup.CollapseWhitespace(input.Title),
		SearchTerms: tokenizer.ListIndexTerms(input.Title),
	})
	if err != nil {
		return fmt.Errorf("create topic in section %s: %w", input.SectionID, err)
	}
	if _, err := appendPost(ctx, tx, newPost{topicID: topicID, content: content}); err != nil {
		return err
	}
	if err := advanceReadPosition(ctx, tx, topicID, 1); err != nil {
		return err
	}
	return queries.FollowTopic(ctx, forumdb.FollowTopicParams{UserID: authorID, TopicID: topicID})
}

// LoadTopics returns those of topicIDs that the viewer may read, most recently active first.
func LoadTopics(ctx context.Context, db database.Executor, topicIDs []uuid.UUID) ([]forumapi.Topic, error) {
	rows, err := forumdb.New(db).ListTopicsByID(ctx, forumdb.ListTopicsByIDParams{ViewerID: viewer.GetUserID(ctx), TopicIds: topicIDs})
	if err != nil {
		return nil, fmt.Errorf("list %d topics by ID: %w", len(topicIDs), err)
	}
	return buildTopics(ctx, db, rows)
}

func buildTopics(ctx context.Context, db database.Executor, rows []forumdb.TopicListing) ([]forumapi.Topic, error) {
	reader := viewer.FromContext(ctx)
	authors, err := user.LoadSummaries(ctx, db, slice.Map(rows, func(row forumdb.TopicListing) uuid.UUID { return row.AuthorID }))
	if err != nil {
		return nil, err
	}
	return slice.Map(rows, func(row forumdb.TopicListing) forumapi.Topic { return buildTopic(row, authors, reader) }), nil
}

func loadTopic(ctx context.Context, db database.Executor, topicID uuid.UUID) (forumapi.Topic, error) {
	topics, err := LoadTopics(ctx, db, []uuid.UUID{topicID})
	if err != nil {
		return forumapi.Topic{}, err
	}
	if len(topics) == 0 {
		return forumapi.Topic{}, errTopicNotFound
	}
	return topics[0], nil
}

func buildTopic(row forumdb.TopicListing, authors user.Summaries, reader viewer.Viewer) forumapi.Topic {
	return forumapi.Topic{
		ID:                    row.ID,
		SectionID:             row.SectionID,
		SectionTitle:          row.SectionTitle,
		Title:                 row.Title,
		Author:                authors[row.AuthorID],
		PostCount:             row.PostCount,
		ReplyCount:            row.ReplyCount,
		LastPostNumber:        row.LastPostNumber,
		LastPostAt:            row.LastPostAt,
		CreatedAt:             row.CreatedAt,
		Locked:                row.Locked,
		Pinned:                row.Pinned,
		IsNew:                 !reader.IsGuest() && row.UnreadPostNumbers == nil,
		IsFollowed:            row.IsFollowed,
		UnreadCount:           int32(len(row.UnreadPostNumbers)),
		FirstUnreadPostNumber: getFirstUnreadPostNumber(row),
	}
}

func getFirstUnreadPostNumber(row forumdb.TopicListing) int32 {
	switch {
	case row.UnreadPostNumbers == nil:
		return 1
	case len(row.UnreadPostNumbers) == 0:
		return row.LastPostNumber
	default:
		return row.UnreadPostNumbers[0]
	}
}
