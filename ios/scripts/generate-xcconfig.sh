#!/bin/sh
# Converts .env into build settings, which Info.plist reads.
set -eu

root_directory="$(cd "$(dirname "$0")/../.." && pwd)"

if [ -z "${ENVFILE:-}" ] && [ ! -f "$root_directory/.env" ]; then
  echo "error: The .env file is missing. Copy .env.example to .env." >&2
  exit 1
fi

ruby "$root_directory/node_modules/react-native-config/ios/ReactNativeConfig/BuildXCConfig.rb" \
  "$root_directory" "$root_directory/ios/Env.xcconfig"
