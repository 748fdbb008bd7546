#!/bin/sh
# Xcode build phase: fails a release build whose API address is not HTTPS.
set -eu

env_file="${ENVFILE:-.env}"
cd "$SRCROOT/.."

if [ "$CONFIGURATION" = Release ] && ! grep -Eq "^API_URL=[\"']?https://" "$env_file"; then
  echo "error: API_URL in $env_file must start with https:// in a release build." >&2
  exit 1
fi
