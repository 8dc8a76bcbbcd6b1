package search

import (
	"context"
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/search/searchapi"
	"homespawn/internal/slice"
	"homespawn/internal/tokenizer"
	"homespawn/internal/user"
)

const (
	minQueryLength = 2
	maxQueryLength = 100
)

var errQueryLength = apierror.NewInvalidField("q", "invalid_field",
	fmt.Sprintf("A search has %d to %d characters", minQueryLength, maxQueryLength))

// criteria are the parameters of a request, and the tsquery literal of its text.
type criteria struct {
	searchapi.SearchContentParams
	searchQuery string
}

// match is a found row. buildResults sets the user, the snippet and the highlights of its result.
type match struct {
	result    searchapi.SearchResult
	userID    uuid.UUID
	plainText string
}

type findFunc func(ctx context.Context, db database.Executor, criteria criteria) (matches []match, nextCursor *string, err error)

var findFuncs = map[searchapi.SearchType]findFunc{
	searchapi.SearchTypeTopics: findTopics,
	searchapi.SearchTypePosts:  findPosts,
	searchapi.SearchTypeUsers:  findUsers,
	searchapi.SearchTypeNews:   findNews,
	searchapi.SearchTypeAds:    findAds,
}

// SearchContent returns one page of the rows of a type that the viewer may read and that match the query.
func (h *Handler) SearchContent(ctx context.Context, request searchapi.SearchContentRequestObject) (searchapi.SearchContentResponseObject, error) {
	params := request.Params
	params.Q = strings.TrimSpace(params.Q)
	if length := utf8.RuneCountInString(params.Q); length < minQueryLength || length > maxQueryLength {
		return nil, errQueryLength
	}
	searchQuery := tokenizer.BuildQuery(params.Q)
	// A text without words can still be the whole of a legacy username.
	if searchQuery == "" && params.Type != searchapi.SearchTypeUsers {
		return searchapi.SearchContent200JSONResponse{Items: []searchapi.SearchResult{}}, nil
	}
	matches, nextCursor, err := findFuncs[params.Type](ctx, h.pool, criteria{SearchContentParams: params, searchQuery: searchQuery})
	if err != nil {
		return nil, fmt.Errorf("search %s: %w", params.Type, err)
	}
	results, err := buildResults(ctx, h.pool, matches, params.Q)
	return searchapi.SearchContent200JSONResponse{Items: results, NextCursor: nextCursor}, err
}

func buildResults(ctx context.Context, db database.Executor, matches []match, query string) ([]searchapi.SearchResult, error) {
	users, err := user.LoadSummaries(ctx, db, slice.Map(matches, func(found match) uuid.UUID { return found.userID }))
	return slice.Map(matches, func(found match) searchapi.SearchResult {
		result := found.result
		result.User = users[found.userID]
		result.TitleParts = tokenizer.HighlightMatches(result.Title, query)
		result.SnippetParts = tokenizer.BuildSnippet(found.plainText, query)
		result.Snippet = tokenizer.JoinParts(result.SnippetParts)
		return result
	}), err
}
