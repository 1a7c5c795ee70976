const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Adds the debug ids with which Sentry finds source maps, and leaves out its browser replay code.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
