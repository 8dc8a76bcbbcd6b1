package user

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"

	"homespawn/internal/database"
	"homespawn/internal/user/userdb"
	"homespawn/internal/viewer"
)

// maxCachedSummaryCount entries take about 7 MB.
const maxCachedSummaryCount = 20_000

type summaryRow = userdb.ListUserSummariesRow

type summaryKey struct {
	version int64
	userID  uuid.UUID
}

// SummaryCache holds the public rows behind LoadSummaries. It is never stale: each request reads
// user_summary_version with its session, and uses only the entries of that version.
type SummaryCache struct {
	rows *lru.Cache[summaryKey, summaryRow]
}

type summaryCacheContextKey struct{}

// NewSummaryCache returns an empty SummaryCache.
func NewSummaryCache() (*SummaryCache, error) {
	rows, err := lru.New[summaryKey, summaryRow](maxCachedSummaryCount)
	return &SummaryCache{rows: rows}, err
}

// AttachToReads is a middleware behind httpapi.Guard. It skips writes, which must see
// their own changes, and guests, who have no session to read the version with.
func (c *SummaryCache) AttachToReads(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if r.Method == http.MethodGet && !viewer.FromContext(r.Context()).IsGuest() {
			r = r.WithContext(context.WithValue(r.Context(), summaryCacheContextKey{}, c))
		}
		next.ServeHTTP(w, r)
	})
}

func listSummaryRows(ctx context.Context, db database.Executor, userIDs []uuid.UUID) ([]summaryRow, error) {
	cache, hasCache := ctx.Value(summaryCacheContextKey{}).(*SummaryCache)
	if !hasCache {
		return userdb.New(db).ListUserSummaries(ctx, userIDs)
	}
	version := viewer.FromContext(ctx).UserSummaryVersion
	cachedRows := make([]summaryRow, 0, len(userIDs))
	var missingIDs []uuid.UUID
	for _, userID := range userIDs {
		if row, isCached := cache.rows.Get(summaryKey{version, userID}); isCached {
			cachedRows = append(cachedRows, row)
		} else {
			missingIDs = append(missingIDs, userID)
		}
	}
	if len(missingIDs) == 0 {
		return cachedRows, nil
	}
	loadedRows, err := userdb.New(db).ListUserSummaries(ctx, missingIDs)
	for _, row := range loadedRows {
		cache.rows.Add(summaryKey{version, row.ID}, row)
	}
	return append(cachedRows, loadedRows...), err
}
