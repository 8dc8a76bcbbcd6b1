package realtime

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"homespawn/internal/viewer"
)

func TestFullQueueClosesOnlyTheSlowClient(t *testing.T) {
	t.Parallel()
	hub := newHub(2)
	slowClient, fastClient := newClient(viewer.Viewer{}, ""), newClient(viewer.Viewer{}, "")
	require.NoError(t, hub.addClient(slowClient))
	require.NoError(t, hub.addClient(fastClient))

	for range maxQueuedMessages + 1 {
		hub.dispatchEnvelope(envelope{IsPublic: true, Message: []byte("{}")})
		<-fastClient.queue
	}

	require.Equal(t, websocket.CloseTryAgainLater, <-slowClient.closeCodes)
	require.Empty(t, fastClient.closeCodes)
}
