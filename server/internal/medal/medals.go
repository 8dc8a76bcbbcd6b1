package medal

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/markup"
	"homespawn/internal/medal/medalapi"
	"homespawn/internal/medal/medaldb"
	"homespawn/internal/media"
	"homespawn/internal/slice"
	"homespawn/internal/visibility"
)

var errMedalAwarded = apierror.NewRuleViolation("medal_awarded", "Members hold this medal, so it can’t be deleted")

// ListMedals returns every medal.
func (h *Handler) ListMedals(ctx context.Context, _ medalapi.ListMedalsRequestObject) (medalapi.ListMedalsResponseObject, error) {
	rows, err := medaldb.New(h.pool).ListMedals(ctx)
	if err != nil {
		return nil, fmt.Errorf("list medals: %w", err)
	}
	return medalapi.ListMedals200JSONResponse{Items: slice.Map(rows, func(row medaldb.Medal) medalapi.Medal { return buildMedal(ctx, row) })}, nil
}

// CreateMedal adds a medal that can then be awarded.
func (h *Handler) CreateMedal(ctx context.Context, request medalapi.CreateMedalRequestObject) (medalapi.CreateMedalResponseObject, error) {
	created, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (medalapi.Medal, error) {
		return SaveMedal(ctx, tx, database.GenerateID(), *request.Body)
	})
	return medalapi.CreateMedal201JSONResponse(created), err
}

// UpdateMedal replaces a medal's fields for everyone who holds it.
func (h *Handler) UpdateMedal(ctx context.Context, request medalapi.UpdateMedalRequestObject) (medalapi.UpdateMedalResponseObject, error) {
	updated, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (medalapi.Medal, error) {
		if err := visibility.RequireTarget(ctx, tx, buildTarget(request.ID)); err != nil {
			return medalapi.Medal{}, err
		}
		return SaveMedal(ctx, tx, request.ID, *request.Body)
	})
	return medalapi.UpdateMedal200JSONResponse(updated), err
}

// DeleteMedal deletes a medal that no user holds.
func (h *Handler) DeleteMedal(ctx context.Context, request medalapi.DeleteMedalRequestObject) (medalapi.DeleteMedalResponseObject, error) {
	return medalapi.DeleteMedal204Response{}, pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		switch err := medaldb.New(tx).DeleteMedal(ctx, request.ID); {
		case database.HasErrorCode(err, pgerrcode.ForeignKeyViolation):
			return errMedalAwarded
		case err != nil:
			return fmt.Errorf("delete medal %s: %w", request.ID, err)
		default:
			return media.DetachUploads(ctx, tx, request.ID)
		}
	})
}

// SaveMedal creates or replaces the medal medalID.
func SaveMedal(ctx context.Context, tx pgx.Tx, medalID uuid.UUID, input medalapi.MedalInput) (medalapi.Medal, error) {
	if err := media.ReplaceUploads(ctx, tx, buildTarget(medalID), slice.CollectNonNil(input.IconID)); err != nil {
		return medalapi.Medal{}, err
	}
	row, err := medaldb.New(tx).SaveMedal(ctx, medaldb.SaveMedalParams{
		ID: medalID, Name: markup.CollapseWhitespace(input.Name), Description: markup.CollapseWhitespace(input.Description), IconID: input.IconID,
	})
	return buildMedal(ctx, row), err
}

func buildTarget(medalID uuid.UUID) visibility.Target {
	return visibility.Target{Type: "medal", ID: medalID}
}

func buildMedal(ctx context.Context, row medaldb.Medal) medalapi.Medal {
	return medalapi.Medal{ID: row.ID, Name: row.Name, Description: row.Description, IconID: row.IconID, IconURL: media.BuildThumbnailURL(ctx, row.IconID)}
}
