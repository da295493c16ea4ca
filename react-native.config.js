// Firebase crashes at launch without its config files, so it is linked only when they are set.
const hasFirebase = process.env.FIREBASE_IOS_CONFIG && process.env.FIREBASE_ANDROID_CONFIG;
const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: hasFirebase
    ? {}
    : { "@react-native-firebase/app": unlinked, "@react-native-firebase/crashlytics": unlinked },
};
