package esport

import (
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgconn"

	"homespawn/internal/apierror"
)

const (
	minYear     = 1990
	maxYear     = 2100
	maxLeadDays = 90
)

var (
	errEditConflict     = apierror.NewRuleViolation("edit_conflict", "Someone else has changed this in the meantime")
	errImageUnavailable = apierror.NewRuleViolation("upload_unavailable", "The image is no longer available. Remove it and add it again")
)

// errorsByConstraint holds the answers for the constraints that a request's values can violate.
var errorsByConstraint = map[string]error{
	"game_maps_artwork_id_fkey":  errImageUnavailable,
	"game_maps_name_key":         apierror.NewInvalidField("name", "map_name_taken", "A map with this name already exists"),
	"matches_distinct_teams":     apierror.NewInvalidField("teamBId", "same_team", "Choose two different teams"),
	"matches_team_a_id_fkey":     errTeamNotFound,
	"matches_team_b_id_fkey":     errTeamNotFound,
	"matches_tournament_id_fkey": ErrTournamentNotFound,
	"players_user_id_key":        apierror.NewInvalidField("username", "user_already_linked", "This member is linked to another player"),
	"ranking_tables_filter_key":  apierror.NewInvalidField("period", "ranking_exists", "This game and region already have a ranking for that month"),
	"rankings_pkey":              apierror.NewRuleViolation("team_ranked_twice", "A team can be in a ranking only once"),
	"rankings_team_id_fkey":      errTeamNotFound,
	"team_members_check":         apierror.NewInvalidField("date", "left_before_joining", "The player joined that team after this date"),
	"team_members_team_id_fkey":  errTeamNotFound,
	"teams_logo_id_fkey":         errImageUnavailable,
	"tournaments_cover_id_fkey":  errImageUnavailable,
}

// replaceConstraintError returns the answer for the constraint that err violates, and err when there is none.
func replaceConstraintError(err error) error {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && errorsByConstraint[postgresError.ConstraintName] != nil {
		return errorsByConstraint[postgresError.ConstraintName]
	}
	return err
}

// RequireRevision refuses an edit whose baseRevision is not the storedRevision that it replaces.
func RequireRevision(storedRevision, baseRevision int32) error {
	if storedRevision != baseRevision {
		return errEditConflict
	}
	return nil
}

// RequireNearFuture refuses a value of the request field fieldName that is not within the next maxLeadDays.
func RequireNearFuture(fieldName string, value time.Time) error {
	if now := time.Now(); value.Before(now) || value.After(now.AddDate(0, 0, maxLeadDays)) {
		return apierror.NewInvalidField(fieldName, "invalid_date", fmt.Sprintf("Choose a time within the next %d days", maxLeadDays))
	}
	return nil
}

func requireSupportedYear(fieldName string, value time.Time) error {
	if value.Year() < minYear || value.Year() > maxYear {
		return apierror.NewInvalidField(fieldName, "invalid_date", fmt.Sprintf("Choose a date from %d to %d", minYear, maxYear))
	}
	return nil
}
