package search

import (
	"bytes"
	"encoding/binary"
	"time"

	"github.com/google/uuid"

	"homespawn/internal/pagination"
)

// decodeIDRange returns the IDs that the cursor and the year leave, for a list in descending ID order.
// A UUIDv7 starts with its row's time, for an imported row the original one, so a year is a range of IDs.
func (c criteria) decodeIDRange() (minID, beforeID uuid.UUID, err error) {
	beforeID, err = pagination.DecodeCursor(c.After, uuid.Max)
	if err != nil || c.Year == nil {
		return uuid.Nil, beforeID, err
	}
	if nextYearID := buildFirstID(*c.Year + 1); bytes.Compare(nextYearID[:], beforeID[:]) < 0 {
		beforeID = nextYearID
	}
	return buildFirstID(*c.Year), beforeID, nil
}

// buildFirstID returns the lower bound of the UUIDv7 values of a UTC year, whose first 48 bits are Unix milliseconds.
func buildFirstID(year int32) uuid.UUID {
	milliseconds := time.Date(int(year), time.January, 1, 0, 0, 0, 0, time.UTC).UnixMilli()
	var id uuid.UUID
	binary.BigEndian.PutUint64(id[:], uint64(milliseconds)<<16)
	return id
}
