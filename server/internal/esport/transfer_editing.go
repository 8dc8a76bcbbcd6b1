package esport

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/esport/esportdb"
	"homespawn/internal/validation"
)

// maxUTCOffset is how far a moderator's local date can be ahead of UTC.
const maxUTCOffset = 14 * time.Hour

var (
	errTransferWithoutTeam = apierror.NewInvalidField("toTeamId", "transfer_without_team", "Choose the team that the player leaves or joins")
	errTransferToSameTeam  = apierror.NewInvalidField("toTeamId", "same_team", "Choose two different teams")
	errFutureTransfer      = apierror.NewInvalidField("date", "future_transfer", "A transfer can’t be dated in the future")
	errTransferSuperseded  = apierror.NewRuleViolation("transfer_superseded", "The player has moved again since. Change the later transfer first")
)

// CreateTransfer records a transfer and updates both lineups.
func (h *Handler) CreateTransfer(ctx context.Context, request esportapi.CreateTransferRequestObject) (esportapi.CreateTransferResponseObject, error) {
	transfer, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (esportapi.Transfer, error) {
		return applyTransfer(ctx, tx, database.GenerateID(), 1, *request.Body)
	})
	return esportapi.CreateTransfer201JSONResponse(transfer), err
}

// UpdateTransfer reverts a transfer and applies the new values under the same ID.
func (h *Handler) UpdateTransfer(ctx context.Context, request esportapi.UpdateTransferRequestObject) (esportapi.UpdateTransferResponseObject, error) {
	transfer, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (esportapi.Transfer, error) {
		if err := revertTransfer(ctx, tx, request.ID, request.Params.Revision); err != nil {
			return esportapi.Transfer{}, err
		}
		return applyTransfer(ctx, tx, request.ID, request.Params.Revision+1, *request.Body)
	})
	return esportapi.UpdateTransfer200JSONResponse(transfer), err
}

// DeleteTransfer deletes a transfer and restores both lineups.
func (h *Handler) DeleteTransfer(ctx context.Context, request esportapi.DeleteTransferRequestObject) (esportapi.DeleteTransferResponseObject, error) {
	return esportapi.DeleteTransfer204Response{}, pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		return revertTransfer(ctx, tx, request.ID, request.Params.Revision)
	})
}

func validateTransfer(input esportapi.TransferInput) error {
	switch {
	case input.FromTeamID == nil && input.ToTeamID == nil:
		return errTransferWithoutTeam
	case input.FromTeamID != nil && input.ToTeamID != nil && *input.FromTeamID == *input.ToTeamID:
		return errTransferToSameTeam
	case input.Date.After(time.Now().Add(maxUTCOffset)):
		return errFutureTransfer
	default:
		return requireSupportedYear("date", input.Date.Time)
	}
}

func applyTransfer(ctx context.Context, tx pgx.Tx, transferID uuid.UUID, revision int32, input esportapi.TransferInput) (esportapi.Transfer, error) {
	if err := validateTransfer(input); err != nil {
		return esportapi.Transfer{}, err
	}
	params := esportdb.CreateTransferParams{
		ID: transferID, PlayerID: input.PlayerID, FromTeamID: input.FromTeamID, ToTeamID: input.ToTeamID,
		Role: string(input.Role), Date: input.Date.Time, Revision: revision,
	}
	if input.FromTeamID != nil {
		memberID, err := EndMembership(ctx, tx, RosterChange{TeamID: *input.FromTeamID, PlayerID: input.PlayerID, Date: params.Date})
		if err != nil {
			return esportapi.Transfer{}, err
		}
		params.EndedMemberID = &memberID
	}
	if input.ToTeamID != nil {
		memberID, err := StartMembership(ctx, tx, RosterChange{TeamID: *input.ToTeamID, PlayerID: input.PlayerID, Date: params.Date}, input.Role)
		if err != nil {
			return esportapi.Transfer{}, err
		}
		params.StartedMemberID = &memberID
	}
	row, err := esportdb.New(tx).CreateTransfer(ctx, params)
	if err != nil {
		return esportapi.Transfer{}, fmt.Errorf("create transfer of player %s: %w", input.PlayerID, err)
	}
	return buildTransfer(ctx, tx, row)
}

// revertTransfer deletes a transfer and its lineup changes, unless a later change builds on them.
func revertTransfer(ctx context.Context, tx pgx.Tx, transferID uuid.UUID, baseRevision int32) error {
	queries := esportdb.New(tx)
	row, err := queries.DeleteTransfer(ctx, transferID)
	if err != nil {
		return database.ReplaceNoRows(err, errTransferNotFound)
	}
	if err := validation.RequireRevision(row.Revision, baseRevision); err != nil {
		return err
	}
	if row.StartedMemberID != nil {
		if _, err := queries.DeleteCurrentMembership(ctx, *row.StartedMemberID); err != nil {
			return database.ReplaceNoRows(err, errTransferSuperseded)
		}
	}
	if row.EndedMemberID != nil {
		if _, err := queries.ReopenMembership(ctx, *row.EndedMemberID); err != nil {
			return database.ReplaceNoRows(err, errTransferSuperseded)
		}
	}
	return nil
}
