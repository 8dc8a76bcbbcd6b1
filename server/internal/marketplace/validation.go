package marketplace

import (
	"errors"
	"fmt"
	"regexp"

	"homespawn/internal/apierror"
	"homespawn/internal/marketplace/marketplaceapi"
	"homespawn/internal/markup"
)

const maxPhotoCount = 5

var (
	// pricePattern admits exactly the values that ads.price stores without rounding.
	pricePattern = regexp.MustCompile(`^\d{1,9}(\.\d{1,2})?$`)

	errInvalidPrice     = apierror.NewInvalidField("price", "invalid_price", "Enter a price of up to 9 digits and 2 decimals")
	errEmptyDescription = apierror.NewInvalidField("body", "body_empty", "Describe what you’re selling")
	errTooManyPhotos    = apierror.NewInvalidField("photoIds", "too_many_images", fmt.Sprintf("An ad can have up to %d photos", maxPhotoCount))
)

// validateAd returns the plain text of a valid ad's body.
func validateAd(input marketplaceapi.AdInput) (plainText string, err error) {
	document, err := markup.ParseBody(input.Body)
	switch {
	case errors.Is(err, markup.ErrEmptyBody):
		return "", errEmptyDescription
	case err != nil:
		return "", err
	case !pricePattern.MatchString(input.Price):
		return "", errInvalidPrice
	case len(input.PhotoIDs) > maxPhotoCount:
		return "", errTooManyPhotos
	default:
		return document.PlainText(), nil
	}
}
