// Package commonapi holds the API types that several features share, generated from api/common.yaml.
package commonapi

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config ../../oapi-codegen.yaml -package commonapi -o api.gen.go ../../api/common.yaml
