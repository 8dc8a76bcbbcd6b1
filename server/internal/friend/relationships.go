package friend

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/friend/friendapi"
	"homespawn/internal/friend/frienddb"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
)

var errOwnAccount = apierror.NewRuleViolation("own_account", "You can’t do this to your own account")

// userPair has the fields of the parameters of each query in relationships.sql, so that it converts to them.
type userPair struct {
	ViewerID uuid.UUID
	UserID   uuid.UUID
}

// relationship is the state of a userPair from the viewer's side.
type relationship struct {
	pair   userPair
	status friendapi.RelationshipStatus
	// hasBlock is true for a block in either direction.
	hasBlock bool
}

// GetRelationship returns the viewer's relationship to a user. A guest's is none.
func (h *Handler) GetRelationship(ctx context.Context, request friendapi.GetRelationshipRequestObject) (friendapi.GetRelationshipResponseObject, error) {
	current, err := loadRelationship(ctx, h.pool, userPair{ViewerID: viewer.GetUserID(ctx), UserID: request.ID})
	return friendapi.GetRelationship200JSONResponse{Status: current.status}, err
}

func loadRelationship(ctx context.Context, db database.Executor, pair userPair) (relationship, error) {
	row, err := frienddb.New(db).GetRelationship(ctx, frienddb.GetRelationshipParams(pair))
	if err != nil {
		return relationship{}, database.ReplaceNoRows(err, user.ErrNotFound)
	}
	return relationship{pair: pair, status: friendapi.RelationshipStatus(row.Status), hasBlock: row.HasBlock}, nil
}

type relationshipUpdate func(ctx context.Context, tx pgx.Tx, current relationship) error

// updateRelationship runs update under a lock on the viewer and userID, so that a request cannot
// outlive a concurrent block. It returns the status afterwards.
func (h *Handler) updateRelationship(ctx context.Context, userID uuid.UUID, update relationshipUpdate) (friendapi.RelationshipStatus, error) {
	pair := userPair{ViewerID: viewer.GetUserID(ctx), UserID: userID}
	if pair.ViewerID == pair.UserID {
		return "", errOwnAccount
	}
	return database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (friendapi.RelationshipStatus, error) {
		if err := frienddb.New(tx).LockUserPair(ctx, frienddb.LockUserPairParams(pair)); err != nil {
			return "", fmt.Errorf("lock relationship to user %s: %w", userID, err)
		}
		current, err := loadRelationship(ctx, tx, pair)
		if err != nil {
			return "", err
		}
		if err := update(ctx, tx, current); err != nil {
			return "", err
		}
		updated, err := loadRelationship(ctx, tx, pair)
		return updated.status, err
	})
}
