package main

import (
	"context"
	"fmt"

	"homespawn/internal/mail"
	"homespawn/internal/push"
)

// consoleSender prints mail and push messages instead of delivering them.
type consoleSender struct{}

func (consoleSender) SendMail(_ context.Context, message mail.Message) error {
	fmt.Printf("Mail to %s: %s\n%s\n", message.To, message.Subject, message.Body)
	return nil
}

func (consoleSender) SendPush(_ context.Context, message push.Message) error {
	fmt.Printf("Push to %s device %s: %v\n", message.Platform, message.DeviceToken, message.Data)
	return nil
}
