FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /out/homespawn ./cmd/homespawn && mkdir /out/media

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /out/homespawn /homespawn
COPY --from=build --chown=nonroot:nonroot /out/media /var/lib/homespawn/media
ENV MEDIA_DIRECTORY=/var/lib/homespawn/media
VOLUME /var/lib/homespawn/media
EXPOSE 8080
ENTRYPOINT ["/homespawn"]
CMD ["serve"]
