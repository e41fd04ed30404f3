#!/bin/sh
# Allows cleartext on the local network in a debug build, and checks the settings of any other.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool true \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit 0
fi

case "${API_URL:-}" in
  https://*) ;;
  *)
    echo "error: API_URL must start with https:// in a release build." >&2
    exit 1
    ;;
esac

if [ -z "${BACKGROUND_GEOLOCATION_IOS_LICENSE:-}" ]; then
  echo "error: BACKGROUND_GEOLOCATION_IOS_LICENSE must be set in a release build." >&2
  exit 1
fi
