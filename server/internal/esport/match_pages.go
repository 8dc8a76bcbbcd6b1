package esport

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"homespawn/internal/database"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
)

// MatchKey is the row of a statement that selects a sort time as "time" and a match's ID as "id".
type MatchKey interface {
	~struct {
		Time time.Time
		ID   uuid.UUID
	}
}

// LoadMatchPage returns the page that follows after, in a newest-first list whose rows listKeys selects.
func LoadMatchPage[K MatchKey](ctx context.Context, db database.Executor, after *string, listKeys func(pagination.TimeCursor) ([]K, error)) (esportapi.MatchPage, error) {
	cursor, err := pagination.DecodeCursor(after, pagination.NewestFirst)
	if err != nil {
		return esportapi.MatchPage{}, err
	}
	keys, err := listKeys(cursor)
	if err != nil {
		return esportapi.MatchPage{}, fmt.Errorf("list match keys: %w", err)
	}
	keys, nextCursor := pagination.TrimPage(keys, func(key K) pagination.TimeCursor { return pagination.TimeCursor(key) })
	matches, err := LoadMatches(ctx, db, slice.Map(keys, func(key K) uuid.UUID { return pagination.TimeCursor(key).ID }))
	return esportapi.MatchPage{Items: matches, NextCursor: nextCursor}, err
}
