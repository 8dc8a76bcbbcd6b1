// Package viewer carries the identity of a request's sender.
package viewer

import (
	"context"

	"github.com/google/uuid"
)

// Viewer is the sender of a request. The zero value is a guest, whose UserID is the nil UUID.
type Viewer struct {
	UserID      uuid.UUID
	SessionID   uuid.UUID
	IsModerator bool
	// UserSummaryVersion is the row of user_summary_version when the session was checked.
	UserSummaryVersion int64
}

type contextKey struct{}

// IsGuest reports whether the request has no session.
func (v Viewer) IsGuest() bool {
	return v.UserID == uuid.Nil
}

// NewContext returns a copy of ctx that carries v.
func NewContext(ctx context.Context, v Viewer) context.Context {
	return context.WithValue(ctx, contextKey{}, v)
}

// FromContext returns the viewer of ctx, or a guest.
func FromContext(ctx context.Context) Viewer {
	v, _ := ctx.Value(contextKey{}).(Viewer)
	return v
}

// GetUserID returns the user ID of the viewer of ctx, which is the viewer_id of the visible_* SQL functions.
func GetUserID(ctx context.Context) uuid.UUID {
	return FromContext(ctx).UserID
}
