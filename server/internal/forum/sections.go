package forum

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/forum/forumapi"
	"homespawn/internal/forum/forumdb"
	"homespawn/internal/slice"
	"homespawn/internal/viewer"
)

var errSectionNotFound = apierror.NewNotFound("section_not_found", "This section is no longer available")

// ListSections returns the sections that the viewer may read, each with its most recently active topic.
func (h *Handler) ListSections(ctx context.Context, _ forumapi.ListSectionsRequestObject) (forumapi.ListSectionsResponseObject, error) {
	rows, err := forumdb.New(h.pool).ListSections(ctx, viewer.GetUserID(ctx))
	if err != nil {
		return nil, fmt.Errorf("list sections: %w", err)
	}
	topics, err := LoadTopics(ctx, h.pool, slice.Map(rows, func(row forumdb.ListSectionsRow) uuid.UUID { return row.LatestTopicID }))
	if err != nil {
		return nil, err
	}
	latestTopics := make(map[uuid.UUID]*forumapi.Topic, len(topics))
	for _, topic := range topics {
		latestTopics[topic.SectionID] = &topic
	}
	sections := slice.Map(rows, func(row forumdb.ListSectionsRow) forumapi.Section {
		return forumapi.Section{
			ID:          row.ID,
			Title:       row.Title,
			Description: row.Description,
			Kind:        forumapi.SectionKind(row.Kind),
			Order:       row.Order,
			LatestTopic: latestTopics[row.ID],
		}
	})
	return forumapi.ListSections200JSONResponse{Items: sections}, nil
}

func requireSection(ctx context.Context, db database.Executor, sectionID uuid.UUID) error {
	isVisible, err := forumdb.New(db).IsSectionVisible(ctx, forumdb.IsSectionVisibleParams{ViewerID: viewer.GetUserID(ctx), SectionID: sectionID})
	if err != nil {
		return fmt.Errorf("check visibility of section %s: %w", sectionID, err)
	}
	if !isVisible {
		return errSectionNotFound
	}
	return nil
}
