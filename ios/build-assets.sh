#!/bin/bash
# Run by Xcode before each build: writes the dataset and the map page.
set -e

# Sets NODE_BINARY from .xcode.env.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
cd "$SRCROOT/.."

if [ "$CONFIGURATION" = Release ]; then
  "$NODE_BINARY" --import tsx scripts/checkReleaseConfiguration.ts
fi
"$NODE_BINARY" --import tsx scripts/buildAssets.ts
