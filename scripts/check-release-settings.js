// Gradle and Xcode run this before a release build.
const {serverUrl} = require('../release-settings.json');

if (!/^https:\/\/[^/\s]+$/.test(serverUrl)) {
  console.error(
    `error: serverUrl in release-settings.json must be an https origin without a trailing slash, got "${serverUrl}"`,
  );
  process.exit(1);
}
