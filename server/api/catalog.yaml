openapi: 3.0.3
info: { title: Catalog, version: 1.0.0 }
paths: {}
