package realtime_test

import (
	"context"
	"errors"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"homespawn/internal/database"
	"homespawn/internal/lobby/lobbyapi"
	"homespawn/internal/realtime"
	"homespawn/internal/testserver"
)

func TestFailedPublishingTransactionSendsNoEvent(t *testing.T) {
	t.Parallel()
	application := testserver.New(t)
	socket := application.Guest.OpenSocket(t)

	_, err := realtime.RunPublishingTransaction(t.Context(), realtime.NewPublisher(application.Pool), func(ctx context.Context, tx pgx.Tx) (any, error) {
		require.NoError(t, realtime.PublishEvent(ctx, tx, scoreEvent))
		return nil, pgx.ErrNoRows
	})

	require.ErrorIs(t, err, pgx.ErrNoRows)
	require.Empty(t, socket.DrainEvents(t))
}

func TestConcurrentPublishingTransactionsSendEachEventOnce(t *testing.T) {
	t.Parallel()
	application := testserver.New(t)
	socket, publisher := application.Guest.OpenSocket(t), realtime.NewPublisher(application.Pool)
	expectedUpdates := make([]lobbyapi.LobbyUpdateEvent, 100)

	publishErrors := testserver.RunConcurrently(len(expectedUpdates), func(index int) error {
		expectedUpdates[index].ID = database.GenerateID()
		_, err := realtime.RunPublishingTransaction(t.Context(), publisher, func(ctx context.Context, tx pgx.Tx) (any, error) {
			return nil, realtime.PublishEvent(ctx, tx, realtime.Event{Type: realtime.EventLobbyUpdate, IsPublic: true, Data: expectedUpdates[index]})
		})
		return err
	})

	require.NoError(t, errors.Join(publishErrors...))
	require.ElementsMatch(t, expectedUpdates, testserver.DrainEventData[lobbyapi.LobbyUpdateEvent](t, socket, realtime.EventLobbyUpdate))
}
