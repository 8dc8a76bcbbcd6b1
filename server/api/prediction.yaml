openapi: 3.0.3
info: { title: Prediction, version: 1.0.0 }
paths: {}
