package guestbook

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/commonapi"
	"homespawn/internal/database"
	"homespawn/internal/guestbook/guestbookapi"
	"homespawn/internal/guestbook/guestbookdb"
	"homespawn/internal/markup"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
	"homespawn/internal/visibility"
)

var errEntryNotFound = apierror.NewNotFound("guestbook_entry_not_found", "This guestbook entry is no longer here")

// ListGuestbookEntries returns one page of a profile's guestbook.
func (h *Handler) ListGuestbookEntries(ctx context.Context, request guestbookapi.ListGuestbookEntriesRequestObject) (guestbookapi.ListGuestbookEntriesResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	if err := visibility.RequireTarget(ctx, h.pool, user.BuildTarget(request.ID)); err != nil {
		return nil, err
	}
	rows, err := guestbookdb.New(h.pool).ListEntries(ctx, guestbookdb.ListEntriesParams{
		ViewerID: viewer.GetUserID(ctx), ProfileID: request.ID, AfterTime: cursor.Time, AfterID: cursor.ID,
	})
	if err != nil {
		return nil, fmt.Errorf("list guestbook of user %s: %w", request.ID, err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row guestbookdb.GuestbookEntry) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.CreatedAt, ID: row.ID}
	})
	authors, err := user.LoadSummaries(ctx, h.pool, slice.Map(rows, func(row guestbookdb.GuestbookEntry) uuid.UUID { return row.AuthorID }))
	entries := slice.Map(rows, func(row guestbookdb.GuestbookEntry) guestbookapi.GuestbookEntry {
		return buildEntry(row, authors[row.AuthorID])
	})
	return guestbookapi.ListGuestbookEntries200JSONResponse{Items: entries, NextCursor: nextCursor}, err
}

// GetGuestbookEntry returns one entry.
func (h *Handler) GetGuestbookEntry(ctx context.Context, request guestbookapi.GetGuestbookEntryRequestObject) (guestbookapi.GetGuestbookEntryResponseObject, error) {
	entry, err := loadEntry(ctx, h.pool, request.ID)
	return guestbookapi.GetGuestbookEntry200JSONResponse(entry), err
}

func getEntryRow(ctx context.Context, db database.Executor, entryID uuid.UUID) (guestbookdb.GuestbookEntry, error) {
	row, err := guestbookdb.New(db).GetEntry(ctx, guestbookdb.GetEntryParams{ViewerID: viewer.GetUserID(ctx), ID: entryID})
	return row, database.ReplaceNoRows(err, errEntryNotFound)
}

func loadEntry(ctx context.Context, db database.Executor, entryID uuid.UUID) (guestbookapi.GuestbookEntry, error) {
	row, err := getEntryRow(ctx, db, entryID)
	if err != nil {
		return guestbookapi.GuestbookEntry{}, err
	}
	author, err := user.LoadSummary(ctx, db, row.AuthorID)
	return buildEntry(row, author), err
}

func buildEntry(row guestbookdb.GuestbookEntry, author commonapi.UserSummary) guestbookapi.GuestbookEntry {
	return guestbookapi.GuestbookEntry{
		ID:        row.ID,
		ProfileID: row.ProfileID,
		Author:    author,
		Body:      row.Body,
		BodyNodes: markup.Parse(row.Body).Nodes,
		CreatedAt: row.CreatedAt,
		EditedAt:  row.EditedAt,
	}
}
