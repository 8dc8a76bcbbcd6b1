package testserver

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// HoldLock runs lockStatement in a transaction that stays open until releaseLock is called.
func (s *Server) HoldLock(t testing.TB, lockStatement string) (releaseLock func()) {
	t.Helper()
	tx, err := s.Pool.Begin(t.Context())
	require.NoError(t, err)
	releaseLock = func() { _ = tx.Rollback(t.Context()) }
	t.Cleanup(releaseLock)
	_, err = tx.Exec(t.Context(), lockStatement)
	require.NoError(t, err)
	return releaseLock
}

// WaitUntilBlocked returns once sessionCount sessions of the database wait for a lock.
func (s *Server) WaitUntilBlocked(t testing.TB, sessionCount int) {
	t.Helper()
	const query = "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
	WaitUntil(t, func() bool { return QueryValue[int](t, s, query) >= sessionCount })
}

// InterleaveWrites reproduces a race. It blocks firstWrite on the lock of lockStatement,
// runs secondWrite until that is blocked too, and then lets both finish.
func (s *Server) InterleaveWrites(t testing.TB, lockStatement string, firstWrite, secondWrite func()) {
	t.Helper()
	releaseLock := s.HoldLock(t, lockStatement)
	var group sync.WaitGroup
	group.Go(firstWrite)
	s.WaitUntilBlocked(t, 1)
	group.Go(secondWrite)
	s.WaitUntilBlocked(t, 2)
	releaseLock()
	group.Wait()
}
