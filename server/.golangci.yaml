version: '2'
linters:
  enable:
    - bodyclose
    - copyloopvar
    - errorlint
    - gocritic
    - modernize
    - nilerr
    - revive
    - rowserrcheck
    - sqlclosecheck
    - unconvert
formatters:
  enable:
    - gofmt
