#!/bin/bash
# The "Bundle React Native code and images" build phase.
set -e

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

PROJECT_ROOT="$(cd "$PROJECT_DIR/.." && pwd -P)"
export PROJECT_ROOT

if [[ "$CONFIGURATION" = *Debug* ]]; then
  # AppDelegate loads index.dev.js from Metro.
  export SKIP_BUNDLING=1
else
  (cd "$PROJECT_ROOT" && "$NODE_BINARY" --import tsx scripts/sounds/requireRecordings.ts)
  (cd "$PROJECT_ROOT" && "$NODE_BINARY" --import tsx scripts/release/requireLegalLinks.ts)
fi

export ENTRY_FILE="$PROJECT_ROOT/index.js"
export BUNDLE_COMMAND="export:embed"
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export CLI_PATH

"$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
