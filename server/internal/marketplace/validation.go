package marketplace

import (
	"errors"
	"fmt"
	"regexp"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/marketplace/marketplaceapi"
	"homespawn/internal/marketplace/marketplacedb"
	"homespawn/internal/markup"
	"homespawn/internal/tokenizer"
)

const maxPhotoCount = 5

var (
	// pricePattern admits exactly the values that ads.price stores without rounding.
	pricePattern = regexp.MustCompile(`^\d{1,9}(\.\d{1,2})?$`)

	errInvalidPrice     = apierror.NewInvalidField("price", "invalid_price", "Enter a price of up to 9 digits and 2 decimals")
	errEmptyDescription = apierror.NewInvalidField("body", "body_empty", "Describe what you’re selling")
	errTooManyPhotos    = apierror.NewInvalidField("photoIds", "too_many_images", fmt.Sprintf("An ad can have up to %d photos", maxPhotoCount))
)

// parseAdContent validates input and returns the column values of adID.
func parseAdContent(adID uuid.UUID, input marketplaceapi.AdInput) (content marketplacedb.UpdateAdParams, err error) {
	document, err := markup.ParseBody(input.Body)
	switch {
	case errors.Is(err, markup.ErrEmptyBody):
		return content, errEmptyDescription
	case err != nil:
		return content, err
	case !pricePattern.MatchString(input.Price):
		return content, errInvalidPrice
	case len(input.PhotoIDs) > maxPhotoCount:
		return content, errTooManyPhotos
	}
	return marketplacedb.UpdateAdParams{
		ID:          adID,
		Title:       markup.CollapseWhitespace(input.Title),
		Body:        input.Body,
		Price:       input.Price,
		Currency:    input.Currency,
		SearchTerms: tokenizer.ListIndexTerms(input.Title + " " + document.PlainText()),
	}, nil
}
