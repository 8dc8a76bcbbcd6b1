openapi: 3.0.3
info: { title: Esport, version: 1.0.0 }
paths: {}
