package guestbook

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/friend"
	"homespawn/internal/guestbook/guestbookapi"
	"homespawn/internal/guestbook/guestbookdb"
	"homespawn/internal/markup"
	"homespawn/internal/viewer"
)

var (
	errNotEntryAuthor  = apierror.NewForbidden("not_author", "Only the author can change this entry")
	errGuestbookClosed = apierror.NewForbidden("guestbook_unavailable", "You can’t write in this guestbook")
)

// CreateGuestbookEntry signs a guestbook.
func (h *Handler) CreateGuestbookEntry(ctx context.Context, request guestbookapi.CreateGuestbookEntryRequestObject) (guestbookapi.CreateGuestbookEntryResponseObject, error) {
	if _, err := markup.ParseBody(request.Body.Body); err != nil {
		return nil, err
	}
	params := guestbookdb.CreateEntryParams{ID: database.GenerateID(), ProfileID: request.ID, AuthorID: viewer.GetUserID(ctx), Body: request.Body.Body}
	entry, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (guestbookapi.GuestbookEntry, error) {
		if err := friend.RequireNoBlock(ctx, tx, request.ID, errGuestbookClosed); err != nil {
			return guestbookapi.GuestbookEntry{}, err
		}
		if err := guestbookdb.New(tx).CreateEntry(ctx, params); err != nil {
			return guestbookapi.GuestbookEntry{}, fmt.Errorf("create guestbook entry for user %s: %w", request.ID, err)
		}
		return loadEntry(ctx, tx, params.ID)
	})
	return guestbookapi.CreateGuestbookEntry201JSONResponse(entry), err
}

// UpdateGuestbookEntry replaces the body of the viewer's own entry.
func (h *Handler) UpdateGuestbookEntry(ctx context.Context, request guestbookapi.UpdateGuestbookEntryRequestObject) (guestbookapi.UpdateGuestbookEntryResponseObject, error) {
	if _, err := markup.ParseBody(request.Body.Body); err != nil {
		return nil, err
	}
	row, err := getOwnEntryRow(ctx, h.pool, request.ID)
	if err != nil {
		return nil, err
	}
	if err := friend.RequireNoBlock(ctx, h.pool, row.ProfileID, errGuestbookClosed); err != nil {
		return nil, err
	}
	if err := guestbookdb.New(h.pool).UpdateEntry(ctx, guestbookdb.UpdateEntryParams{ID: row.ID, Body: request.Body.Body}); err != nil {
		return nil, fmt.Errorf("update guestbook entry %s: %w", row.ID, err)
	}
	entry, err := loadEntry(ctx, h.pool, row.ID)
	return guestbookapi.UpdateGuestbookEntry200JSONResponse(entry), err
}

// DeleteGuestbookEntry deletes the viewer's own entry.
func (h *Handler) DeleteGuestbookEntry(ctx context.Context, request guestbookapi.DeleteGuestbookEntryRequestObject) (guestbookapi.DeleteGuestbookEntryResponseObject, error) {
	if _, err := getOwnEntryRow(ctx, h.pool, request.ID); err != nil {
		return nil, err
	}
	return guestbookapi.DeleteGuestbookEntry204Response{}, guestbookdb.New(h.pool).DeleteEntry(ctx, request.ID)
}

// SetGuestbookEntryVisibility hides or restores an entry on the viewer's own profile.
func (h *Handler) SetGuestbookEntryVisibility(ctx context.Context, request guestbookapi.SetGuestbookEntryVisibilityRequestObject) (guestbookapi.SetGuestbookEntryVisibilityResponseObject, error) {
	_, err := guestbookdb.New(h.pool).SetEntryHiddenByOwner(ctx, guestbookdb.SetEntryHiddenByOwnerParams{
		ID: request.ID, ProfileID: viewer.GetUserID(ctx), HiddenByOwner: request.Body.IsHidden,
	})
	return guestbookapi.SetGuestbookEntryVisibility204Response{}, database.ReplaceNoRows(err, errEntryNotFound)
}

// SetEntryHidden hides or restores an entry for moderation.
func SetEntryHidden(ctx context.Context, tx pgx.Tx, entryID uuid.UUID, isHidden bool) error {
	_, err := guestbookdb.New(tx).SetEntryHidden(ctx, guestbookdb.SetEntryHiddenParams{ID: entryID, Hidden: isHidden})
	return database.ReplaceNoRows(err, errEntryNotFound)
}

func getOwnEntryRow(ctx context.Context, db database.Executor, entryID uuid.UUID) (guestbookdb.GuestbookEntry, error) {
	row, err := getEntryRow(ctx, db, entryID)
	if err == nil && row.AuthorID != viewer.GetUserID(ctx) {
		return row, errNotEntryAuthor
	}
	return row, err
}
