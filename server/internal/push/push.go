// Package push posts notifications to the operator's own relay, which forwards them to Apple and Google.
package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"

	"homespawn/internal/config"
)

const requestTimeout = 10 * time.Second

// ErrTokenGone means that the relay answered 410: the device token is no longer valid.
var ErrTokenGone = errors.New("push relay reports the device token as gone")

// Message is the JSON body of one relay request. Data holds a type and IDs, never a user's text.
type Message struct {
	Platform    string            `json:"platform"`
	DeviceToken string            `json:"deviceToken"`
	Data        map[string]string `json:"data"`
}

// Sender delivers push messages. A nil Sender means that the operator has configured no relay.
type Sender interface {
	SendPush(ctx context.Context, message Message) error
}

type relaySender struct {
	settings config.PushRelay
	client   *http.Client
}

// NewSender returns the Sender that settings describe, or nil without a URL.
func NewSender(settings config.PushRelay) Sender {
	if settings.URL == "" {
		return nil
	}
	return relaySender{settings: settings, client: &http.Client{Timeout: requestTimeout}}
}

func (s relaySender) SendPush(ctx context.Context, message Message) error {
	body, err := json.Marshal(message)
	if err != nil {
		return err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, s.settings.URL, bytes.NewReader(body))
	if err != nil {
		return err
	}
	request.Header.Set("Authorization", "Bearer "+s.settings.Token)
	request.Header.Set("Content-Type", "application/json")
	response, err := s.client.Do(request)
	if err != nil {
		return fmt.Errorf("post to PUSH_RELAY_URL: %w", err)
	}
	defer response.Body.Close()
	switch {
	case response.StatusCode == http.StatusGone:
		return ErrTokenGone
	case response.StatusCode >= http.StatusMultipleChoices:
		return fmt.Errorf("PUSH_RELAY_URL answered with status %d", response.StatusCode)
	default:
		return nil
	}
}
