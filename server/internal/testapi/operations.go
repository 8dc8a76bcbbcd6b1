// Package testapi reads the OpenAPI document for the tests and the benchmark that cover every operation.
package testapi

import (
	"cmp"
	"fmt"
	"maps"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

	"homespawn/api"
)

var pathParameterPattern = regexp.MustCompile(`([^/]+)/\{([^}]+)\}`)

// tableNames has the path segments and parameters whose table cannot be derived from their name.
var tableNames = map[string]string{
	"sections": "forum_sections", "items": "shop_items", "media": "uploads", "maps": "game_maps", "rankings": "ranking_tables",
	"clans": "teams", "photos": "memory_photos", "book-chapters": "book_entries", "recipients": "users", "authors": "users",
	"teamAs": "teams", "teamBs": "teams", "fromTeams": "teams", "toTeams": "teams", "quotedPosts": "posts", "targets": "memory_photos",
}

// LoadDocument returns the parsed OpenAPI document, which callers must not modify. It panics on an invalid one.
var LoadDocument = sync.OnceValue(func() *openapi3.T {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		panic(err)
	}
	return document
})

// Operation is an OpenAPI operation with its route.
type Operation struct {
	*openapi3.Operation
	Method  string
	Pattern string
}

// ListOperations returns the operations with one of methods, or all without any, ordered by operation ID.
func ListOperations(methods ...string) []Operation {
	var operations []Operation
	for pattern, pathItem := range LoadDocument().Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if len(methods) == 0 || slices.Contains(methods, method) {
				operations = append(operations, Operation{Operation: operation, Method: method, Pattern: pattern})
			}
		}
	}
	slices.SortFunc(operations, func(first, second Operation) int { return cmp.Compare(first.OperationID, second.OperationID) })
	return operations
}

// RequiresModerator reports whether the operation declares x-role.
func (o Operation) RequiresModerator() bool {
	return o.Extensions["x-role"] != nil
}

// GetTableName returns the likely table of a plural path segment or of a name such as "topicId". It may not exist.
func GetTableName(name string) string {
	if singular, isIDName := strings.CutSuffix(name, "Id"); isIDName {
		name = singular + "s"
	}
	return cmp.Or(tableNames[name], strings.ReplaceAll(name, "-", "_"))
}

// BuildPath fills each path parameter with the result of getID for its table.
func (o Operation) BuildPath(getID func(tableName string) string) string {
	return pathParameterPattern.ReplaceAllStringFunc(o.Pattern, func(part string) string {
		match := pathParameterPattern.FindStringSubmatch(part)
		switch segment, parameterName := match[1], match[2]; parameterName {
		case "date":
			return segment + "/2099-01-01"
		case "id":
			return segment + "/" + getID(GetTableName(segment))
		default:
			return segment + "/" + getID(GetTableName(parameterName))
		}
	})
}

// ListQueries returns one query per combination of the enum parameters' values.
// The other required parameters take their value from requiredValues.
func (o Operation) ListQueries(requiredValues map[string]string) []url.Values {
	queries := []url.Values{{}}
	for _, reference := range o.Parameters {
		parameter := reference.Value
		values := parameter.Schema.Value.Enum
		if len(values) == 0 && parameter.Required {
			values = []any{requiredValues[parameter.Name]}
		}
		if parameter.In != openapi3.ParameterInQuery || len(values) == 0 {
			continue
		}
		var extendedQueries []url.Values
		for _, query := range queries {
			for _, value := range values {
				extended := maps.Clone(query)
				extended.Set(parameter.Name, fmt.Sprint(value))
				extendedQueries = append(extendedQueries, extended)
			}
		}
		queries = extendedQueries
	}
	return queries
}
