openapi: 3.0.3
info: { title: Moderation, version: 1.0.0 }
paths: {}
