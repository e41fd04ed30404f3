#!/usr/bin/env bash
# Runs the server so that a write fails once its file has 64 KiB. Unlike a full file system, this
# needs no privilege.
trap '' XFSZ
ulimit -f 64
exec "$VIGIE_SERVER_BINARY" "$@"
