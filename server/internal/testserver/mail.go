package testserver

import (
	"context"
	"sync"

	"homespawn/internal/mail"
)

// MailRecorder is a mail.Sender that keeps its messages in memory.
type MailRecorder struct {
	// SendError fails each SendMail call while it is not nil.
	SendError error

	mutex    sync.Mutex
	messages []mail.Message
}

// SendMail implements mail.Sender.
func (r *MailRecorder) SendMail(_ context.Context, message mail.Message) error {
	if r.SendError != nil {
		return r.SendError
	}
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.messages = append(r.messages, message)
	return nil
}

// DrainMessages returns the messages that were sent since its last call.
func (r *MailRecorder) DrainMessages() []mail.Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	messages := r.messages
	r.messages = nil
	return messages
}
