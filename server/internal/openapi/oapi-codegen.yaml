package: openapi
output: openapi.gen.go
generate:
  models: true
  fiber-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # Keeps the WebSocket message schemas, which no route references.
  skip-prune: true
