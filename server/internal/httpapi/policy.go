package httpapi

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"sync"

	"github.com/go-chi/chi/v5"
	"go.yaml.in/yaml/v3"

	"homespawn/api"
)

type securityRequirement map[string][]string

// OperationPolicy holds the keys of an OpenAPI operation that Guard enforces.
type OperationPolicy struct {
	OperationID string                `yaml:"operationId"`
	Security    []securityRequirement `yaml:"security"`
	// Role is "moderator" or empty.
	Role string `yaml:"x-role"`
	// RateLimit is "address", "none", or empty for the per-user limit on writes.
	RateLimit string `yaml:"x-rate-limit"`
	// MaxBodyBytes replaces defaultMaxBodyBytes.
	MaxBodyBytes int64 `yaml:"x-max-body-bytes"`
	// IsStreaming replaces requestTimeout with streamingTimeout.
	IsStreaming bool `yaml:"x-streaming"`
}

func (p OperationPolicy) allowsGuests() bool {
	return slices.ContainsFunc(p.Security, func(requirement securityRequirement) bool { return len(requirement) == 0 })
}

func (p OperationPolicy) acceptsToken() bool {
	return slices.ContainsFunc(p.Security, func(requirement securityRequirement) bool { return len(requirement) > 0 })
}

// loadPolicies returns the policy of each operation of the embedded OpenAPI document, by route name.
var loadPolicies = sync.OnceValues(func() (map[string]OperationPolicy, error) {
	var document struct {
		Paths map[string]struct {
			Servers    []any                      `yaml:"servers"` // Written by `redocly join`; not an operation.
			Operations map[string]OperationPolicy `yaml:",inline"`
		} `yaml:"paths"`
	}
	if err := yaml.Unmarshal(api.Document, &document); err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	policies := make(map[string]OperationPolicy)
	for path, pathItem := range document.Paths {
		for method, policy := range pathItem.Operations {
			policies[strings.ToUpper(method)+" "+path] = policy
		}
	}
	return policies, nil
})

// GetPolicy returns the policy of a request that Guard has admitted.
func GetPolicy(r *http.Request) OperationPolicy {
	policies, _ := loadPolicies() // NewGuard has reported any error.
	return policies[GetRouteName(r)]
}

// GetRouteName returns the method and route pattern of a routed request, such as "GET /topics/{id}".
func GetRouteName(r *http.Request) string {
	pattern := chi.RouteContext(r.Context()).RoutePattern()
	if pattern == "" {
		// The method is left out, since a client could create a metric label with each one.
		return "unmatched"
	}
	return r.Method + " " + pattern
}
