openapi: 3.0.3
info: { title: Tournament, version: 1.0.0 }
paths: {}
