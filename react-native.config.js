const { firebaseFiles } = require('./firebase.config');

// A platform that is set to null is not linked.
const platforms = { ...(!firebaseFiles.android && { android: null }), ...(!firebaseFiles.ios && { ios: null }) };

module.exports = {
    dependencies: { '@react-native-firebase/app': { platforms }, '@react-native-firebase/crashlytics': { platforms } },
};
