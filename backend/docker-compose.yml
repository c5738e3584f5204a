# One server and its database. Copy .env.example to .env and fill it in first.
name: carpool

services:
  server:
    build:
      context: ..
      dockerfile: backend/Dockerfile
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://carpool:${POSTGRES_PASSWORD}@database/carpool
    ports:
      # For the TLS proxy on this host only.
      - 127.0.0.1:3000:3000
    volumes:
      - map-data:/data
    stop_grace_period: 30s
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: carpool
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    shm_size: 256mb
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=carpool]
      interval: 5s
      retries: 12

volumes:
  database:
  map-data:
