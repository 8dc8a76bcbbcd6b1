openapi: 3.0.3
info: { title: Marketplace, version: 1.0.0 }
paths: {}
