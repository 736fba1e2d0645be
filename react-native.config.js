const { hasFirebaseCredentials } = require('./config/project-files');

const unlinkedDependency = { platforms: { android: null, ios: null } };

module.exports = {
    dependencies: hasFirebaseCredentials()
        ? {}
        : {
              '@react-native-firebase/app': unlinkedDependency,
              '@react-native-firebase/crashlytics': unlinkedDependency,
          },
};
