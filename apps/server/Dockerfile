FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags='-s -w' -o /out/awning ./cmd/awning && mkdir /out/storage

# This image supplies CA certificates, time zones and /tmp, and runs as user 65532.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /out/awning /usr/local/bin/awning
# A volume mounted here inherits this owner.
COPY --from=build --chown=65532:65532 /out/storage /var/lib/awning
ENV LISTEN_ADDRESS=:8080
EXPOSE 8080
ENTRYPOINT ["/usr/local/bin/awning"]
CMD ["serve"]
