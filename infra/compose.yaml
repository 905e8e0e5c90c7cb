name: mantel

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

x-application: &application
  <<: *service
  build:
    context: ../services/api
    dockerfile: ../../infra/Dockerfile
  env_file: .env
  environment:
    DATABASE_URL: postgresql://mantel:${POSTGRES_PASSWORD:?}@postgres/mantel
    CELERY_BROKER_URL: redis://redis
    PUBLIC_URL: https://${DOMAIN:?}
    UPLOAD_DIRECTORY: /data/uploads
    BACKUP_DIRECTORY: /data/backups
    PROXY_COUNT: "1"
  volumes:
    - uploads:/data/uploads
    - backups:/data/backups
    - scheduler:/data/scheduler
  depends_on:
    migrate:
      condition: service_completed_successfully
    redis:
      condition: service_started

services:
  caddy:
    <<: *service
    image: caddy:2
    ports: ["80:80", "443:443", "443:443/udp"]
    environment:
      DOMAIN: ${DOMAIN:?}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - caddy:/data

  api:
    <<: *application
    stop_grace_period: 15s
    ulimits:
      nofile: 65536
    healthcheck:
      test: [CMD, python, -c, "import httpx; httpx.get('http://localhost:8000/health').raise_for_status()"]
      interval: 30s

  worker:
    <<: *application
    command: celery --app mantel.main:celery worker --concurrency 3

  scheduler:
    <<: *application
    command: celery --app mantel.main:celery beat --schedule /data/scheduler/schedule

  migrate:
    <<: *application
    restart: "no"
    command: alembic upgrade head
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    <<: *service
    image: postgres:15
    environment:
      POSTGRES_USER: mantel
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    # The default log quotes the failing row of a rejected mutation.
    command: postgres -c log_error_verbosity=terse
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host, localhost, --username, mantel]
      interval: 5s

  redis:
    <<: *service
    image: redis:7
    # Job state is in PostgreSQL, so the queue needs no persistence.
    command: redis-server --save ""

networks:
  default:
    # Without it, every IPv6 client reaches Caddy from the gateway's address and shares one rate limit.
    enable_ipv6: true

volumes:
  backups:
  caddy:
  postgres:
  scheduler:
  uploads:
