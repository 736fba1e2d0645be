const { FIREBASE_CREDENTIAL_FILES, hasFirebaseCredentials } = require('./config/project-files');
const { version } = require('./package.json');

const APPLICATION_ID = 'com.rollmark.app';
/** The stores require a higher number for each upload. */
const BUILD_NUMBER = 1;

const isFirebaseEnabled = hasFirebaseCredentials();

const firebasePlugins = [
    // Firebase's Swift packages cannot be linked as static frameworks; its pods can.
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    [
        'expo-build-properties',
        { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
    ],
];

/** Absolute, because `dev/` extends this config from another project root. */
function getAssetPath(fileName) {
    return require.resolve(`./assets/${fileName}`);
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
    name: 'Rollmark',
    slug: 'rollmark',
    scheme: 'rollmark',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: '#137333',
    icon: getAssetPath('icon.png'),
    ios: {
        bundleIdentifier: APPLICATION_ID,
        buildNumber: String(BUILD_NUMBER),
        config: { usesNonExemptEncryption: false },
        googleServicesFile: isFirebaseEnabled ? FIREBASE_CREDENTIAL_FILES.ios : undefined,
    },
    android: {
        package: APPLICATION_ID,
        versionCode: BUILD_NUMBER,
        adaptiveIcon: {
            foregroundImage: getAssetPath('adaptive-icon.png'),
            monochromeImage: getAssetPath('adaptive-icon.png'),
            backgroundColor: '#5ee27a',
        },
        // A new phone downloads its sessions; a backup would restore an outdated sync queue.
        allowBackup: false,
        // Declared by Expo's template, expo-file-system and expo-network for unused features.
        blockedPermissions: [
            'android.permission.ACCESS_WIFI_STATE',
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.WRITE_EXTERNAL_STORAGE',
        ],
        googleServicesFile: isFirebaseEnabled ? FIREBASE_CREDENTIAL_FILES.android : undefined,
    },
    web: { favicon: getAssetPath('favicon.png') },
    plugins: [
        ['expo-router', { root: 'src/routes', sitemap: false }],
        ['expo-secure-store', { faceIDPermission: false }],
        [
            'expo-splash-screen',
            {
                image: getAssetPath('splash.png'),
                imageWidth: 128,
                backgroundColor: '#ffffff',
                dark: { image: getAssetPath('splash.png'), backgroundColor: '#0a0b0a' },
            },
        ],
        [
            'react-native-ble-plx',
            {
                bluetoothAlwaysPermission:
                    'Rollmark uses Bluetooth to connect to your sensor ball and receive each putt.',
                neverForLocation: true,
            },
        ],
        ...(isFirebaseEnabled ? firebasePlugins : []),
    ],
    experiments: { reactCompiler: true },
    extra: { apiUrl: process.env.API_URL },
};
