package: api
output: api.gen.go
generate:
  echo5-server: true
  strict-server: true
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  nullable-type: true
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IDs]
