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

type (
	availableCacheContextKey struct{}
	activeCacheContextKey    struct{}
)

// NewSummaryCache returns an empty SummaryCache.
func NewSummaryCache() (*SummaryCache, error) {
	rows, err := lru.New[summaryKey, summaryRow](maxCachedSummaryCount)
	return &SummaryCache{rows: rows}, err
}

// AttachToRequests is a middleware behind httpapi.Guard. A read uses the cache, and a write only through
// WithCachedSummaries, since it must see its own changes. A guest has no session to read the version with.
func (c *SummaryCache) AttachToRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		ctx := r.Context()
		if !viewer.FromContext(ctx).IsGuest() {
			ctx = context.WithValue(ctx, availableCacheContextKey{}, c)
		}
		if r.Method == http.MethodGet {
			ctx = WithCachedSummaries(ctx)
		}
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

// WithCachedSummaries returns a copy of ctx in which LoadSummaries uses the cache, for a request that changes no summary.
func WithCachedSummaries(ctx context.Context) context.Context {
	return context.WithValue(ctx, activeCacheContextKey{}, ctx.Value(availableCacheContextKey{}))
}

func listSummaryRows(ctx context.Context, db database.Executor, userIDs []uuid.UUID) ([]summaryRow, error) {
	cache, hasCache := ctx.Value(activeCacheContextKey{}).(*SummaryCache)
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
