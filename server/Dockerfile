# Build the binary first: CGO_ENABLED=0 GOOS=linux go build -trimpath -o build/server ./cmd/server
FROM gcr.io/distroless/static-debian12:nonroot
COPY build/server /server
# A volume mounted at /home/nonroot inherits its owner, so the server can write to it.
ENV MEDIA_DIR=/home/nonroot/media
EXPOSE 8080
ENTRYPOINT ["/server"]
