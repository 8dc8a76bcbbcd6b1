package importer

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"
)

const maxIDBytes = 200

var (
	integerPattern = regexp.MustCompile(`^(-?\d+)(\.0+)?$`)
	offsetLayouts  = []string{time.RFC3339, "2006-01-02T15:04:05Z0700", "2006-01-02T15:04:05Z07"}
	localLayouts   = []string{"2006-01-02T15:04:05", time.DateOnly}
)

// record is the JSON object of one line, by field name.
type record map[string]json.RawMessage

func parseRecord(content []byte) (record, error) {
	switch {
	case len(content) > maxLineBytes:
		return nil, fmt.Errorf("the line is longer than %d MiB", maxLineBytes>>20)
	case !utf8.Valid(content):
		return nil, errors.New("the line is not UTF-8; convert the file to UTF-8")
	}
	var fields record
	err := json.Unmarshal(content, &fields)
	if syntaxError, ok := errors.AsType[*json.SyntaxError](err); ok {
		return nil, fmt.Errorf("the line is not valid JSON: %w", syntaxError)
	}
	if fields == nil {
		return nil, errors.New("the line is not a JSON object; write one object per line")
	}
	return fields, nil
}

// hasValue reports whether the field is present, and neither null nor an empty string.
func (r record) hasValue(fieldName string) bool {
	value := string(r[fieldName])
	return value != "" && value != "null" && value != `""`
}

func (r record) newFieldError(fieldName, expectation string) error {
	if _, isPresent := r[fieldName]; !isPresent {
		return fmt.Errorf("%s is missing", fieldName)
	}
	return fmt.Errorf("%s is %.60s; expected %s", fieldName, r[fieldName], expectation)
}

// readText accepts a number too, as its literal: exports write a nickname such as 1337 that way.
func (r record) readText(fieldName string) (string, error) {
	value := r[fieldName]
	if len(value) > 0 && strings.ContainsRune("-0123456789", rune(value[0])) {
		return string(value), nil
	}
	var text *string
	if json.Unmarshal(value, &text) != nil || text == nil {
		return "", r.newFieldError(fieldName, "a string")
	}
	if strings.ContainsRune(*text, 0) {
		return "", fmt.Errorf("%s contains a NUL character", fieldName)
	}
	return *text, nil
}

// readScalar returns a string's trimmed content, or the literal of any other value.
func (r record) readScalar(fieldName string) string {
	if text, err := r.readText(fieldName); err == nil {
		return strings.TrimSpace(text)
	}
	return string(r[fieldName])
}

// readID returns the same text for 7, 7.0 and "7".
func (r record) readID(fieldName string) (string, error) {
	if match := integerPattern.FindSubmatch(r[fieldName]); match != nil && len(match[1]) <= maxIDBytes {
		return string(match[1]), nil
	}
	text, err := r.readText(fieldName)
	if text = strings.TrimSpace(text); err != nil || text == "" || len(text) > maxIDBytes {
		return "", r.newFieldError(fieldName, fmt.Sprintf("a number or a string of 1 to %d bytes", maxIDBytes))
	}
	return text, nil
}

func (r record) readInteger(fieldName string) (int32, error) {
	value, err := strconv.ParseInt(integerPattern.ReplaceAllString(r.readScalar(fieldName), "$1"), 10, 32)
	if err != nil {
		return 0, r.newFieldError(fieldName, "a 32-bit integer")
	}
	return int32(value), nil
}

func (r record) readBoolean(fieldName string) (bool, error) {
	value, err := strconv.ParseBool(r.readScalar(fieldName))
	if err != nil {
		return false, r.newFieldError(fieldName, "true or false")
	}
	return value, nil
}

func (r record) readDate(fieldName string) (time.Time, error) {
	value, err := time.Parse(time.DateOnly, r.readScalar(fieldName))
	if err != nil || value.Year() < 1970 {
		return value, r.newFieldError(fieldName, "a date such as 2004-10-31")
	}
	return value, nil
}

func (r record) readTime(fieldName string, timeZone *time.Location) (time.Time, error) {
	value, expectation := parseTime(r.readScalar(fieldName), timeZone)
	switch {
	case expectation != "":
		return value, r.newFieldError(fieldName, expectation)
	case value.Unix() < 0 || value.UTC().Year() > 9998:
		return value, r.newFieldError(fieldName, "a time from 1970 to 9998; a Unix time is in seconds")
	default:
		return value, nil
	}
}

// parseTime returns the time of text, or else a description of what was expected.
func parseTime(text string, timeZone *time.Location) (value time.Time, expectation string) {
	if seconds, err := strconv.ParseInt(strings.TrimSuffix(text, ".0"), 10, 48); err == nil {
		return time.Unix(seconds, 0), ""
	}
	text = strings.Replace(text, " ", "T", 1)
	for _, layout := range offsetLayouts {
		if value, err := time.Parse(layout, text); err == nil {
			return value, ""
		}
	}
	for _, layout := range localLayouts {
		value, err := time.ParseInLocation(layout, text, cmp.Or(timeZone, time.UTC))
		if err == nil && timeZone == nil {
			return value, "a UTC offset, or the --time-zone option"
		}
		if err == nil {
			return value, ""
		}
	}
	return value, "RFC 3339, Unix seconds, or a time such as 2004-10-31 02:30:00"
}
