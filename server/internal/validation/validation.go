// Package validation holds the rules for request fields that several features share and no validate tag expresses.
package validation

import (
	"fmt"
	"strings"
	"time"

	"homespawn/internal/apierror"
	"homespawn/internal/httpapi"
	"homespawn/internal/markup"
)

const maxLeadDays = 90

var errEditConflict = apierror.NewRuleViolation("edit_conflict", "Someone else has changed this in the meantime")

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

// ValidateOptionalBody applies the rules of markup.ParseBody to a body that may also be blank.
func ValidateOptionalBody(body string) error {
	if markup.IsBlank(body) {
		return nil
	}
	_, err := markup.ParseBody(body)
	return err
}

// ParseEmail returns typedEmail without surrounding whitespace, which a keyboard's suggestion adds, or a 422.
func ParseEmail(typedEmail string) (string, error) {
	input := struct {
		Email string `json:"email" validate:"email"`
	}{Email: strings.TrimSpace(typedEmail)}
	return input.Email, httpapi.ValidateStruct(input)
}

// NormalizeSearchText returns the optional filter parameter of a list in the form in which names are stored.
func NormalizeSearchText(searchText *string) string {
	if searchText == nil {
		return ""
	}
	return markup.CollapseWhitespace(*searchText)
}
