package esport

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	openapitypes "github.com/oapi-codegen/runtime/types"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/esport/esportdb"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
)

var errTransferNotFound = apierror.NewNotFound("transfer_not_found", "This transfer is no longer available")

// ListTransfers returns one page of transfers, newest first.
func (h *Handler) ListTransfers(ctx context.Context, request esportapi.ListTransfersRequestObject) (esportapi.ListTransfersResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	rows, err := esportdb.New(h.pool).ListTransfers(ctx, esportdb.ListTransfersParams{AfterDate: cursor.Time, AfterID: cursor.ID})
	if err != nil {
		return nil, fmt.Errorf("list transfers: %w", err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row esportdb.Transfer) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.Date, ID: row.ID}
	})
	transfers, err := buildTransfers(ctx, h.pool, rows)
	return esportapi.ListTransfers200JSONResponse{Items: transfers, NextCursor: nextCursor}, err
}

// GetTransfer returns one transfer.
func (h *Handler) GetTransfer(ctx context.Context, request esportapi.GetTransferRequestObject) (esportapi.GetTransferResponseObject, error) {
	row, err := esportdb.New(h.pool).GetTransfer(ctx, request.ID)
	if err != nil {
		return nil, database.ReplaceNoRows(err, errTransferNotFound)
	}
	transfer, err := buildTransfer(ctx, h.pool, row)
	return esportapi.GetTransfer200JSONResponse(transfer), err
}

func buildTransfer(ctx context.Context, db database.Executor, row esportdb.Transfer) (esportapi.Transfer, error) {
	transfers, err := buildTransfers(ctx, db, []esportdb.Transfer{row})
	if err != nil {
		return esportapi.Transfer{}, err
	}
	return transfers[0], nil
}

func buildTransfers(ctx context.Context, db database.Executor, rows []esportdb.Transfer) ([]esportapi.Transfer, error) {
	var playerIDs, teamIDs []uuid.UUID
	for _, row := range rows {
		playerIDs = append(playerIDs, row.PlayerID)
		teamIDs = append(teamIDs, slice.CollectNonNil(row.FromTeamID, row.ToTeamID)...)
	}
	players, err := LoadPlayers(ctx, db, playerIDs)
	if err != nil {
		return nil, err
	}
	teams, err := LoadTeams(ctx, db, teamIDs)
	return slice.Map(rows, func(row esportdb.Transfer) esportapi.Transfer {
		return esportapi.Transfer{
			ID: row.ID, Player: players[row.PlayerID], FromTeam: teams.getOptionalTeam(row.FromTeamID), ToTeam: teams.getOptionalTeam(row.ToTeamID),
			Role: esportapi.TeamRole(row.Role), Date: openapitypes.Date{Time: row.Date}, Revision: row.Revision,
		}
	}), err
}
