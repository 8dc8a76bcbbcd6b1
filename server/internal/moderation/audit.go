package moderation

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/google/uuid"

	"homespawn/internal/database"
	"homespawn/internal/httpapi"
	"homespawn/internal/moderation/moderationapi"
	"homespawn/internal/moderation/moderationdb"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
)

// serveAudited stores the entry before the write and removes it when the write fails,
// so that a crash can leave an entry without its write, but never a write without its entry.
func (h *Handler) serveAudited(w http.ResponseWriter, r *http.Request, next http.Handler, fields map[string]any) {
	entryID, err := h.createAuditEntry(r, fields)
	if err != nil {
		httpapi.WriteError(w, r, fmt.Errorf("create audit entry: %w", err))
		return
	}
	recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
	next.ServeHTTP(recorder, r)
	// After a server error or a disconnect, the write may have been committed.
	if isRefused := recorder.Status() >= http.StatusBadRequest && recorder.Status() <= http.StatusTooManyRequests; !isRefused {
		return
	}
	if err := moderationdb.New(h.pool).DeleteAuditEntry(r.Context(), entryID); err != nil {
		slog.ErrorContext(r.Context(), "delete audit entry of a refused write", "entryId", entryID, "error", err)
	}
}

func (h *Handler) createAuditEntry(r *http.Request, fields map[string]any) (uuid.UUID, error) {
	details := map[string]string{}
	for name, value := range fields {
		if value != nil {
			details[name] = fmt.Sprintf("%.120s", fmt.Sprint(value))
		}
	}
	encodedDetails, err := json.Marshal(details)
	if err != nil {
		return uuid.Nil, err
	}
	params := moderationdb.CreateAuditEntryParams{
		ID:          database.GenerateID(),
		ModeratorID: viewer.GetUserID(r.Context()),
		OperationID: httpapi.GetPolicy(r).OperationID,
		Path:        r.URL.EscapedPath(),
		Details:     encodedDetails,
	}
	return params.ID, moderationdb.New(h.pool).CreateAuditEntry(r.Context(), params)
}

// ListAuditEntries returns one page of the audit log.
func (h *Handler) ListAuditEntries(ctx context.Context, request moderationapi.ListAuditEntriesRequestObject) (moderationapi.ListAuditEntriesResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	rows, err := moderationdb.New(h.pool).ListAuditEntries(ctx, moderationdb.ListAuditEntriesParams{AfterTime: cursor.Time, AfterID: cursor.ID})
	if err != nil {
		return nil, fmt.Errorf("list audit entries: %w", err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row moderationdb.AuditEntry) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.CreatedAt, ID: row.ID}
	})
	moderators, err := user.LoadSummaries(ctx, h.pool, slice.Map(rows, func(row moderationdb.AuditEntry) uuid.UUID { return row.ModeratorID }))
	if err != nil {
		return nil, err
	}
	entries := make([]moderationapi.AuditEntry, len(rows))
	for index, row := range rows {
		entries[index] = moderationapi.AuditEntry{ID: row.ID, Moderator: moderators[row.ModeratorID], OperationID: row.OperationID, Path: row.Path, CreatedAt: row.CreatedAt}
		if err := json.Unmarshal(row.Details, &entries[index].Details); err != nil {
			return nil, fmt.Errorf("decode details of audit entry %s: %w", row.ID, err)
		}
	}
	return moderationapi.ListAuditEntries200JSONResponse{Items: entries, NextCursor: nextCursor}, nil
}
