# One machine behind a TLS proxy. Settings come from a .env file; see docs/deployment.md.
name: snaglens

services:
  server:
    build: .
    restart: unless-stopped
    # Requests get 15 s to finish, and then jobs get 10 s.
    stop_grace_period: 30s
    ports:
      - '127.0.0.1:8080:8080'
    environment:
      DATABASE_URL: postgres://snaglens:${POSTGRES_PASSWORD:?}@postgres/snaglens
      REDIS_URL: redis://redis
      PUBLIC_URL: ${PUBLIC_URL:?}
      SECRET_KEY: ${SECRET_KEY:?}
      SMTP_URL: ${SMTP_URL:?}
      MAIL_FROM: ${MAIL_FROM:?}
      # A proxy on the host reaches the container from an address in Docker's private ranges.
      TRUSTED_PROXIES: ${TRUSTED_PROXIES:-172.16.0.0/12,192.168.0.0/16}
    volumes:
      - media:/home/nonroot
    depends_on:
      postgres:
        condition: service_healthy
      redis:
        condition: service_started

  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: snaglens
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host, localhost, --username, snaglens]
      interval: 2s
      retries: 30

  redis:
    image: redis:7
    restart: unless-stopped
    # Redis holds nothing that PostgreSQL cannot recreate, so it is not persisted.
    command: [redis-server, --save, '']

volumes:
  database:
  media:
