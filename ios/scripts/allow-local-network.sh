#!/bin/bash
# Xcode build phase. Lets a debug build reach Metro and the development server
# over HTTP. A release build keeps App Transport Security without exceptions.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  BUILT_PLIST_PATH="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$BUILT_PLIST_PATH"
  plutil -replace NSLocalNetworkUsageDescription -string 'This debug build connects to the development server on your computer.' "$BUILT_PLIST_PATH"
fi
