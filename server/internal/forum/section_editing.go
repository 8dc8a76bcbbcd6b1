package forum

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/forum/forumapi"
	"homespawn/internal/forum/forumdb"
	"homespawn/internal/markup"
)

var (
	errTeamSection     = apierror.NewRuleViolation("team_section", "A team forum stays private to its team, so this can’t be done")
	errSectionNotEmpty = apierror.NewRuleViolation("section_not_empty", "Only a section without topics can be deleted, hidden and deleted ones included")
)

// CreateSection adds a public section.
func (h *Handler) CreateSection(ctx context.Context, request forumapi.CreateSectionRequestObject) (forumapi.CreateSectionResponseObject, error) {
	if request.Body.Kind == forumapi.SectionKindTeam {
		return nil, errTeamSection
	}
	section, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (forumapi.Section, error) {
		section := buildSection(database.GenerateID(), *request.Body)
		return section, forumdb.New(tx).CreateSection(ctx, forumdb.CreateSectionParams{
			ID: section.ID, Title: section.Title, Description: section.Description, Kind: string(section.Kind), DisplayOrder: section.Order,
		})
	})
	return forumapi.CreateSection201JSONResponse(section), err
}

// UpdateSection changes a section, but never whether it is private.
func (h *Handler) UpdateSection(ctx context.Context, request forumapi.UpdateSectionRequestObject) (forumapi.UpdateSectionResponseObject, error) {
	queries, section := forumdb.New(h.pool), buildSection(request.ID, *request.Body)
	kind, err := queries.LockSectionKind(ctx, section.ID)
	if err != nil {
		return nil, database.ReplaceNoRows(err, errSectionNotFound)
	}
	if wasPrivate := forumapi.SectionKind(kind) == forumapi.SectionKindTeam; wasPrivate != (section.Kind == forumapi.SectionKindTeam) {
		return nil, errTeamSection
	}
	return forumapi.UpdateSection204Response{}, queries.UpdateSection(ctx, forumdb.UpdateSectionParams{
		ID: section.ID, Title: section.Title, Description: section.Description, Kind: string(section.Kind), DisplayOrder: section.Order,
	})
}

// DeleteSection removes an empty public section.
func (h *Handler) DeleteSection(ctx context.Context, request forumapi.DeleteSectionRequestObject) (forumapi.DeleteSectionResponseObject, error) {
	if err := requirePublicSection(ctx, h.pool, request.ID); err != nil {
		return nil, err
	}
	err := forumdb.New(h.pool).DeleteSection(ctx, request.ID)
	if database.HasErrorCode(err, pgerrcode.ForeignKeyViolation) {
		return nil, errSectionNotEmpty
	}
	return forumapi.DeleteSection204Response{}, err
}

func requirePublicSection(ctx context.Context, db database.Executor, sectionID uuid.UUID) error {
	kind, err := forumdb.New(db).LockSectionKind(ctx, sectionID)
	if forumapi.SectionKind(kind) == forumapi.SectionKindTeam {
		return errTeamSection
	}
	return database.ReplaceNoRows(err, errSectionNotFound)
}

func buildSection(sectionID uuid.UUID, input forumapi.SectionInput) forumapi.Section {
	return forumapi.Section{
		ID:          sectionID,
		Title:       markup.CollapseWhitespace(input.Title),
		Description: markup.CollapseWhitespace(input.Description),
		Kind:        input.Kind,
		Order:       input.Order,
	}
}
