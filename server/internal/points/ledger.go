package points

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/points/pointsapi"
	"homespawn/internal/points/pointsdb"
)

// The values of Entry.Reason.
const (
	ReasonPrediction = pointsapi.PointReasonPrediction
	ReasonDailyPost  = pointsapi.PointReasonDailyPost
	ReasonTournament = pointsapi.PointReasonTournament
	ReasonGrant      = pointsapi.PointReasonGrant
	ReasonPurchase   = pointsapi.PointReasonPurchase
	ReasonImport     = pointsapi.PointReasonImport
)

// Entry is one change of a balance.
type Entry struct {
	UserID uuid.UUID
	// SourceKey names the cause, such as "purchase:<id>". A second entry with the same UserID and SourceKey is ignored.
	SourceKey string
	Amount    int32
	Reason    pointsapi.PointReason
	// Description is text for the user's history.
	Description string
}

// CreditBalance adds entry.Amount to a balance. A negative amount is a compensating entry, which may
// leave the balance negative. An amount of 0 is not recorded.
func CreditBalance(ctx context.Context, db database.Executor, entry Entry) error {
	if entry.Amount == 0 {
		return nil
	}
	err := pointsdb.New(db).CreateEntry(ctx, pointsdb.CreateEntryParams{
		ID: database.GenerateID(), UserID: entry.UserID, SourceKey: entry.SourceKey,
		Amount: entry.Amount, Reason: string(entry.Reason), Description: entry.Description,
	})
	if err != nil {
		return fmt.Errorf("create point entry %q of user %s: %w", entry.SourceKey, entry.UserID, err)
	}
	return nil
}

// CreditBalances is CreditBalance for any number of entries, in one statement.
func CreditBalances(ctx context.Context, db database.Executor, entries []Entry) error {
	var params pointsdb.CreateEntriesParams
	for _, entry := range entries {
		params.Ids = append(params.Ids, database.GenerateID())
		params.UserIds = append(params.UserIds, entry.UserID)
		params.SourceKeys = append(params.SourceKeys, entry.SourceKey)
		params.Amounts = append(params.Amounts, entry.Amount)
		params.Reasons = append(params.Reasons, string(entry.Reason))
		params.Descriptions = append(params.Descriptions, entry.Description)
	}
	if err := pointsdb.New(db).CreateEntries(ctx, params); err != nil {
		return fmt.Errorf("create %d point entries: %w", len(entries), err)
	}
	return nil
}

// DebitBalance subtracts entry.Amount, which is not negative, and returns the new balance.
// It returns a 422 when the balance is below a positive amount.
func DebitBalance(ctx context.Context, tx pgx.Tx, entry Entry) (int32, error) {
	queries := pointsdb.New(tx)
	balance, err := queries.LockBalance(ctx, entry.UserID)
	if err != nil {
		return 0, fmt.Errorf("lock balance of user %s: %w", entry.UserID, err)
	}
	if entry.Amount > 0 && balance < entry.Amount {
		return 0, apierror.NewRuleViolation("insufficient_points", fmt.Sprintf("Not enough points. You need %d more", entry.Amount-balance))
	}
	entry.Amount = -entry.Amount
	if err := CreditBalance(ctx, tx, entry); err != nil {
		return 0, err
	}
	return queries.LockBalance(ctx, entry.UserID)
}

// CreditDailyPost gives userID one point, once per UTC day.
func CreditDailyPost(ctx context.Context, db database.Executor, userID uuid.UUID) error {
	return CreditBalance(ctx, db, Entry{
		UserID:      userID,
		SourceKey:   "daily_post:" + time.Now().UTC().Format(time.DateOnly),
		Amount:      1,
		Reason:      ReasonDailyPost,
		Description: "First post of the day",
	})
}
