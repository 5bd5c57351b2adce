FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /laydown ./cmd/laydown

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /laydown /usr/local/bin/laydown
EXPOSE 8080
ENTRYPOINT ["laydown"]
CMD ["serve"]
