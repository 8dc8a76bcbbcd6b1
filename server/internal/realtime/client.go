package realtime

import (
	"sync/atomic"
	"time"

	"github.com/gorilla/websocket"

	"homespawn/internal/viewer"
)

// CloseSessionRevoked is the close code of a socket whose session has ended.
const CloseSessionRevoked = 4401

const (
	maxQueuedMessages     = 256
	maxClientMessageBytes = 256
	pingInterval          = 25 * time.Second
	pongTimeout           = 60 * time.Second
	writeTimeout          = 10 * time.Second
)

// pongMessage answers any client message, because a JavaScript client cannot observe ping frames.
var pongMessage = []byte(`{"type":"pong","data":{}}`)

// client is one socket's subscription.
type client struct {
	viewer     viewer.Viewer
	address    string
	queue      chan []byte
	closeCodes chan int
	isClosing  atomic.Bool
}

func newClient(subscriber viewer.Viewer, address string) *client {
	return &client{viewer: subscriber, address: address, queue: make(chan []byte, maxQueuedMessages), closeCodes: make(chan int, 1)}
}

// enqueueMessage never blocks: it closes a client whose queue is full.
func (c *client) enqueueMessage(message []byte) {
	if c.isClosing.Load() {
		return
	}
	select {
	case c.queue <- message:
	default:
		c.requestClose(websocket.CloseTryAgainLater)
	}
}

// requestClose never blocks. Only the first call has an effect.
func (c *client) requestClose(closeCode int) {
	if c.isClosing.CompareAndSwap(false, true) {
		c.closeCodes <- closeCode
	}
}

// serveConnection writes to connection until a write fails or requestClose is called, and then closes it.
func (c *client) serveConnection(connection *websocket.Conn) {
	defer connection.Close()
	go c.readMessages(connection)
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	var err error
	for err == nil {
		select {
		case message := <-c.queue:
			err = writeFrame(connection, websocket.TextMessage, message)
		case <-pingTicker.C:
			err = writeFrame(connection, websocket.PingMessage, nil)
		case closeCode := <-c.closeCodes:
			// This fails when the peer has already gone, and the connection is closed either way.
			_ = writeFrame(connection, websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""))
			return
		}
	}
}

func (c *client) readMessages(connection *websocket.Conn) {
	defer c.requestClose(websocket.CloseGoingAway)
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetReadLimit(maxClientMessageBytes)
	connection.SetPongHandler(extendDeadline)
	for extendDeadline("") == nil {
		if _, _, err := connection.ReadMessage(); err != nil {
			return
		}
		c.enqueueMessage(pongMessage)
	}
}

func writeFrame(connection *websocket.Conn, messageType int, content []byte) error {
	if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return connection.WriteMessage(messageType, content)
}
