package moderation

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/commonapi"
	"homespawn/internal/database"
	"homespawn/internal/moderation/moderationapi"
	"homespawn/internal/moderation/moderationdb"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
	"homespawn/internal/visibility"
)

var (
	errAlreadyReported   = apierror.NewRuleViolation("already_reported", "Already reported")
	errInvalidTargetType = apierror.NewInvalidField("targetType", "invalid_field", "This kind of content can’t be reported")
)

// CreateReport records a report and opens its target's case.
func (h *Handler) CreateReport(ctx context.Context, request moderationapi.CreateReportRequestObject) (moderationapi.CreateReportResponseObject, error) {
	if hiddenSetters[request.Body.TargetType] == nil {
		return nil, errInvalidTargetType
	}
	row, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (moderationdb.Report, error) {
		return insertReport(ctx, tx, *request.Body)
	})
	if err != nil {
		return nil, err
	}
	reporter, err := user.LoadSummary(ctx, h.pool, row.ReporterID)
	return moderationapi.CreateReport201JSONResponse(buildReport(row, reporter)), err
}

func insertReport(ctx context.Context, tx pgx.Tx, input moderationapi.ReportInput) (row moderationdb.Report, err error) {
	target := visibility.Target{Type: input.TargetType, ID: input.TargetID}
	if err := visibility.RequireTarget(ctx, tx, target); err != nil {
		return row, err
	}
	if err := saveCase(ctx, tx, target, moderationapi.ModerationCaseFilterOpen); err != nil {
		return row, err
	}
	row, err = moderationdb.New(tx).CreateReport(ctx, moderationdb.CreateReportParams{
		ID: database.GenerateID(), ReporterID: viewer.GetUserID(ctx), TargetType: target.Type, TargetID: target.ID, Reason: strings.TrimSpace(input.Reason),
	})
	if database.IsUniqueViolation(err) {
		return row, errAlreadyReported
	}
	return row, err
}

func saveCase(ctx context.Context, tx pgx.Tx, target visibility.Target, status moderationapi.ModerationCaseFilter) error {
	err := moderationdb.New(tx).SaveCase(ctx, moderationdb.SaveCaseParams{TargetType: target.Type, TargetID: target.ID, Status: string(status)})
	if err != nil {
		return fmt.Errorf("save case of %s %s: %w", target.Type, target.ID, err)
	}
	return nil
}

func buildReport(row moderationdb.Report, reporter commonapi.UserSummary) moderationapi.Report {
	return moderationapi.Report{
		ID:         row.ID,
		Reporter:   reporter,
		TargetType: row.TargetType,
		TargetID:   row.TargetID,
		Reason:     row.Reason,
		Status:     moderationapi.ReportStatus(row.Status),
		CreatedAt:  row.CreatedAt,
	}
}
