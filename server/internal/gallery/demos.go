package gallery

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	openapitypes "github.com/oapi-codegen/runtime/types"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/gallery/galleryapi"
	"homespawn/internal/gallery/gallerydb"
	"homespawn/internal/markup"
	"homespawn/internal/media"
	"homespawn/internal/tokenizer"
	"homespawn/internal/viewer"
	"homespawn/internal/visibility"
)

var (
	errDemoNotFound    = apierror.NewNotFound("demo_not_found", "This demo is no longer available")
	errDateOutsideYear = apierror.NewInvalidField("playedOn", "invalid_date", "The date must be in the demo’s year")
)

// GetDemo returns one demo.
func (h *Handler) GetDemo(ctx context.Context, request galleryapi.GetDemoRequestObject) (galleryapi.GetDemoResponseObject, error) {
	demo, err := loadDemo(ctx, h.pool, request.ID)
	return galleryapi.GetDemo200JSONResponse(demo), err
}

// CreateDemo adds an uploaded demo.
func (h *Handler) CreateDemo(ctx context.Context, request galleryapi.CreateDemoRequestObject) (galleryapi.CreateDemoResponseObject, error) {
	demo, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (galleryapi.Demo, error) {
		return saveDemo(ctx, tx, database.GenerateID(), request.Body)
	})
	return galleryapi.CreateDemo201JSONResponse(demo), err
}

// UpdateDemo replaces the fields of a demo.
func (h *Handler) UpdateDemo(ctx context.Context, request galleryapi.UpdateDemoRequestObject) (galleryapi.UpdateDemoResponseObject, error) {
	demo, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (galleryapi.Demo, error) {
		if _, err := gallerydb.New(tx).LockDemo(ctx, request.ID); err != nil {
			return galleryapi.Demo{}, database.ReplaceNoRows(err, errDemoNotFound)
		}
		return saveDemo(ctx, tx, request.ID, request.Body)
	})
	return galleryapi.UpdateDemo200JSONResponse(demo), err
}

// DeleteDemo deletes a demo with its file and its tags.
func (h *Handler) DeleteDemo(ctx context.Context, request galleryapi.DeleteDemoRequestObject) (galleryapi.DeleteDemoResponseObject, error) {
	return galleryapi.DeleteDemo204Response{}, pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		if _, err := gallerydb.New(tx).DeleteDemo(ctx, request.ID); err != nil {
			return database.ReplaceNoRows(err, errDemoNotFound)
		}
		return media.DetachUploads(ctx, tx, request.ID)
	})
}

// ListDemoTerms returns the terms of demos.search_vector.
func ListDemoTerms(title, event, mapName, players string) []string {
	return tokenizer.ListIndexTerms(strings.Join([]string{title, event, mapName, players}, " "))
}

func saveDemo(ctx context.Context, tx pgx.Tx, demoID uuid.UUID, input *galleryapi.DemoInput) (galleryapi.Demo, error) {
	params := gallerydb.SaveDemoParams{
		ID:          demoID,
		Title:       markup.CollapseWhitespace(input.Title),
		Event:       markup.CollapseWhitespace(input.Event),
		MapName:     markup.CollapseWhitespace(input.Map),
		Players:     markup.CollapseWhitespace(input.Players),
		Year:        input.Year,
		FileID:      input.FileID,
		UploaderID:  viewer.GetUserID(ctx),
		SearchTerms: ListDemoTerms(input.Title, input.Event, input.Map, input.Players),
	}
	if input.PlayedOn != nil {
		if input.PlayedOn.Year() != int(input.Year) {
			return galleryapi.Demo{}, errDateOutsideYear
		}
		params.PlayedOn = &input.PlayedOn.Time
	}
	if err := media.RequireKind(ctx, tx, media.KindFile, input.FileID); err != nil {
		return galleryapi.Demo{}, err
	}
	if err := media.ReplaceUploads(ctx, tx, visibility.Target{Type: "demo", ID: demoID}, []uuid.UUID{input.FileID}); err != nil {
		return galleryapi.Demo{}, err
	}
	if err := gallerydb.New(tx).SaveDemo(ctx, params); err != nil {
		return galleryapi.Demo{}, fmt.Errorf("save demo %s: %w", demoID, err)
	}
	return loadDemo(ctx, tx, demoID)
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
