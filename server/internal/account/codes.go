package account

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"regexp"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/account/accountdb"
	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/password"
)

// The values of verification_codes.purpose.
const (
	purposeRegistration  = "registration"
	purposeEmailChange   = "email_change"
	purposePasswordReset = "password_reset"
)

const maxCodeAttemptCount = 5

var (
	codeUpperBound = big.NewInt(100_000_000)
	nonDigit       = regexp.MustCompile(`\D`)

	errInvalidCode = apierror.NewInvalidField("code", "invalid_code", "This code is wrong or no longer works. Check it, or ask for a new one")
)

type deleteExpiredCodesArgs struct{}

func (deleteExpiredCodesArgs) Kind() string { return "delete_expired_verification_codes" }

// codeAttempt is a code as a user typed it, with any spaces or dashes.
type codeAttempt struct {
	purpose   string
	subjectID uuid.UUID
	typedCode string
}

// generateCode returns eight new digits for the row codeID and stores their hash.
// It returns pgx.ErrNoRows when the row has expired or was revoked.
func generateCode(ctx context.Context, db database.Executor, codeID uuid.UUID) (code string, row accountdb.VerificationCode, err error) {
	number, err := rand.Int(rand.Reader, codeUpperBound)
	if err != nil {
		return "", row, err
	}
	code = fmt.Sprintf("%08d", number)
	credential, err := password.CreateCredential(ctx, code)
	if err != nil {
		return "", row, err
	}
	row, err = accountdb.New(db).SetCodeHash(ctx, accountdb.SetCodeHashParams{ID: codeID, CodeHash: credential.Hash})
	return code, row, err
}

// redeemCode verifies attempt, and then revokes the code and calls write in one transaction.
func (h *Handler) redeemCode(ctx context.Context, attempt codeAttempt, write func(tx pgx.Tx, row accountdb.VerificationCode) error) error {
	// The attempt is committed before the comparison, so concurrent guesses cannot exceed the limit.
	row, err := accountdb.New(h.pool).CountCodeAttempt(ctx, accountdb.CountCodeAttemptParams{
		Purpose: attempt.purpose, SubjectID: attempt.subjectID, MaxAttemptCount: maxCodeAttemptCount,
	})
	if err != nil {
		return database.ReplaceNoRows(err, errInvalidCode)
	}
	stored := password.Credential{Scheme: password.SchemeArgon2id, Hash: *row.CodeHash}
	isMatch, err := password.VerifyPassword(ctx, stored, nonDigit.ReplaceAllString(attempt.typedCode, ""))
	if err != nil || !isMatch {
		return cmp.Or[error](err, errInvalidCode)
	}
	return pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		revokedCount, err := accountdb.New(tx).RevokeCode(ctx, row.ID)
		if err != nil || revokedCount == 0 {
			return cmp.Or[error](err, errInvalidCode)
		}
		return write(tx, row)
	})
}
