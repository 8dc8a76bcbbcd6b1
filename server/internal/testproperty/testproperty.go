// Package testproperty runs rapid property tests with a fixed seed, so that every run checks the same cases.
package testproperty

import (
	"flag"
	"testing"

	"pgregory.net/rapid"
)

// The flags are parsed after init, so -rapid.seed on the command line still overrides this default.
func init() {
	if err := flag.Set("rapid.seed", "2002"); err != nil {
		panic(err)
	}
}

// CheckProperty is rapid.Check with the package's seed.
func CheckProperty(t *testing.T, property func(t *rapid.T)) {
	t.Helper()
	rapid.Check(t, property)
}
