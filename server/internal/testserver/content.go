package testserver

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"homespawn/internal/article/articleapi"
	"homespawn/internal/marketplace/marketplaceapi"
	"homespawn/internal/moderation/moderationapi"
)

// BuildNewsInput returns published news.
func BuildNewsInput(title string) articleapi.ArticleInput {
	return articleapi.ArticleInput{Kind: articleapi.ArticleKindNews, Title: title, Category: "Esport", Body: "Doors open at noon.", IsPublished: true}
}

// CreateArticle creates an article through the API.
func (c *Client) CreateArticle(t testing.TB, input articleapi.ArticleInput) articleapi.Article {
	t.Helper()
	return DecodeJSON[articleapi.Article](t, c.PostJSON(t, "/articles", input))
}

// BuildAdInput returns an ad without photos.
func BuildAdInput(title string) marketplaceapi.AdInput {
	return marketplaceapi.AdInput{Title: title, Body: "Barely used.", Price: "49.90", Currency: "EUR"}
}

// CreateAd creates an ad through the API.
func (c *Client) CreateAd(t testing.TB, input marketplaceapi.AdInput) marketplaceapi.Ad {
	t.Helper()
	return DecodeJSON[marketplaceapi.Ad](t, c.PostJSON(t, "/ads", input))
}

// HideContent hides a target through the API, as a new moderator.
func (s *Server) HideContent(t testing.TB, targetType string, targetID uuid.UUID) {
	t.Helper()
	input := moderationapi.ModerationDecisionInput{TargetType: targetType, TargetID: targetID, Decision: moderationapi.ModerationDecisionInputDecisionHide}
	s.CreateModerator(t).PostJSON(t, "/moderation-decisions", input).RequireStatus(t, http.StatusNoContent)
}
