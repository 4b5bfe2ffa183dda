package: api
output: api.gen.go
generate:
  gin-server: true
  strict-server: true
  models: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # Op payload schemas are not referenced by any route.
  skip-prune: true
  nullable-type: true
  name-normalizer: ToCamelCaseWithInitialisms
