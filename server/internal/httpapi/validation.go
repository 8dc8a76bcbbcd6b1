package httpapi

import (
	"errors"
	"reflect"
	"regexp"
	"strings"

	"github.com/go-playground/validator/v10"

	"homespawn/internal/apierror"
	"homespawn/internal/markup"
)

var (
	structValidator = newStructValidator()
	uppercaseLetter = regexp.MustCompile(`[A-Z]`)
)

// newStructValidator adds two tags: notblank, for text with a visible character, and enum, for a generated enum type.
func newStructValidator() *validator.Validate {
	validate := validator.New(validator.WithRequiredStructEnabled())
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	err := errors.Join(
		validate.RegisterValidation("notblank", func(field validator.FieldLevel) bool {
			return !markup.IsBlank(field.Field().String())
		}),
		validate.RegisterValidation("enum", func(field validator.FieldLevel) bool {
			return field.Field().Interface().(interface{ Valid() bool }).Valid()
		}),
	)
	if err != nil {
		panic(err)
	}
	return validate
}

// ValidateStruct checks the validate tags of value and returns a 422 with one message per invalid field.
func ValidateStruct(value any) error {
	err := structValidator.Struct(value)
	fieldErrors, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	apiError := apierror.NewInvalidField(fieldErrors[0].Field(), "invalid_field", formatFieldError(fieldErrors[0]))
	for _, fieldError := range fieldErrors[1:] {
		apiError.Fields[fieldError.Field()] = formatFieldError(fieldError)
	}
	return apiError
}

func formatFieldError(fieldError validator.FieldError) string {
	label := formatFieldLabel(fieldError.Field())
	switch fieldError.Tag() {
	case "required", "notblank":
		return label + " is required"
	case "max":
		return label + " must be at most " + formatLimit(fieldError)
	case "min":
		return label + " must be at least " + formatLimit(fieldError)
	default:
		return label + " is not valid"
	}
}

func formatLimit(fieldError validator.FieldError) string {
	switch fieldError.Kind() {
	case reflect.String:
		return fieldError.Param() + " characters"
	case reflect.Slice:
		return fieldError.Param() + " items"
	default:
		return fieldError.Param()
	}
}

// formatFieldLabel turns a JSON field name such as "postNumber" into "Post number".
func formatFieldLabel(fieldName string) string {
	return strings.ToUpper(fieldName[:1]) + strings.ToLower(uppercaseLetter.ReplaceAllString(fieldName[1:], " $0"))
}
