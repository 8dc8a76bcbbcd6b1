package account

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"homespawn/internal/account/accountapi"
	"homespawn/internal/account/accountdb"
	"homespawn/internal/auth"
	"homespawn/internal/validation"
	"homespawn/internal/viewer"
)

// GetOwnEmail returns the viewer's address. No other operation discloses it.
func (h *Handler) GetOwnEmail(ctx context.Context, _ accountapi.GetOwnEmailRequestObject) (accountapi.GetOwnEmailResponseObject, error) {
	row, err := accountdb.New(h.pool).GetEmail(ctx, viewer.GetUserID(ctx))
	return accountapi.GetOwnEmail200JSONResponse{Email: row.Email, IsVerified: row.IsVerified}, err
}

// RequestEmailChange mails a code to an address. The stored address stays until the code is confirmed.
func (h *Handler) RequestEmailChange(ctx context.Context, request accountapi.RequestEmailChangeRequestObject) (accountapi.RequestEmailChangeResponseObject, error) {
	if h.mailSender == nil {
		return nil, errMailUnavailable
	}
	email, err := validation.ParseEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	userID := viewer.GetUserID(ctx)
	if err := auth.RequirePassword(ctx, h.pool, userID, request.Body.Password); err != nil {
		return nil, err
	}
	return accountapi.RequestEmailChange204Response{}, pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		return enqueueCode(ctx, tx, purposeEmailChange, userID, email)
	})
}

// ConfirmEmailChange stores the address that received the code, and revokes the codes mailed to the old one.
func (h *Handler) ConfirmEmailChange(ctx context.Context, request accountapi.ConfirmEmailChangeRequestObject) (accountapi.ConfirmEmailChangeResponseObject, error) {
	userID := viewer.GetUserID(ctx)
	attempt := codeAttempt{purpose: purposeEmailChange, subjectID: userID, typedCode: request.Body.Code}
	return accountapi.ConfirmEmailChange204Response{}, h.redeemCode(ctx, attempt, func(tx pgx.Tx, row accountdb.VerificationCode) error {
		if err := accountdb.New(tx).SetVerifiedEmail(ctx, accountdb.SetVerifiedEmailParams{ID: userID, Email: row.Email}); err != nil {
			return fmt.Errorf("set email of user %s: %w", userID, err)
		}
		return accountdb.New(tx).RevokeCodesOfSubject(ctx, userID)
	})
}
