openapi: 3.0.3
info: { title: Guestbook, version: 1.0.0 }
paths: {}
