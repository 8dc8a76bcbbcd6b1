package help

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/database"
	"homespawn/internal/help/helpapi"
	"homespawn/internal/help/helpdb"
	"homespawn/internal/jobs"
	"homespawn/internal/mail"
	"homespawn/internal/markup"
	"homespawn/internal/validation"
	"homespawn/internal/viewer"
)

type mailContactMessageArgs struct {
	MessageID uuid.UUID `json:"messageId"`
}

func (mailContactMessageArgs) Kind() string { return "mail_contact_message" }

// SendContactMessage stores a message of a guest or user in the moderators' inbox, and enqueues its mail.
func (h *Handler) SendContactMessage(ctx context.Context, request helpapi.SendContactMessageRequestObject) (helpapi.SendContactMessageResponseObject, error) {
	email, err := validation.ParseEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	params := helpdb.CreateContactMessageParams{
		ID:      database.GenerateID(),
		Email:   email,
		Subject: markup.CollapseWhitespace(request.Body.Subject),
		Message: strings.TrimSpace(request.Body.Message),
	}
	if sender := viewer.FromContext(ctx); !sender.IsGuest() {
		params.SenderID = &sender.UserID
	}
	_, err = database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (uuid.UUID, error) {
		if err := helpdb.New(tx).CreateContactMessage(ctx, params); err != nil {
			return uuid.Nil, fmt.Errorf("create contact message %s: %w", params.ID, err)
		}
		return params.ID, jobs.EnqueueJob(ctx, tx, mailContactMessageArgs{MessageID: params.ID})
	})
	return helpapi.SendContactMessage204Response{}, err
}

// mailContactMessage does nothing when mail is not configured, or when the message has been deleted.
func (h *Handler) mailContactMessage(ctx context.Context, args mailContactMessageArgs) error {
	if h.mailSender == nil || h.contactEmail == "" {
		return nil
	}
	row, err := helpdb.New(h.pool).GetContactMessage(ctx, args.MessageID)
	if err != nil {
		return database.ReplaceNoRows(err, nil)
	}
	senderName := "a guest"
	if row.SenderUsername != nil {
		senderName = "the member " + *row.SenderUsername
	}
	return h.mailSender.SendMail(ctx, mail.Message{
		To:      h.contactEmail,
		Subject: "Homespawn contact: " + row.Subject,
		Body:    fmt.Sprintf("From %s\nAnswer to %s (not verified)\n\n%s\n", senderName, row.Email, row.Message),
	})
}
