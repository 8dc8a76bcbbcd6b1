openapi: 3.0.3
info: { title: Message, version: 1.0.0 }
paths: {}
