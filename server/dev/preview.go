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
	})(readSocketTokenFromQuery(next))
}

// readSocketTokenFromQuery authenticates a browser's WebSocket, which cannot send an Authorization header.
func readSocketTokenFromQuery(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if token := r.URL.Query().Get("token"); token != "" && r.URL.Path == "/ws" {
			r.Header.Set("Authorization", "Bearer "+token)
		}
		next.ServeHTTP(w, r)
	})
}
