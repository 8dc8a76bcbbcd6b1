package main

import (
	"encoding/base64"
	"fmt"
	"maps"
	"math"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homespawn/internal/testapi"
	"homespawn/internal/testserver"
)

var (
	malformedBodies = []string{"", "{", "null", "[]", "{}", strings.Repeat("[", 100_000), `{"body":"` + strings.Repeat("x", 300_000) + `"}`}
	badQueryValues  = []string{
		"\x00", "a\x00b", "\xff\xfe", "-1", "0", "2147483647", "99999999999999999999", "%_\\'", uuid.NewString(),
		base64.RawURLEncoding.EncodeToString([]byte(`{"time":"0001-01-01T00:00:00Z","text":"\u0000"}`)),
	}
	badValuesByType = map[string][]any{
		"string":    {"", "a\x00b", strings.Repeat("ž", 20_001)},
		"uuid":      {uuid.NewString(), uuid.Nil},
		"date-time": {"0000-01-01T00:00:00+23:00", "9999-12-31T23:59:59-23:00"},
		"date":      {"0000-01-01", "9999-12-31"},
		"integer":   {-1, math.MinInt32, math.MaxInt32, math.MaxInt64},
	}
)

// seededServer builds plausible requests from the seed's rows, so that bad values get past the first lookup.
type seededServer struct {
	*testserver.Server
	t *testing.T
}

func (s seededServer) getStoredID(tableName string) string {
	const hasIDQuery = "SELECT EXISTS (SELECT FROM pg_attribute WHERE attrelid = to_regclass($1) AND attname = 'id')"
	if !testserver.QueryValue[bool](s.t, s.Server, hasIDQuery, tableName) {
		return uuid.NewString()
	}
	return testserver.QueryValue[string](s.t, s.Server, "SELECT coalesce(min(id::text), gen_random_uuid()::text) FROM "+tableName)
}

// buildValues returns a plausible value of schema, and copies of it that have one bad part each.
func (s seededServer) buildValues(name string, schema *openapi3.Schema) (plausible any, variants []any) {
	switch {
	case len(schema.AllOf) == 1:
		return s.buildValues(name, schema.AllOf[0].Value)
	case len(schema.Enum) > 0:
		return schema.Enum[0], []any{"unknown"}
	case schema.Type.Is("array"):
		item, itemVariants := s.buildValues(strings.TrimSuffix(name, "s"), schema.Items.Value)
		for _, variant := range append(itemVariants, nil) {
			variants = append(variants, []any{variant})
		}
		return []any{item}, append(variants, []any{item, item})
	case len(schema.Properties) > 0:
		return s.buildObjects(schema)
	case schema.Format == "uuid":
		return s.getStoredID(testapi.GetTableName(name)), badValuesByType["uuid"]
	case schema.Format == "date-time":
		return time.Now().Add(time.Hour), badValuesByType["date-time"]
	case schema.Format == "date":
		return "2004-10-31", badValuesByType["date"]
	case name == "year":
		return 2004, badValuesByType["integer"]
	case schema.Type.Is("integer"):
		return 1, badValuesByType["integer"]
	case schema.Type.Is("boolean"):
		return false, nil
	default:
		return "12345", badValuesByType["string"]
	}
}

func (s seededServer) buildObjects(schema *openapi3.Schema) (plausible map[string]any, variants []any) {
	plausible = map[string]any{}
	variantsByName := map[string][]any{}
	for name, property := range schema.Properties {
		var value any
		if value, variantsByName[name] = s.buildValues(name, property.Value); slices.Contains(schema.Required, name) {
			plausible[name] = value
		}
	}
	for _, name := range slices.Sorted(maps.Keys(variantsByName)) {
		for _, value := range append(slices.Clone(variantsByName[name]), nil) {
			variant := maps.Clone(plausible)
			variant[name] = value
			variants = append(variants, variant)
		}
	}
	return plausible, variants
}

func (s seededServer) sendBadRequests(client *testserver.Client, operation testapi.Operation) {
	checkResponse := func(input any, response *testserver.Response) {
		assert.NotEqual(s.t, http.StatusInternalServerError, response.Status, "input: %.300q", fmt.Sprint(input))
	}
	query := operation.ListQueries(map[string]string{"q": "dust", "revision": "1", "targetType": "photo", "targetId": s.getStoredID("memory_photos")})[0]
	storedPath := operation.BuildPath(s.getStoredID)
	var body any
	if operation.RequestBody != nil && operation.RequestBody.Value.Content["application/json"] != nil {
		var variants []any
		body, variants = s.buildValues("", operation.RequestBody.Value.Content["application/json"].Schema.Value)
		for _, variant := range variants {
			checkResponse(variant, client.SendJSON(s.t, operation.Method, storedPath+"?"+query.Encode(), variant))
		}
	}
	if operation.RequestBody != nil {
		for _, content := range malformedBodies {
			checkResponse(content, client.SendRequest(s.t, operation.Method, storedPath+"?"+query.Encode(), "application/json", strings.NewReader(content)))
		}
	}
	paths := []string{operation.BuildPath(func(string) string { return uuid.NewString() }) + "?" + query.Encode()}
	for _, parameter := range operation.Parameters {
		for _, value := range badQueryValues {
			if badQuery := maps.Clone(query); parameter.Value.In == openapi3.ParameterInQuery {
				badQuery.Set(parameter.Value.Name, value)
				paths = append(paths, storedPath+"?"+badQuery.Encode())
			}
		}
	}
	for _, path := range paths {
		checkResponse(path, client.SendJSON(s.t, operation.Method, path, body))
	}
}

func TestNoOperationAnswersBadInputWithServerError(t *testing.T) {
	t.Chdir("..") // seedDirectory is relative to the server directory.
	server := testserver.New(t)
	require.NoError(t, pgx.BeginFunc(t.Context(), server.Pool, func(tx pgx.Tx) error { return insertSeedRows(t.Context(), tx) }))
	// As the captain of the oldest team and a moderator, this user passes most permission checks.
	user := &testserver.Client{Server: server}
	user.UserID = testserver.QueryValue[uuid.UUID](t, server, "UPDATE users SET role = 'moderator' WHERE username = 'Brokkr' RETURNING id")

	for _, operation := range testapi.ListOperations() {
		t.Run(operation.OperationID, func(t *testing.T) {
			seededServer{Server: server, t: t}.sendBadRequests(user.OpenSession(t), operation)
		})
	}
}
