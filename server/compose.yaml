# One host with every service. Copy .env.example to .env first; docs/operations.md has the rest.
name: laydown

services:
  server:
    build: .
    restart: unless-stopped
    # Both ports are on loopback. A reverse proxy on the host terminates TLS for the API.
    ports:
      - 127.0.0.1:8080:8080
      - 127.0.0.1:9090:9090
    env_file: .env
    environment:
      DATABASE_URL: postgres://laydown:${POSTGRES_PASSWORD:?}@postgres/laydown
      METRICS_ADDR: :9090
      S3_ENDPOINT: http://seaweedfs:8333
      S3_ACCESS_KEY_ID: laydown
      WEATHER_FORECAST_URL: http://open-meteo:8080
      WEATHER_ARCHIVE_URL: http://open-meteo:8080
    depends_on:
      postgres: { condition: service_healthy }
      seaweedfs: { condition: service_started }
      open-meteo: { condition: service_started }

  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: laydown
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    healthcheck:
      # Over TCP, because the image's first-run setup listens only on the Unix socket.
      test: pg_isready --host 127.0.0.1 --username laydown
      interval: 5s
      retries: 12
    volumes:
      - postgres:/var/lib/postgresql/data

  seaweedfs:
    image: chrislusf/seaweedfs:4.18
    restart: unless-stopped
    command:
      - server
      - -dir=/data
      - -ip=seaweedfs
      - -master.telemetry=false
      - -master.volumeSizeLimitMB=1024
      - -volume.max=0
      - -volume.preStopSeconds=0
      - -s3
      - -s3.port=8333
      - -s3.port.iceberg=0
    environment:
      AWS_ACCESS_KEY_ID: laydown
      AWS_SECRET_ACCESS_KEY: ${S3_SECRET_ACCESS_KEY:?}
      # Without these two keys, the filer's port serves every object unauthenticated.
      WEED_JWT_FILER_SIGNING_KEY: ${SEAWEEDFS_WRITE_KEY:?}
      WEED_JWT_FILER_SIGNING_READ_KEY: ${SEAWEEDFS_READ_KEY:?}
    volumes:
      - seaweedfs:/data

  open-meteo:
    image: ghcr.io/open-meteo/open-meteo
    restart: unless-stopped
    environment:
      # The instance reads blocks of the public model files on demand and caches them on disk.
      REMOTE_DATA_DIRECTORY: https://openmeteo.s3.amazonaws.com/data/
      CACHE_SIZE: 8GB
    volumes:
      - open-meteo:/app/data

volumes:
  postgres:
  seaweedfs:
  open-meteo:
