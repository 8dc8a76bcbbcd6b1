package importer

import (
	"context"
	"regexp"
	"slices"
	"strings"

	"homespawn/internal/markup"
	"homespawn/internal/tokenizer"
)

// maxSearchTermCount keeps the terms of a very long legacy body below the 1 MB limit of a tsvector.
const maxSearchTermCount = 6000

var uppercaseLetterPattern = regexp.MustCompile(`[A-Z]`)

// column is a column of the staged table and the way its value is read from a line.
type column struct {
	// fieldName is the JSON field. The column's name is its snake_case form.
	fieldName string
	sqlType   string
	readValue func(ctx context.Context, row *sourceRow) (any, error)
	// referencedFileName names the file whose id the value must be.
	referencedFileName string
	// isAuthor marks the id of a user who, when unknown, becomes a former member.
	isAuthor bool
}

func (c column) getSQLName() string {
	return strings.ToLower(uppercaseLetterPattern.ReplaceAllString(c.fieldName, "_$0"))
}

// withDefault makes the field optional. defaultValue may be nil.
func (c column) withDefault(defaultValue any) column {
	readValue := c.readValue
	c.readValue = func(ctx context.Context, row *sourceRow) (any, error) {
		if !row.hasValue(c.fieldName) {
			return defaultValue, nil
		}
		return readValue(ctx, row)
	}
	return c
}

func defineColumn[T any](fieldName, sqlType string, readField func(r record, fieldName string) (T, error)) column {
	return column{fieldName: fieldName, sqlType: sqlType, readValue: func(_ context.Context, row *sourceRow) (any, error) {
		return readField(row.record, fieldName)
	}}
}

func defineText(fieldName string) column {
	return defineColumn(fieldName, "text", record.readText)
}

// defineTitle reads a single line of text that must have a visible character.
func defineTitle(fieldName string) column {
	return defineColumn(fieldName, "text", func(r record, fieldName string) (string, error) {
		text, err := r.readText(fieldName)
		if err == nil && markup.IsBlank(text) {
			err = r.newFieldError(fieldName, "some text")
		}
		return markup.CollapseWhitespace(text), err
	})
}

func defineEnum(fieldName string, allowedValues ...string) column {
	return defineColumn(fieldName, "text", func(r record, fieldName string) (string, error) {
		value := strings.ToLower(r.readScalar(fieldName))
		if !slices.Contains(allowedValues, value) {
			return "", r.newFieldError(fieldName, "one of "+strings.Join(allowedValues, ", "))
		}
		return value, nil
	})
}

func defineInteger(fieldName string) column {
	return defineColumn(fieldName, "integer", record.readInteger)
}

func defineFlag(fieldName string) column {
	return defineColumn(fieldName, "boolean", record.readBoolean).withDefault(false)
}

func defineDate(fieldName string) column {
	return defineColumn(fieldName, "date", record.readDate)
}

func defineTime(fieldName string) column {
	return column{fieldName: fieldName, sqlType: "timestamptz", readValue: func(_ context.Context, row *sourceRow) (any, error) {
		return row.readTime(fieldName, row.fileImport.TimeZone)
	}}
}

func defineReference(fieldName, referencedFileName string) column {
	reference := defineColumn(fieldName, `text COLLATE "C"`, record.readID)
	reference.referencedFileName = referencedFileName
	return reference
}

// defineAuthor gives all rows without the field one shared former member, whose legacy ID is empty.
func defineAuthor(fieldName string) column {
	author := defineReference(fieldName, "").withDefault("")
	author.isAuthor = true
	return author
}

// defineSearchTerms adds the column search_terms from the named fields. A field named "body" is markup.
func defineSearchTerms(fieldNames ...string) column {
	return defineColumn("searchTerms", "text[]", func(r record, _ string) ([]string, error) {
		var texts []string
		for _, fieldName := range fieldNames {
			text, _ := r.readText(fieldName) // The field's own column reports an error.
			if fieldName == "body" {
				text = markup.Parse(text).PlainText()
			}
			texts = append(texts, text)
		}
		terms := tokenizer.ListIndexTerms(strings.Join(texts, " "))
		return terms[:min(len(terms), maxSearchTermCount)], nil
	})
}
