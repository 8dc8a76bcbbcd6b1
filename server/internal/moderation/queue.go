package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/database"
	"homespawn/internal/markup"
	"homespawn/internal/media"
	"homespawn/internal/moderation/moderationapi"
	"homespawn/internal/moderation/moderationdb"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/user"
)

// ListModerationCases returns one page of the queue.
func (h *Handler) ListModerationCases(ctx context.Context, request moderationapi.ListModerationCasesRequestObject) (moderationapi.ListModerationCasesResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	rows, err := moderationdb.New(h.pool).ListCases(ctx, moderationdb.ListCasesParams{Status: string(request.Params.Filter), AfterTime: cursor.Time, AfterID: cursor.ID})
	if err != nil {
		return nil, fmt.Errorf("list %s cases: %w", request.Params.Filter, err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row moderationdb.ListCasesRow) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.UpdatedAt, ID: row.TargetID}
	})
	targetIDs := slice.Map(rows, func(row moderationdb.ListCasesRow) uuid.UUID { return row.TargetID })
	contents, err := loadContents(ctx, h.pool, targetIDs)
	if err != nil {
		return nil, err
	}
	reports, err := loadLatestReports(ctx, h.pool, targetIDs)
	cases := slice.Map(rows, func(row moderationdb.ListCasesRow) moderationapi.ModerationCase {
		return moderationapi.ModerationCase{
			TargetType:      row.TargetType,
			TargetID:        row.TargetID,
			OpenReportCount: row.OpenReportCount,
			LatestReports:   append([]moderationapi.Report{}, reports[row.TargetID]...),
			Content:         contents[row.TargetID],
		}
	})
	return moderationapi.ListModerationCases200JSONResponse{Items: cases, NextCursor: nextCursor}, err
}

func loadContents(ctx context.Context, db database.Executor, targetIDs []uuid.UUID) (map[uuid.UUID]*moderationapi.ReportedContent, error) {
	rows, err := moderationdb.New(db).ListReportableContent(ctx, targetIDs)
	if err != nil {
		return nil, fmt.Errorf("list content of %d targets: %w", len(targetIDs), err)
	}
	authors, err := user.LoadSummaries(ctx, db, slice.Map(rows, func(row moderationdb.ReportableContent) uuid.UUID { return row.AuthorID }))
	if err != nil {
		return nil, err
	}
	images, err := media.LoadImages(ctx, db, targetIDs)
	contents := map[uuid.UUID]*moderationapi.ReportedContent{}
	for _, row := range rows {
		contents[row.ID] = &moderationapi.ReportedContent{
			Title:       row.Title,
			BodyNodes:   markup.Parse(row.Body).Nodes,
			Images:      images.GetImages(row.ID),
			Hidden:      row.Hidden,
			ContextType: row.ContextType,
			ContextID:   row.ContextID,
		}
		if author, hasAuthor := authors[row.AuthorID]; hasAuthor {
			contents[row.ID].Author = &author
		}
	}
	return contents, err
}

func loadLatestReports(ctx context.Context, db database.Executor, targetIDs []uuid.UUID) (map[uuid.UUID][]moderationapi.Report, error) {
	rows, err := moderationdb.New(db).ListLatestReports(ctx, targetIDs)
	if err != nil {
		return nil, fmt.Errorf("list reports of %d targets: %w", len(targetIDs), err)
	}
	reporters, err := user.LoadSummaries(ctx, db, slice.Map(rows, func(row moderationdb.Report) uuid.UUID { return row.ReporterID }))
	reports := map[uuid.UUID][]moderationapi.Report{}
	for _, row := range rows {
		reports[row.TargetID] = append(reports[row.TargetID], buildReport(row, reporters[row.ReporterID]))
	}
	return reports, err
}
