package lobby

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/lobby/lobbydb"
	"homespawn/internal/notification"
	"homespawn/internal/notification/notificationapi"
	"homespawn/internal/slice"
	"homespawn/internal/visibility"
)

// reminderLeadTime exceeds lateLeaveWindow, so that a reminded player can still leave without a log entry.
const reminderLeadTime = 30 * time.Minute

// SendRemindersArgs is the periodic job that reminds the players of lobbies which start within reminderLeadTime.
type SendRemindersArgs struct{}

// Kind implements river.JobArgs.
func (SendRemindersArgs) Kind() string { return "send_lobby_reminders" }

func (h *Handler) sendReminders(ctx context.Context) error {
	return pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		lobbies, err := lobbydb.New(tx).ClaimDueReminders(ctx, time.Now().Add(reminderLeadTime))
		if err != nil {
			return fmt.Errorf("claim due lobby reminders: %w", err)
		}
		for _, lobby := range lobbies {
			reminder := notification.NewNotification{Type: notificationapi.NotificationTypeLobbyReminder, Subject: lobby.Title}
			if err := notifyPlayers(ctx, tx, lobby.ID, reminder); err != nil {
				return err
			}
		}
		return nil
	})
}

// notifyChange tells the players what the host has changed. summary is text for the user.
func notifyChange(ctx context.Context, tx pgx.Tx, lobby lobbydb.Lobby, summary string) error {
	return notifyPlayers(ctx, tx, lobby.ID, notification.NewNotification{
		Type: notificationapi.NotificationTypeLobbyChange, ActorID: &lobby.HostID, Subject: summary + ": " + lobby.Title,
	})
}

// notifyPlayers sets the recipients and the target of newNotification, and creates it.
func notifyPlayers(ctx context.Context, tx pgx.Tx, lobbyID uuid.UUID, newNotification notification.NewNotification) error {
	players, err := lobbydb.New(tx).ListPlayers(ctx, []uuid.UUID{lobbyID})
	if err != nil {
		return fmt.Errorf("list players of lobby %s: %w", lobbyID, err)
	}
	newNotification.RecipientIDs = slice.Map(players, func(player lobbydb.LobbyPlayer) uuid.UUID { return player.UserID })
	newNotification.Target = visibility.Target{Type: "lobby", ID: lobbyID}
	return notification.CreateNotification(ctx, tx, newNotification)
}
