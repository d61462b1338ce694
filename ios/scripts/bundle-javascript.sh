#!/bin/bash
# Xcode build phase. ENTRY_FILE is a build setting of each configuration.
set -e

PROJECT_ROOT_PATH="$SRCROOT/.."
BUNDLE_SCRIPT_PATH="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"

if [ "$CONFIGURATION" = Release ]; then
  "$NODE_BINARY" "$PROJECT_ROOT_PATH/scripts/check-release-settings.js"
fi

if [ -n "$SENTRY_AUTH_TOKEN" ]; then
  # Bundles, then uploads the release bundle's source map.
  "$PROJECT_ROOT_PATH/node_modules/@sentry/react-native/scripts/sentry-xcode.sh" "$BUNDLE_SCRIPT_PATH"
else
  "$BUNDLE_SCRIPT_PATH"
fi
