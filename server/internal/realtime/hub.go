package realtime

import (
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
)

type clientSet map[*client]struct{}

// hub holds the clients of one process.
type hub struct {
	maxClientsPerAddress int

	mutex sync.Mutex
	// Guests are under the nil UUID.
	clientsByUserID      map[uuid.UUID]clientSet
	clientCountByAddress map[string]int
}

func newHub(maxClientsPerAddress int) *hub {
	return &hub{
		maxClientsPerAddress: maxClientsPerAddress,
		clientsByUserID:      map[uuid.UUID]clientSet{},
		clientCountByAddress: map[string]int{},
	}
}

func (h *hub) addClient(c *client) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.clientCountByAddress[c.address] >= h.maxClientsPerAddress {
		message := fmt.Sprintf("Too many live connections from this network. The limit is %d", h.maxClientsPerAddress)
		return apierror.NewRateLimited("too_many_sockets", message, time.Minute)
	}
	h.clientCountByAddress[c.address]++
	if h.clientsByUserID[c.viewer.UserID] == nil {
		h.clientsByUserID[c.viewer.UserID] = clientSet{}
	}
	h.clientsByUserID[c.viewer.UserID][c] = struct{}{}
	return nil
}

func (h *hub) removeClient(c *client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.clientCountByAddress[c.address]--
	if h.clientCountByAddress[c.address] == 0 {
		delete(h.clientCountByAddress, c.address)
	}
	delete(h.clientsByUserID[c.viewer.UserID], c)
	if len(h.clientsByUserID[c.viewer.UserID]) == 0 {
		delete(h.clientsByUserID, c.viewer.UserID)
	}
}

func (h *hub) dispatchEnvelope(payload envelope) {
	sendMessage := func(c *client) { c.enqueueMessage(payload.Message) }
	switch {
	case payload.RevokedSessionID != nil:
		h.visitUserClients(payload.UserIDs, func(c *client) {
			if c.viewer.SessionID == *payload.RevokedSessionID {
				c.requestClose(CloseSessionRevoked)
			}
		})
	case payload.IsPublic:
		h.visitAllClients(sendMessage)
	default:
		h.visitUserClients(payload.UserIDs, sendMessage)
	}
}

func (h *hub) closeAllClients(closeCode int) {
	h.visitAllClients(func(c *client) { c.requestClose(closeCode) })
}

// visitAllClients holds the mutex, so visit must not block.
func (h *hub) visitAllClients(visit func(c *client)) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, clients := range h.clientsByUserID {
		for c := range clients {
			visit(c)
		}
	}
}

// visitUserClients is visitAllClients for the signed-in clients of userIDs.
func (h *hub) visitUserClients(userIDs []uuid.UUID, visit func(c *client)) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, userID := range userIDs {
		if userID == uuid.Nil {
			continue
		}
		for c := range h.clientsByUserID[userID] {
			visit(c)
		}
	}
}
