// Package pagination implements keyset pagination with opaque cursors.
//
// A list query selects the rows after a cursor with LIMIT 21. The row beyond PageSize shows that another page exists.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
)

// PageSize is the number of items in a full page.
const PageSize = 20

var errInvalidCursor = apierror.NewInvalidField("after", "invalid_cursor", "This list has changed. Refresh it and try again")

// TimeCursor is the sort key of a list that is ordered by a time and then by ID.
type TimeCursor struct {
	Time time.Time `json:"time"`
	ID   uuid.UUID `json:"id"`
}

// TextCursor is the sort key of a list that is ordered by a text and then by ID.
type TextCursor struct {
	Text string    `json:"text"`
	ID   uuid.UUID `json:"id"`
}

// NumberCursor is the sort key of a list that is ordered by a number and then by ID.
type NumberCursor struct {
	Number int32     `json:"number"`
	ID     uuid.UUID `json:"id"`
}

// NewestFirst is the cursor of the first page of a list in descending time order.
// An ascending list starts from the zero TimeCursor.
var NewestFirst = TimeCursor{Time: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC), ID: uuid.Max}

// DecodeCursor returns the sort key encoded in after, or firstPage when after is absent.
func DecodeCursor[C any](after *string, firstPage C) (C, error) {
	if after == nil || *after == "" {
		return firstPage, nil
	}
	var cursor C
	decoded, err := base64.RawURLEncoding.DecodeString(*after)
	if err != nil || json.Unmarshal(decoded, &cursor) != nil {
		return cursor, errInvalidCursor
	}
	return cursor, nil
}

// TrimPage cuts rows to PageSize. When it removes any, nextCursor encodes the sort key of the last row kept.
func TrimPage[R, C any](rows []R, getSortKey func(R) C) (pageRows []R, nextCursor *string) {
	if len(rows) <= PageSize {
		return rows, nil
	}
	sortKey := getSortKey(rows[PageSize-1])
	encoded, err := json.Marshal(sortKey)
	if err != nil {
		panic(fmt.Errorf("encode sort key %v: %w", sortKey, err))
	}
	return rows[:PageSize], new(base64.RawURLEncoding.EncodeToString(encoded))
}
