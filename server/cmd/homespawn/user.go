package main

import (
	"context"
	"crypto/rand"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/spf13/cobra"

	"homespawn/internal/account"
	"homespawn/internal/auth"
	"homespawn/internal/database"
	"homespawn/internal/password"
	"homespawn/internal/user"
)

func newUserCommand() *cobra.Command {
	createCommand := &cobra.Command{
		Use:   "create USERNAME",
		Short: "Create a user and print a generated password",
		Args:  cobra.ExactArgs(1),
		RunE:  runUserCommand(createUser),
	}
	createCommand.Flags().String("role", user.RoleMember, "member or moderator")

	userCommand := &cobra.Command{Use: "user", Short: "Manage the users in the database at DATABASE_URL"}
	userCommand.AddCommand(createCommand, &cobra.Command{
		Use:   "set-role USERNAME member|moderator",
		Short: "Grant or remove moderator rights",
		Args:  cobra.ExactArgs(2),
		RunE:  runUserCommand(setUserRole),
	}, &cobra.Command{
		Use:   "create-reset-code USERNAME",
		Short: "Print a password reset code for a user without a verified email address",
		Args:  cobra.ExactArgs(1),
		RunE:  runUserCommand(createResetCode),
	})
	return userCommand
}

// userCommandFunc returns the text to print once tx has committed.
type userCommandFunc func(command *cobra.Command, tx pgx.Tx, arguments []string) (string, error)

func runUserCommand(run userCommandFunc) func(command *cobra.Command, arguments []string) error {
	return func(command *cobra.Command, arguments []string) error {
		return runWithPool(command.Context(), func(ctx context.Context, pool *pgxpool.Pool) error {
			output, err := database.RunTransaction(ctx, pool, func(tx pgx.Tx) (string, error) { return run(command, tx, arguments) })
			if err != nil {
				return fmt.Errorf("user %q: %w", arguments[0], err)
			}
			_, err = fmt.Fprintln(command.OutOrStdout(), output)
			return err
		})
	}
}

func createUser(command *cobra.Command, tx pgx.Tx, arguments []string) (string, error) {
	ctx, role := command.Context(), command.Flag("role").Value.String()
	if err := validateRole(role); err != nil {
		return "", err
	}
	username, err := user.ParseUsername(arguments[0])
	if err != nil {
		return "", err
	}
	userID, err := user.CreateUser(ctx, tx, user.NewUser{Username: username, Role: role})
	if err != nil {
		return "", err
	}
	generatedPassword := rand.Text()
	credential, err := password.CreateCredential(ctx, generatedPassword)
	if err != nil {
		return "", err
	}
	return fmt.Sprintf("Created %s %s\nPassword: %s", role, username, generatedPassword), auth.SetCredential(ctx, tx, userID, credential)
}

func setUserRole(command *cobra.Command, tx pgx.Tx, arguments []string) (string, error) {
	username, role := arguments[0], arguments[1]
	if err := validateRole(role); err != nil {
		return "", err
	}
	userID, err := user.FindUserID(command.Context(), tx, username)
	if err != nil {
		return "", err
	}
	return fmt.Sprintf("%s is now a %s", username, role), user.SetRole(command.Context(), tx, userID, role)
}

func createResetCode(command *cobra.Command, tx pgx.Tx, arguments []string) (string, error) {
	userID, err := user.FindUserID(command.Context(), tx, arguments[0])
	if err != nil {
		return "", err
	}
	code, err := account.CreateResetCode(command.Context(), tx, userID)
	return fmt.Sprintf("Enter it under Forgot password, I have a code, within %.0f hours\nCode: %s", account.OperatorCodeLifetime.Hours(), code), err
}

func validateRole(role string) error {
	if role != user.RoleMember && role != user.RoleModerator {
		return fmt.Errorf("role is %q; expected %s or %s", role, user.RoleMember, user.RoleModerator)
	}
	return nil
}
