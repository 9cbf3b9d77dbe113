#!/bin/sh
# An Xcode build phase. Verifies the environment, and writes the values that the
# app reads at run time to BuildConfiguration.plist in its bundle.
set -eu

fail_build() {
  echo "error: $1 See docs/phone-build.md." >&2
  exit 1
}

require_variable() {
  [ -n "$(printenv "$1")" ] || fail_build "Environment variable $1 is not set."
}

api_url="${WAVETRAIL_API_URL:-http://localhost:3000}"
entry_file="${ENTRY_FILE:-index.js}"

require_variable GOOGLE_MAPS_API_KEY
if [ "$CONFIGURATION" != Debug ]; then
  require_variable WAVETRAIL_API_URL
  case "$api_url" in
    https://*) ;;
    *) fail_build "WAVETRAIL_API_URL must start with https:// in a release build." ;;
  esac
  [ "$entry_file" = index.js ] || fail_build "ENTRY_FILE must be index.js in a release build."
fi

output_file="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/BuildConfiguration.plist"
mkdir -p "$(dirname "$output_file")"
plutil -create xml1 "$output_file"
plutil -insert GoogleMapsApiKey -string "$GOOGLE_MAPS_API_KEY" "$output_file"
plutil -insert ApiUrl -string "$api_url" "$output_file"
plutil -insert MainModule -string "${entry_file%.js}" "$output_file"
