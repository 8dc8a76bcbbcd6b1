package esport

import (
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgconn"

	"homespawn/internal/apierror"
)

const (
	minYear = 1990
	maxYear = 2100
)

// errorsByConstraint holds the answers for the constraints that a request's values can violate.
var errorsByConstraint = map[string]error{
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
}

// replaceConstraintError returns the answer for the constraint that err violates, and err when there is none.
func replaceConstraintError(err error) error {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && errorsByConstraint[postgresError.ConstraintName] != nil {
		return errorsByConstraint[postgresError.ConstraintName]
	}
	return err
}

func requireSupportedYear(fieldName string, value time.Time) error {
	if value.Year() < minYear || value.Year() > maxYear {
		return apierror.NewInvalidField(fieldName, "invalid_date", fmt.Sprintf("Choose a date from %d to %d", minYear, maxYear))
	}
	return nil
}
