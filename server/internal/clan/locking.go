package clan

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/clan/clanapi"
	"homespawn/internal/clan/clandb"
	"homespawn/internal/database"
	"homespawn/internal/esport/esportapi"
)

var errNotCaptain = apierror.NewForbidden("not_captain", "Only the clan’s captain can do this")

// clanChange writes to a clan that is locked and not disbanded.
type clanChange func(tx pgx.Tx, clan clanapi.Clan) error

// LockAsCaptain keeps the roster of teamID from changing until tx ends, and returns a 403 unless the viewer is its captain.
func LockAsCaptain(ctx context.Context, tx pgx.Tx, teamID uuid.UUID) error {
	clan, err := lockClan(ctx, tx, teamID)
	if err == nil && !isCaptain(clan) {
		return errNotCaptain
	}
	return err
}

func (h *Handler) changeClan(ctx context.Context, teamID uuid.UUID, change clanChange) error {
	return pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		clan, err := lockClan(ctx, tx, teamID)
		if err != nil {
			return err
		}
		return change(tx, clan)
	})
}

func (h *Handler) changeClanAsCaptain(ctx context.Context, teamID uuid.UUID, change clanChange) error {
	return h.changeClan(ctx, teamID, func(tx pgx.Tx, clan clanapi.Clan) error {
		if !isCaptain(clan) {
			return errNotCaptain
		}
		return change(tx, clan)
	})
}

// lockClan reads the clan in a second statement, which sees the writes of the lock's previous holder.
func lockClan(ctx context.Context, tx pgx.Tx, teamID uuid.UUID) (clanapi.Clan, error) {
	if _, err := clandb.New(tx).LockClan(ctx, teamID); err != nil {
		return clanapi.Clan{}, database.ReplaceNoRows(err, errClanNotFound)
	}
	return loadClan(ctx, tx, teamID)
}

func isCaptain(clan clanapi.Clan) bool {
	return clan.OwnRole != nil && *clan.OwnRole == esportapi.TeamRoleCaptain
}
