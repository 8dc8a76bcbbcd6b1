// Package visibility checks one row of any kind against the visible_* SQL functions, which decide who may read what.
package visibility

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/viewer"
	"homespawn/internal/visibility/visibilitydb"
)

// ErrTargetNotFound is the one answer for a row that is absent and for a row that is invisible.
var ErrTargetNotFound = apierror.NewNotFound("not_found", "This is no longer available")

// Target identifies a row of any kind. Type is a name in the target_types table.
type Target struct {
	Type string
	ID   uuid.UUID
}

// RequireTarget returns ErrTargetNotFound unless the viewer of ctx may read target.
func RequireTarget(ctx context.Context, db database.Executor, target Target) error {
	isVisible, err := visibilitydb.New(db).IsTargetVisible(ctx, visibilitydb.IsTargetVisibleParams{
		ViewerID: viewer.GetUserID(ctx), TargetType: target.Type, TargetID: target.ID,
	})
	if err != nil {
		return fmt.Errorf("check visibility of %s %s: %w", target.Type, target.ID, err)
	}
	if !isVisible {
		return ErrTargetNotFound
	}
	return nil
}
