#!/bin/sh
# The production web server. Run it in server/, with the virtual environment on PATH.
#
# - Only nginx on this host can connect, so only its X-Forwarded-* headers are trusted.
# - uvicorn's access log and its INFO level would both record query strings.
# - The keep-alive timeout exceeds nginx's, so nginx never reuses a connection that is closing.
exec uvicorn config.asgi:application \
  --host 127.0.0.1 \
  --port "${SERVER_PORT:-8000}" \
  --workers "${WEB_CONCURRENCY:-2}" \
  --proxy-headers \
  --forwarded-allow-ips 127.0.0.1 \
  --no-access-log \
  --log-level warning \
  --lifespan off \
  --timeout-keep-alive 75 \
  --timeout-graceful-shutdown 20 \
  --ws-max-size 4096
