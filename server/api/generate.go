// Package api holds the OpenAPI contract and the types and Gin interfaces generated from it.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml
