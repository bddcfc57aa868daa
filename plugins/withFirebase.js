const { withPlugins } = require('expo/config-plugins');
const { firebaseFiles } = require('../firebase.config');

/** Firebase's plugins change both platforms, and throw for one that lacks its file. That one's changes are taken back. */
module.exports = function withFirebase(config) {
    const untouched = Object.keys(firebaseFiles)
        .filter((platform) => !firebaseFiles[platform])
        .map((platform) => [platform, { ...config.mods?.[platform] }]);
    const changed = withPlugins(config, [
        // Swift packages cannot be linked as static frameworks.
        ['@react-native-firebase/app', { ios: { disableSPM: true } }],
        '@react-native-firebase/crashlytics',
    ]);
    return { ...changed, mods: { ...changed.mods, ...Object.fromEntries(untouched) } };
};
