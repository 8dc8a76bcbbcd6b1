package main

import (
	"net/http"

	"github.com/go-chi/cors"
)

// allowBrowserPreview admits the preview, which is served from Metro's port and so from another origin.
func allowBrowserPreview(next http.Handler) http.Handler {
	return cors.Handler(cors.Options{
		AllowedOrigins: []string{"http://localhost:*", "http://127.0.0.1:*"},
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
	})(next)
}
