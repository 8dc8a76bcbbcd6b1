package database

import (
	"errors"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// HasErrorCode reports whether err is a PostgreSQL error with the SQLSTATE code.
func HasErrorCode(err error, code string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == code
}

// IsUniqueViolation reports whether err is the violation of a unique constraint.
func IsUniqueViolation(err error) bool {
	return HasErrorCode(err, pgerrcode.UniqueViolation)
}

// ReplaceNoRows returns replacement when err is pgx.ErrNoRows, and err otherwise.
func ReplaceNoRows(err, replacement error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return replacement
	}
	return err
}
