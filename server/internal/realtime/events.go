package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"homespawn/internal/database"
)

const (
	channelName = "realtime"
	// maxRecipientsPerPayload leaves about 4,000 of NOTIFY's 8,000 bytes for Event.Data.
	maxRecipientsPerPayload = 100
)

// The values of the API's RealtimeEventType that features publish.
const (
	EventMessageNew      = "message:new"
	EventMessageArchived = "message:archived"
	EventMessageRead     = "message:read"
	EventNotificationNew = "notification:new"
	EventMatchUpdate     = "match:update"
	EventLobbyUpdate     = "lobby:update"
)

// Event is the API's RealtimeEvent and its audience.
type Event struct {
	Type string `json:"type"`
	// Data must encode to under 4,000 bytes of JSON, so it holds IDs and numbers, not users' text.
	Data any `json:"data"`
	// UserIDs are the recipients of an event that is not public.
	UserIDs []uuid.UUID `json:"-"`
	// IsPublic sends the event to every socket, those of guests included.
	IsPublic bool `json:"-"`
}

// envelope is the payload of one NOTIFY. It has either a Message or a RevokedSessionID.
type envelope struct {
	IsPublic         bool            `json:"isPublic,omitempty"`
	UserIDs          []uuid.UUID     `json:"userIds,omitempty"`
	Message          json.RawMessage `json:"message,omitempty"`
	RevokedSessionID *uuid.UUID      `json:"revokedSessionId,omitempty"`
}

// PublishEvent sends event to its audience's sockets on every process. When db is a transaction,
// the event is sent on commit and dropped on rollback.
func PublishEvent(ctx context.Context, db database.Executor, event Event) error {
	if deferredEvents, isDeferred := ctx.Value(deferredEventsContextKey{}).(*[]Event); isDeferred {
		*deferredEvents = append(*deferredEvents, event)
		return nil
	}
	return publishEvents(ctx, db, []Event{event})
}

func publishEvents(ctx context.Context, db database.Executor, events []Event) error {
	var envelopes []envelope
	for _, event := range events {
		message, err := json.Marshal(event)
		if err != nil {
			return fmt.Errorf("encode event %s: %w", event.Type, err)
		}
		if event.IsPublic {
			envelopes = append(envelopes, envelope{IsPublic: true, Message: message})
			continue
		}
		for userIDs := range slices.Chunk(event.UserIDs, maxRecipientsPerPayload) {
			envelopes = append(envelopes, envelope{UserIDs: userIDs, Message: message})
		}
	}
	if len(envelopes) == 0 {
		return nil
	}
	if _, err := db.Exec(ctx, "SELECT pg_notify($1, payload) FROM json_array_elements_text($2) payload", channelName, envelopes); err != nil {
		return fmt.Errorf("publish event %s: %w", events[0].Type, err)
	}
	return nil
}
