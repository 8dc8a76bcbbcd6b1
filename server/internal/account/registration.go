package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/account/accountapi"
	"homespawn/internal/account/accountdb"
	"homespawn/internal/apierror"
	"homespawn/internal/auth"
	"homespawn/internal/auth/authapi"
	"homespawn/internal/database"
	"homespawn/internal/password"
	"homespawn/internal/user"
	"homespawn/internal/validation"
)

var errTermsNotAccepted = apierror.NewInvalidField("acceptsTerms", "terms_not_accepted", "Accept the terms to create an account")

// CreateRegistration stores a pending registration and mails its code.
func (h *Handler) CreateRegistration(ctx context.Context, request accountapi.CreateRegistrationRequestObject) (accountapi.CreateRegistrationResponseObject, error) {
	if h.mailSender == nil {
		return nil, errMailUnavailable
	}
	if !request.Body.AcceptsTerms {
		return nil, errTermsNotAccepted
	}
	username, err := parseAvailableUsername(ctx, h.pool, request.Body.Username)
	if err != nil {
		return nil, err
	}
	email, err := validation.ParseEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	credential, err := password.CreateCredential(ctx, request.Body.Password)
	if err != nil {
		return nil, err
	}
	params := accountdb.CreateRegistrationParams{ID: database.GenerateID(), Username: username, PasswordHash: credential.Hash}
	return accountapi.CreateRegistration201JSONResponse{ID: params.ID}, pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		if err := accountdb.New(tx).CreateRegistration(ctx, params); err != nil {
			return fmt.Errorf("create registration: %w", err)
		}
		return enqueueCode(ctx, tx, purposeRegistration, params.ID, email)
	})
}

// ConfirmRegistration turns a registration into a signed-in user.
func (h *Handler) ConfirmRegistration(ctx context.Context, request accountapi.ConfirmRegistrationRequestObject) (accountapi.ConfirmRegistrationResponseObject, error) {
	var session authapi.SignInResult
	attempt := codeAttempt{purpose: purposeRegistration, subjectID: request.ID, typedCode: request.Body.Code}
	err := h.redeemCode(ctx, attempt, func(tx pgx.Tx, row accountdb.VerificationCode) error {
		userID, err := createRegisteredUser(ctx, tx, request.ID, row.Email)
		if err != nil {
			return err
		}
		session, err = h.sessions.CreateSession(ctx, tx, userID, request.Body.DeviceName)
		return err
	})
	return accountapi.ConfirmRegistration200JSONResponse(session), err
}

func parseAvailableUsername(ctx context.Context, db database.Executor, typedUsername string) (string, error) {
	username, err := user.ParseUsername(typedUsername)
	if err != nil {
		return "", err
	}
	switch _, err := user.FindUserID(ctx, db, username); {
	case errors.Is(err, user.ErrNotFound):
		return username, nil
	case err != nil:
		return "", err
	default:
		return "", user.ErrUsernameTaken
	}
}

func createRegisteredUser(ctx context.Context, tx pgx.Tx, registrationID uuid.UUID, email *string) (uuid.UUID, error) {
	queries := accountdb.New(tx)
	registration, err := queries.DeleteRegistration(ctx, registrationID)
	if err != nil {
		return uuid.Nil, fmt.Errorf("delete registration %s: %w", registrationID, err)
	}
	userID, err := user.CreateUser(ctx, tx, user.NewUser{Username: registration.Username, Email: email, Role: user.RoleMember})
	if err != nil {
		return uuid.Nil, err
	}
	if err := queries.CompleteRegistration(ctx, accountdb.CompleteRegistrationParams{ID: userID, TermsAcceptedAt: registration.CreatedAt}); err != nil {
		return uuid.Nil, fmt.Errorf("complete registration of user %s: %w", userID, err)
	}
	return userID, auth.SetCredential(ctx, tx, userID, password.Credential{Scheme: password.SchemeArgon2id, Hash: registration.PasswordHash})
}
