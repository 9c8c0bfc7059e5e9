#!/bin/sh
# Xcode runs this as the app's last build phase.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

# Xcode may still hold the value from before the last change of .env.
if [ -z "$SERVER_HOST" ] || ! grep -qx "SERVER_HOST=$SERVER_HOST" "$SRCROOT/../${ENVFILE:-.env}"; then
  echo "error: A release needs a line like SERVER_HOST=sign.example.com in .env. If you have just changed it, build again."
  exit 1
fi

# Only a debug build may use plain HTTP, to reach Metro and the dev server.
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
