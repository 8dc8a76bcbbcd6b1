package moderation

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/markup"
	"homespawn/internal/moderation/moderationapi"
	"homespawn/internal/moderation/moderationdb"
	"homespawn/internal/slice"
	"homespawn/internal/tokenizer"
)

const maxTermLength = 100

// checkedFieldNames are the request fields whose text other members read.
var checkedFieldNames = []string{"title", "body", "name", "tag", "description", "bio", "game", "mapName", "note"}

// GetBlockedTerms returns all blocked terms.
func (h *Handler) GetBlockedTerms(ctx context.Context, _ moderationapi.GetBlockedTermsRequestObject) (moderationapi.GetBlockedTermsResponseObject, error) {
	terms, err := moderationdb.New(h.pool).ListBlockedTerms(ctx)
	return moderationapi.GetBlockedTerms200JSONResponse{Terms: terms}, err
}

// UpdateBlockedTerms takes changes rather than a list, so that two moderators do not overwrite each other.
func (h *Handler) UpdateBlockedTerms(ctx context.Context, request moderationapi.UpdateBlockedTermsRequestObject) (moderationapi.UpdateBlockedTermsResponseObject, error) {
	addedTerms := slice.Map(request.Body.AddedTerms, markup.CollapseWhitespace)
	for _, term := range addedTerms {
		if tokenizer.FoldWords(term) == "" || utf8.RuneCountInString(term) > maxTermLength {
			return nil, apierror.NewRuleViolation("invalid_term", fmt.Sprintf("“%.30s” must have a letter or digit, and at most %d characters", term, maxTermLength))
		}
	}
	return moderationapi.UpdateBlockedTerms204Response{}, pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		queries := moderationdb.New(tx)
		if err := queries.DeleteBlockedTerms(ctx, slice.Map(request.Body.RemovedTerms, tokenizer.FoldWords)); err != nil {
			return fmt.Errorf("delete blocked terms: %w", err)
		}
		return queries.CreateBlockedTerms(ctx, moderationdb.CreateBlockedTermsParams{TermKeys: slice.Map(addedTerms, tokenizer.FoldWords), Terms: addedTerms})
	})
}

// findBlockedTerms returns one blocked term for each of paddedTexts that has any.
func (h *Handler) findBlockedTerms(ctx context.Context, paddedTexts []string) (map[string]string, error) {
	rows, err := moderationdb.New(h.pool).FindBlockedTerms(ctx, paddedTexts)
	termsByText := make(map[string]string, len(rows))
	for _, row := range rows {
		termsByText[row.PaddedText] = row.Term
	}
	return termsByText, err
}

// checkBlockedTerms returns a 422 when a checked field has a blocked term as whole words.
func (h *Handler) checkBlockedTerms(ctx context.Context, fields map[string]any) error {
	texts := collectCheckedTexts("", fields)
	if len(texts) == 0 {
		return nil
	}
	foldedTexts := slice.Map(slices.Compact(texts), tokenizer.FoldWords)
	paddedText := " " + strings.Join(foldedTexts, " / ") + " "
	termsByText, err := h.blockedTermFinder.Submit(ctx, paddedText)
	term, isBlocked := termsByText[paddedText]
	if !isBlocked {
		return err
	}
	return apierror.NewRuleViolation("blocked_term", fmt.Sprintf("“%s” isn’t allowed here. Remove it and try again", term))
}

// collectCheckedTexts returns the text of each checked field in the decoded JSON value of fieldName, at any depth.
func collectCheckedTexts(fieldName string, value any) (texts []string) {
	switch value := value.(type) {
	case map[string]any:
		for name, fieldValue := range value {
			texts = append(texts, collectCheckedTexts(name, fieldValue)...)
		}
	case []any:
		for _, item := range value {
			texts = append(texts, collectCheckedTexts(fieldName, item)...)
		}
	case string:
		// encoding/json also ignores the case of field names.
		if slices.ContainsFunc(checkedFieldNames, func(name string) bool { return strings.EqualFold(name, fieldName) }) {
			// The source has link addresses and quotes; the plain text joins a word that tags split.
			texts = []string{value, markup.Parse(value).PlainText()}
		}
	}
	return texts
}
