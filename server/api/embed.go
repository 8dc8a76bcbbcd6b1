// Package api embeds the OpenAPI document that `npm run generate` joins from the feature files.
package api

import _ "embed"

// Document is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Document []byte
