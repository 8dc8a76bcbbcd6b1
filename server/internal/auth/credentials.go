package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/auth/authdb"
	"homespawn/internal/database"
	"homespawn/internal/password"
	"homespawn/internal/user"
)

var errWrongPassword = apierror.NewInvalidField("password", "wrong_password", "This isn’t your current password")

// RequirePassword returns a 422 for the request field "password" unless typedPassword is that of userID.
func RequirePassword(ctx context.Context, db database.Executor, userID uuid.UUID, typedPassword string) error {
	row, err := authdb.New(db).GetCredential(ctx, userID)
	if err != nil {
		return database.ReplaceNoRows(err, errWrongPassword)
	}
	isMatch, err := password.VerifyPassword(ctx, buildCredential(row), typedPassword)
	if err == nil && !isMatch {
		return errWrongPassword
	}
	return err
}

// SetCredential stores a credential from password.CreateCredential and clears the legacy flag of userID.
func SetCredential(ctx context.Context, db database.Executor, userID uuid.UUID, credential password.Credential) error {
	params := authdb.SetCredentialParams{UserID: userID, Scheme: credential.Scheme, Hash: credential.Hash}
	if err := authdb.New(db).SetCredential(ctx, params); err != nil {
		return fmt.Errorf("set credential of user %s: %w", userID, err)
	}
	return user.ClearLegacyFlag(ctx, db, userID)
}

// verifyCredential returns the user whom usernameKey and typedPassword identify, or errWrongCredentials.
// It replaces a matching legacy credential with an Argon2id one.
func verifyCredential(ctx context.Context, tx pgx.Tx, usernameKey, typedPassword string) (uuid.UUID, error) {
	row, err := authdb.New(tx).LockCredentialByUsername(ctx, usernameKey)
	if err != nil {
		return uuid.Nil, database.ReplaceNoRows(err, errWrongCredentials)
	}
	stored := buildCredential(row)
	isMatch, err := password.VerifyPassword(ctx, stored, typedPassword)
	switch {
	case err != nil:
		return uuid.Nil, fmt.Errorf("verify credential of user %s: %w", row.UserID, err)
	case !isMatch:
		return uuid.Nil, errWrongCredentials
	case stored.Scheme == password.SchemeArgon2id:
		return row.UserID, nil
	}
	migrated, err := password.CreateCredential(ctx, typedPassword)
	if err != nil {
		return uuid.Nil, err
	}
	return row.UserID, SetCredential(ctx, tx, row.UserID, migrated)
}

func buildCredential(row authdb.Credential) password.Credential {
	return password.Credential{Scheme: row.Scheme, Hash: row.Hash, Salt: row.Salt, Charset: row.Charset, InputTransform: row.InputTransform}
}
