package search

import (
	"context"

	"github.com/google/uuid"

	"homespawn/internal/pagination"
	"homespawn/internal/search/searchdb"
	"homespawn/internal/viewer"
)

// scannedRowCounts are the sizes of the first phase's scans.
var scannedRowCounts = []int64{400, 2000}

// minScanMatchCount is the number of matches in one scan below which the index is cheaper than the next scan.
const minScanMatchCount = 6

// The statements for topics take the same parameters as those for posts.
type (
	scanParams  = searchdb.FindRecentPostIDsParams
	indexParams = searchdb.FindIndexedPostIDsParams
)

// phases are the two statements that search a large table, in descending ID order.
type phases struct {
	scanRecentRows func(ctx context.Context, params scanParams) ([]uuid.UUID, error)
	readIndex      func(ctx context.Context, params indexParams) ([]uuid.UUID, error)
}

// findIDs returns up to one ID more than a page. It scans the newest rows, where a common word fills the page
// at once. Otherwise it takes the matches from the index.
func (p phases) findIDs(ctx context.Context, criteria criteria) ([]uuid.UUID, error) {
	minID, beforeID, err := criteria.decodeIDRange()
	if err != nil {
		return nil, err
	}
	viewerID := viewer.GetUserID(ctx)
	for _, rowCount := range scannedRowCounts {
		ids, err := p.scanRecentRows(ctx, scanParams{
			ViewerID: viewerID, SearchQuery: criteria.searchQuery, MinID: minID, BeforeID: beforeID,
			AuthorID: criteria.AuthorID, SectionID: criteria.SectionID, ScannedRowCount: rowCount,
		})
		if err != nil || len(ids) > pagination.PageSize {
			return ids, err
		}
		if len(ids) < minScanMatchCount {
			break
		}
	}
	return p.readIndex(ctx, indexParams{
		ViewerID: viewerID, SearchQuery: criteria.searchQuery, MinID: minID, BeforeID: beforeID,
		AuthorID: criteria.AuthorID, SectionID: criteria.SectionID,
	})
}
