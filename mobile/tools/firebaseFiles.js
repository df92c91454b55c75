/* global __dirname */
const { existsSync } = require('node:fs');
const path = require('node:path');

const ifPresent = (file) => (existsSync(path.join(__dirname, '..', file)) ? file : undefined);

const firebaseFiles = {
  android: ifPresent('./google-services.json'),
  ios: ifPresent('./GoogleService-Info.plist'),
};

/** Without its config file Firebase stops an app at launch, so it is built in only with one. */
const usesFirebase = Boolean(firebaseFiles.android ?? firebaseFiles.ios);

module.exports = { firebaseFiles, usesFirebase };
