package friend

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/database"
	"homespawn/internal/friend/friendapi"
	"homespawn/internal/friend/frienddb"
	"homespawn/internal/viewer"
)

// BlockUser blocks a user, and ends the friendship or request between that user and the viewer.
func (h *Handler) BlockUser(ctx context.Context, request friendapi.BlockUserRequestObject) (friendapi.BlockUserResponseObject, error) {
	status, err := h.updateRelationship(ctx, request.ID, createBlock)
	return friendapi.BlockUser200JSONResponse{Status: status}, err
}

// UnblockUser removes the viewer's block. It does not restore a friendship.
func (h *Handler) UnblockUser(ctx context.Context, request friendapi.UnblockUserRequestObject) (friendapi.UnblockUserResponseObject, error) {
	status, err := h.updateRelationship(ctx, request.ID, deleteBlock)
	return friendapi.UnblockUser200JSONResponse{Status: status}, err
}

// RequireNoBlock returns refusal when the viewer or userID has blocked the other, and user.ErrNotFound for an unknown userID.
func RequireNoBlock(ctx context.Context, db database.Executor, userID uuid.UUID, refusal error) error {
	current, err := loadRelationship(ctx, db, userPair{ViewerID: viewer.GetUserID(ctx), UserID: userID})
	if current.hasBlock {
		return refusal
	}
	return err
}

func createBlock(ctx context.Context, tx pgx.Tx, current relationship) error {
	if err := frienddb.New(tx).CreateBlock(ctx, frienddb.CreateBlockParams(current.pair)); err != nil {
		return fmt.Errorf("block user %s: %w", current.pair.UserID, err)
	}
	return deleteFriendship(ctx, tx, current)
}

func deleteBlock(ctx context.Context, tx pgx.Tx, current relationship) error {
	return frienddb.New(tx).DeleteBlock(ctx, frienddb.DeleteBlockParams(current.pair))
}
