package httpapi

import (
	"cmp"
	"context"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"homespawn/internal/apierror"
	"homespawn/internal/config"
	"homespawn/internal/viewer"
)

const (
	defaultMaxBodyBytes = 256 << 10
	requestTimeout      = 15 * time.Second
	streamingTimeout    = 2 * time.Hour
)

var (
	// ErrSignInRequired answers a request that needs a session and has none, or whose token is invalid.
	ErrSignInRequired = apierror.New(http.StatusUnauthorized, "sign_in_required", "Sign in to continue")

	errModeratorRequired = apierror.NewForbidden("moderator_required", "Only moderators can do this")
)

// AuthenticateFunc returns the viewer that a bearer token identifies.
type AuthenticateFunc func(ctx context.Context, token string) (viewer.Viewer, error)

// Guard enforces the security and limits that the OpenAPI document declares for each operation.
type Guard struct {
	config            config.Config
	policies          map[string]OperationPolicy
	authenticateToken AuthenticateFunc
	addressLimiter    *httprate.RateLimiter
	writeLimiter      *httprate.RateLimiter
}

// NewGuard returns a Guard with the rate limits of config.
func NewGuard(config config.Config, authenticateToken AuthenticateFunc) (*Guard, error) {
	policies, err := loadPolicies()
	if err != nil {
		return nil, err
	}
	withoutHeaders := httprate.WithResponseHeaders(httprate.ResponseHeaders{})
	return &Guard{
		config:            config,
		policies:          policies,
		authenticateToken: authenticateToken,
		addressLimiter:    httprate.NewRateLimiter(config.LoginRateLimit, time.Minute, withoutHeaders),
		writeLimiter:      httprate.NewRateLimiter(config.WriteRateLimit, time.Minute, withoutHeaders),
	}, nil
}

// AuthorizeRequest is a middleware that runs after routing and before the request is decoded.
// It denies a route that the OpenAPI document does not declare.
func (g *Guard) AuthorizeRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		policy, isDeclared := g.policies[GetRouteName(r)]
		if !isDeclared {
			WriteError(w, r, ErrRouteNotFound)
			return
		}
		ctx, cancel := context.WithTimeout(r.Context(), applyTimeout(w, policy))
		defer cancel()

		sender, err := g.authorizeViewer(ctx, r.Header.Get("Authorization"), policy)
		r = r.WithContext(viewer.NewContext(ctx, sender))
		if err != nil {
			WriteError(w, r, err)
			return
		}
		if err := g.checkRateLimit(w, r, policy); err != nil {
			WriteError(w, r, err)
			return
		}
		r.Body = http.MaxBytesReader(w, r.Body, cmp.Or(policy.MaxBodyBytes, defaultMaxBodyBytes))
		next.ServeHTTP(w, r)
	})
}

// applyTimeout returns the operation's timeout, and extends the connection's deadlines for a streaming one.
func applyTimeout(w http.ResponseWriter, policy OperationPolicy) time.Duration {
	if !policy.IsStreaming {
		return requestTimeout
	}
	// These fail only for a writer without a connection, which has no deadline to extend.
	controller := http.NewResponseController(w)
	_ = controller.SetReadDeadline(time.Now().Add(streamingTimeout))
	_ = controller.SetWriteDeadline(time.Now().Add(streamingTimeout))
	return streamingTimeout
}

func (g *Guard) authorizeViewer(ctx context.Context, authorization string, policy OperationPolicy) (sender viewer.Viewer, err error) {
	if authorization != "" && policy.acceptsToken() {
		scheme, token, _ := strings.Cut(authorization, " ")
		if !strings.EqualFold(scheme, "Bearer") {
			return sender, ErrSignInRequired
		}
		if sender, err = g.authenticateToken(ctx, token); err != nil {
			return sender, err
		}
	}
	switch {
	case sender.IsGuest() && !policy.allowsGuests():
		return sender, ErrSignInRequired
	case policy.Role != "" && !sender.IsModerator:
		return sender, errModeratorRequired
	default:
		return sender, nil
	}
}

func (g *Guard) checkRateLimit(w http.ResponseWriter, r *http.Request, policy OperationPolicy) error {
	sender := viewer.FromContext(r.Context())
	switch {
	case r.Method == http.MethodGet || policy.RateLimit == "none":
		return nil
	case policy.RateLimit == "address" || sender.IsGuest():
		if g.addressLimiter.OnLimit(w, r, GetClientAddress(r.Context())) {
			return newRateLimitError("Too many attempts from this network", g.config.LoginRateLimit)
		}
	case g.writeLimiter.OnLimit(w, r, sender.UserID.String()):
		return newRateLimitError("You're sending too fast", g.config.WriteRateLimit)
	}
	return nil
}

func newRateLimitError(cause string, limit int) error {
	return apierror.NewRateLimited("rate_limited", fmt.Sprintf("%s. The limit is %d a minute", cause, limit), time.Minute)
}

// GetClientAddress returns the key of per-address limits: the client's IPv4 address or IPv6 /64 prefix.
func GetClientAddress(ctx context.Context) string {
	return httprate.CanonicalizeIP(middleware.GetClientIP(ctx))
}
