const { usesFirebase } = require('./tools/firebaseFiles');

const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: usesFirebase
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
