package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/account/accountapi"
	"homespawn/internal/account/accountdb"
	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/jobs"
	"homespawn/internal/mail"
)

const (
	mailedCodeLifetime = 30 * time.Minute
	maxCodesPerHour    = 5
)

// The mail holds no text that a user wrote, since anybody can have one sent to any address.
const codeMailBody = `Your Homespawn code is %s

Enter it in the app within %.0f minutes. Never give it to anyone else.

If you didn't ask for it, you can ignore this email.
`

var codeMailSubjects = map[string]string{
	purposeRegistration:  "Finish creating your Homespawn account",
	purposeEmailChange:   "Confirm your email address for Homespawn",
	purposePasswordReset: "Reset your Homespawn password",
}

var (
	errMailUnavailable = apierror.NewRuleViolation("mail_unavailable", "This is unavailable, because this community doesn’t send email yet")
	errTooManyCodes    = apierror.NewRateLimited("too_many_codes",
		fmt.Sprintf("Too many codes were sent to this address. The limit is %d an hour", maxCodesPerHour), time.Hour)
)

// sendCodeArgs holds no code: the worker generates it, so that it is never stored in plain text.
type sendCodeArgs struct {
	CodeID uuid.UUID `json:"codeId"`
}

func (sendCodeArgs) Kind() string { return "send_verification_code" }

// GetAccountOptions tells the app whether codes can be mailed.
func (h *Handler) GetAccountOptions(context.Context, accountapi.GetAccountOptionsRequestObject) (accountapi.GetAccountOptionsResponseObject, error) {
	return accountapi.GetAccountOptions200JSONResponse{IsMailAvailable: h.mailSender != nil}, nil
}

// enqueueCode replaces the code of subjectID for purpose with one that a job mails to email.
func enqueueCode(ctx context.Context, tx pgx.Tx, purpose string, subjectID uuid.UUID, email string) error {
	queries := accountdb.New(tx)
	if err := queries.LockEmailAddress(ctx, email); err != nil {
		return fmt.Errorf("lock email address: %w", err)
	}
	recentCount, err := queries.CountRecentCodes(ctx, accountdb.CountRecentCodesParams{Email: email, Purpose: purpose})
	if err != nil {
		return fmt.Errorf("count recent %s codes: %w", purpose, err)
	}
	if recentCount >= maxCodesPerHour {
		return errTooManyCodes
	}
	params := accountdb.CreateCodeParams{
		ID: database.GenerateID(), Purpose: purpose, SubjectID: subjectID, Email: &email, ExpiresAt: time.Now().Add(mailedCodeLifetime),
	}
	if err := queries.CreateCode(ctx, params); err != nil {
		return fmt.Errorf("create %s code for %s: %w", purpose, subjectID, err)
	}
	return jobs.EnqueueJob(ctx, tx, sendCodeArgs{CodeID: params.ID})
}

func (h *Handler) sendCode(ctx context.Context, args sendCodeArgs) error {
	if h.mailSender == nil {
		return errMailUnavailable
	}
	code, row, err := generateCode(ctx, h.pool, args.CodeID)
	if err != nil {
		return database.ReplaceNoRows(err, nil)
	}
	return h.mailSender.SendMail(ctx, mail.Message{
		To: *row.Email, Subject: codeMailSubjects[row.Purpose], Body: fmt.Sprintf(codeMailBody, code, time.Until(row.ExpiresAt).Minutes()),
	})
}
