# This file has not been tried on a Docker engine.
# Settings come from a .env file beside this one: see docs/hosting.md.
name: family-ledger

services:
  ledger:
    build:
      context: .
      args:
        # The web app takes it when it is built.
        EXPO_PUBLIC_SENTRY_DSN: ${EXPO_PUBLIC_SENTRY_DSN:-}
    restart: unless-stopped
    stop_grace_period: 15s
    depends_on:
      database:
        condition: service_healthy
    env_file: .env
    environment:
      DATABASE_URL: postgres://ledger:${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env}@database/ledger
      TRUSTED_PROXIES: ${TRUSTED_PROXIES:-1}
      RATES_FEED_URL: ${RATES_FEED_URL:-}
      BACKUP_DIR: /backups
    volumes:
      - settings:/data
      - ./backups:/backups
    ports:
      # Reachable only from this machine, where a reverse proxy adds TLS.
      - 127.0.0.1:3001:3001

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: ledger
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env}
    healthcheck:
      test: ['CMD', 'pg_isready', '--host', '127.0.0.1', '--username', 'ledger']
      interval: 5s
      retries: 12
    volumes:
      - database:/var/lib/postgresql/data

volumes:
  settings:
  database:
