openapi: 3.0.3
info: { title: Friend, version: 1.0.0 }
paths: {}
