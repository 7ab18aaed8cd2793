const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// The app uses neither Sentry's session replay nor its feedback form.
module.exports = getSentryExpoConfig(__dirname, {
  includeWebReplay: false,
  includeWebFeedback: false,
});
