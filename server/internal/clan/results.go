package clan

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/clan/clanapi"
	"homespawn/internal/clan/clandb"
	"homespawn/internal/esport"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/media"
	"homespawn/internal/slice"
)

// answerTimeout is the time after which an unanswered report goes to the moderators.
const answerTimeout = 48 * time.Hour

var (
	errScreenshotRequired = apierror.NewInvalidField("screenshotId", "screenshot_required", "Add a screenshot of the final scoreboard")
	errResultNotFinal     = apierror.NewInvalidField("status", "result_not_final", "A clan match is either finished or cancelled")
)

// ReportClanResult stores a result for the opposing captain's answer. Its side can correct it until that answer.
func (h *Handler) ReportClanResult(ctx context.Context, request clanapi.ReportClanResultRequestObject) (clanapi.ReportClanResultResponseObject, error) {
	challenge, err := h.changeChallengeAsCaptain(ctx, request.ID, func(tx pgx.Tx, challenge clanapi.ClanChallenge) error {
		isCorrection := isAwaitingAnswer(challenge) && challenge.Report.Side == *challenge.CaptainSide
		if challenge.Status != clanapi.ClanChallengeStatusAccepted && !isCorrection {
			return errChallengeChanged
		}
		return storeReport(ctx, tx, challenge, *request.Body)
	})
	return clanapi.ReportClanResult200JSONResponse(challenge), err
}

// ConfirmClanResult records the reported result as the result of the match.
func (h *Handler) ConfirmClanResult(ctx context.Context, request clanapi.ConfirmClanResultRequestObject) (clanapi.ConfirmClanResultResponseObject, error) {
	challenge, err := h.changeChallengeAsCaptain(ctx, request.ID, func(tx pgx.Tx, challenge clanapi.ClanChallenge) error {
		if err := requireAnswerableReport(challenge, request.Params.Revision); err != nil {
			return err
		}
		_, err := esport.RecordResult(ctx, tx, challenge.Match.ID, challenge.Report.Result)
		return err
	})
	return clanapi.ConfirmClanResult200JSONResponse(challenge), err
}

// DisputeClanResult sends the reported result to the moderators.
func (h *Handler) DisputeClanResult(ctx context.Context, request clanapi.DisputeClanResultRequestObject) (clanapi.DisputeClanResultResponseObject, error) {
	challenge, err := h.changeChallengeAsCaptain(ctx, request.ID, func(tx pgx.Tx, challenge clanapi.ClanChallenge) error {
		if err := requireAnswerableReport(challenge, request.Params.Revision); err != nil {
			return err
		}
		return clandb.New(tx).DisputeReport(ctx, clandb.DisputeReportParams{ID: challenge.ID, DisputeNote: strings.TrimSpace(request.Body.Note)})
	})
	return clanapi.DisputeClanResult200JSONResponse(challenge), err
}

// SettleClanResult records a moderator's result for a disputed or unanswered report.
func (h *Handler) SettleClanResult(ctx context.Context, request clanapi.SettleClanResultRequestObject) (clanapi.SettleClanResultResponseObject, error) {
	challenge, err := h.changeChallenge(ctx, request.ID, func(tx pgx.Tx, challenge clanapi.ClanChallenge) error {
		needsRuling := challenge.Status == clanapi.ClanChallengeStatusDisputed || challenge.Status == clanapi.ClanChallengeStatusUnanswered
		if !needsRuling || challenge.Revision != request.Params.Revision {
			return errChallengeChanged
		}
		if !esport.IsOver(request.Body.Status) {
			return errResultNotFinal
		}
		_, err := esport.RecordResult(ctx, tx, challenge.Match.ID, *request.Body)
		return err
	})
	return clanapi.SettleClanResult200JSONResponse(challenge), err
}

func storeReport(ctx context.Context, tx pgx.Tx, challenge clanapi.ClanChallenge, input clanapi.ClanReportInput) error {
	if !esport.IsOver(input.Result.Status) {
		return errResultNotFinal
	}
	scoreA, scoreB, err := esport.EvaluateResult(*challenge.Match, input.Result)
	if err != nil {
		return err
	}
	if input.ScreenshotID == nil && input.Result.Status == esportapi.MatchStatusFinished && input.Result.ForfeitedBy == nil {
		return errScreenshotRequired
	}
	if err := media.ReplaceUploads(ctx, tx, buildChallengeTarget(challenge.ID), slice.CollectNonNil(input.ScreenshotID)); err != nil {
		return err
	}
	// An omitted list would be stored, and later returned, as null.
	input.Result.Maps = append([]esportapi.MatchMap{}, input.Result.Maps...)
	encodedResult, err := json.Marshal(input.Result)
	if err != nil {
		return fmt.Errorf("encode report of challenge %s: %w", challenge.ID, err)
	}
	return clandb.New(tx).SetReport(ctx, clandb.SetReportParams{
		ID: challenge.ID, ReportedBy: string(*challenge.CaptainSide), ReportedResult: encodedResult,
		ReportedScoreA: scoreA, ReportedScoreB: scoreB, AnswerDueAt: time.Now().Add(answerTimeout),
	})
}

// requireAnswerableReport requires that the viewer opposes the reporting side, and has seen the current report.
func requireAnswerableReport(challenge clanapi.ClanChallenge, baseRevision int32) error {
	if !isAwaitingAnswer(challenge) || challenge.Revision != baseRevision {
		return errChallengeChanged
	}
	if challenge.Report.Side == *challenge.CaptainSide {
		return errNotOpposingCaptain
	}
	return nil
}

func isAwaitingAnswer(challenge clanapi.ClanChallenge) bool {
	return challenge.Status == clanapi.ClanChallengeStatusReported || challenge.Status == clanapi.ClanChallengeStatusUnanswered
}
