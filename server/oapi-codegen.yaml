# Shared by every feature. Each go:generate line adds -package and -o.
generate:
  models: true
  chi-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  skip-prune: true
  prefer-skip-optional-pointer-on-container-types: true
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IDs]
import-mapping:
  ./common.yaml: homespawn/internal/commonapi
  ./forum.yaml: homespawn/internal/forum/forumapi
