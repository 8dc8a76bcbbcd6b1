package moderation

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"

	"homespawn/internal/httpapi"
	"homespawn/internal/viewer"
)

// InspectWrites is a middleware behind httpapi.Guard. It audits every write that requires
// the moderator role, and checks every JSON write of a member for blocked terms.
func (h *Handler) InspectWrites(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		sender := viewer.FromContext(r.Context())
		if r.Method == http.MethodGet || sender.IsGuest() {
			next.ServeHTTP(w, r)
			return
		}
		policy := httpapi.GetPolicy(r)
		fields, err := peekFields(r, policy)
		if err == nil && !sender.IsModerator {
			err = h.checkBlockedTerms(r.Context(), fields)
		}
		switch {
		case err != nil:
			httpapi.WriteError(w, r, err)
		case policy.Role != "":
			h.serveAudited(w, r, next, fields)
		default:
			next.ServeHTTP(w, r)
		}
	})
}

// peekFields returns the top-level fields of a JSON body, and leaves the body readable.
func peekFields(r *http.Request, policy httpapi.OperationPolicy) (map[string]any, error) {
	fields := map[string]any{}
	if policy.IsStreaming {
		return fields, nil
	}
	content, err := io.ReadAll(r.Body)
	if err != nil {
		return nil, httpapi.ConvertDecodingError(err)
	}
	r.Body = io.NopCloser(bytes.NewReader(content))
	decoder := json.NewDecoder(bytes.NewReader(content))
	decoder.UseNumber()         // An audit entry would show a large float64 with an exponent.
	_ = decoder.Decode(&fields) // The operation reports a malformed body.
	return fields, nil
}
