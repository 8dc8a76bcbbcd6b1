package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/clan"
	"homespawn/internal/comment"
	"homespawn/internal/database"
	"homespawn/internal/forum"
	"homespawn/internal/guestbook"
	"homespawn/internal/lobby"
	"homespawn/internal/marketplace"
	"homespawn/internal/message"
	"homespawn/internal/moderation/moderationapi"
	"homespawn/internal/moderation/moderationdb"
	"homespawn/internal/profile"
	"homespawn/internal/user"
	"homespawn/internal/visibility"
)

// hiddenSetters has the owner's function for each target type of the reportable_content view.
var hiddenSetters = map[string]func(ctx context.Context, tx pgx.Tx, targetID uuid.UUID, isHidden bool) error{
	"post":            forum.SetPostHidden,
	"topic":           forum.SetTopicHidden,
	"comment":         comment.SetCommentHidden,
	"message":         message.SetMessageHidden,
	"guestbook_entry": guestbook.SetEntryHidden,
	"user":            setProfileHidden,
	"ad":              marketplace.SetAdHidden,
	"lobby":           lobby.SetLobbyHidden,
	"lobby_post":      lobby.SetLobbyPostHidden,
	"team":            clan.SetClanHidden,
}

// setProfileHidden also removes the avatar, which restoring does not bring back.
func setProfileHidden(ctx context.Context, tx pgx.Tx, userID uuid.UUID, isHidden bool) error {
	if err := profile.SetProfileHidden(ctx, tx, userID, isHidden); err != nil || !isHidden {
		return err
	}
	return user.SetAvatar(ctx, tx, userID, nil)
}

// ModerateContent applies a decision to a target and closes its open reports.
func (h *Handler) ModerateContent(ctx context.Context, request moderationapi.ModerateContentRequestObject) (moderationapi.ModerateContentResponseObject, error) {
	decision, target := request.Body.Decision, visibility.Target{Type: request.Body.TargetType, ID: request.Body.TargetID}
	setHidden := hiddenSetters[target.Type]
	if setHidden == nil {
		return nil, errInvalidTargetType
	}
	return moderationapi.ModerateContent204Response{}, pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		if err := requireCaseOrVisibleTarget(ctx, tx, target); err != nil {
			return err
		}
		isHiding := decision == moderationapi.ModerationDecisionInputDecisionHide
		if isHiding || decision == moderationapi.ModerationDecisionInputDecisionRestore {
			if err := setHidden(ctx, tx, target.ID, isHiding); err != nil {
				return err
			}
		}
		if decision == moderationapi.ModerationDecisionInputDecisionReject {
			return closeCase(ctx, tx, target, moderationapi.ReportStatusRejected)
		}
		return closeCase(ctx, tx, target, moderationapi.ReportStatusResolved)
	})
}

// requireCaseOrVisibleTarget keeps a moderator from reading an unreported message by opening a case for it.
func requireCaseOrVisibleTarget(ctx context.Context, tx pgx.Tx, target visibility.Target) error {
	caseCount, err := moderationdb.New(tx).LockCase(ctx, moderationdb.LockCaseParams{TargetType: target.Type, TargetID: target.ID})
	if err != nil || caseCount > 0 {
		return err
	}
	return visibility.RequireTarget(ctx, tx, target)
}

func closeCase(ctx context.Context, tx pgx.Tx, target visibility.Target, reportStatus moderationapi.ReportStatus) error {
	queries := moderationdb.New(tx)
	content, err := queries.GetReportableContent(ctx, moderationdb.GetReportableContentParams{TargetType: target.Type, TargetID: target.ID})
	// Content that its author has deleted has no row.
	if database.ReplaceNoRows(err, nil) != nil {
		return fmt.Errorf("get content of %s %s: %w", target.Type, target.ID, err)
	}
	caseStatus := moderationapi.ModerationCaseFilterClosed
	if content.Hidden {
		caseStatus = moderationapi.ModerationCaseFilterHidden
	}
	if err := saveCase(ctx, tx, target, caseStatus); err != nil {
		return err
	}
	return queries.CloseReports(ctx, moderationdb.CloseReportsParams{TargetType: target.Type, TargetID: target.ID, Status: string(reportStatus)})
}
