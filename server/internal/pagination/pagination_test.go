package pagination_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/apierror"
	"homespawn/internal/pagination"
)

func getSortKey(row int) int { return row }

func TestTrimPageGivesNoCursorForExactlyOnePage(t *testing.T) {
	_, nextCursor := pagination.TrimPage(make([]int, pagination.PageSize), getSortKey)

	require.Nil(t, nextCursor)
}

func TestCursorDecodesToSortKeyOfLastRow(t *testing.T) {
	rows := make([]int, pagination.PageSize+1)
	rows[pagination.PageSize-1] = 42
	_, nextCursor := pagination.TrimPage(rows, getSortKey)

	sortKey, err := pagination.DecodeCursor(nextCursor, 0)

	require.NoError(t, err)
	require.Equal(t, 42, sortKey)
}

func FuzzDecodeCursor(f *testing.F) {
	f.Add("eyJ0aW1lIjoiMjAyNy0wMS0wOVQwMDowMDowMFoifQ")
	f.Add("%%")
	f.Fuzz(func(t *testing.T, after string) {
		if _, err := pagination.DecodeCursor(&after, pagination.NewestFirst); err != nil {
			require.ErrorAs(t, err, new(*apierror.Error))
		}
	})
}
