package gallery

import (
	"context"

	"github.com/google/uuid"
	openapitypes "github.com/oapi-codegen/runtime/types"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/gallery/galleryapi"
	"homespawn/internal/gallery/gallerydb"
	"homespawn/internal/media"
)

var errDemoNotFound = apierror.NewNotFound("demo_not_found", "This demo is no longer available")

// GetDemo returns one demo.
func (h *Handler) GetDemo(ctx context.Context, request galleryapi.GetDemoRequestObject) (galleryapi.GetDemoResponseObject, error) {
	demo, err := loadDemo(ctx, h.pool, request.ID)
	return galleryapi.GetDemo200JSONResponse(demo), err
}

func loadDemo(ctx context.Context, db database.Executor, demoID uuid.UUID) (galleryapi.Demo, error) {
	row, err := gallerydb.New(db).GetDemo(ctx, demoID)
	return buildDemo(ctx, row), database.ReplaceNoRows(err, errDemoNotFound)
}

func buildDemo(ctx context.Context, row gallerydb.DemoFile) galleryapi.Demo {
	demo := galleryapi.Demo{
		ID:      row.ID,
		Title:   row.Title,
		Event:   row.Event,
		Map:     row.Map,
		Players: row.Players,
		Year:    row.Year,
		File:    media.BuildFile(ctx, row.FileID, row.FileName, row.ByteCount),
	}
	if row.PlayedOn != nil {
		demo.PlayedOn = &openapitypes.Date{Time: *row.PlayedOn}
	}
	return demo
}
