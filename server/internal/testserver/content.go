package testserver

import (
	"testing"

	"homespawn/internal/article/articleapi"
	"homespawn/internal/marketplace/marketplaceapi"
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
