const mapsKey = process.env.ANDROID_MAPS_KEY;

const APP_ID = 'app.driververification.ride';
const INK = '#111111';

module.exports = {
  name: 'Driver Verification Ride',
  slug: 'driver-verification-ride',
  version: require('./package.json').version,
  scheme: 'verifiedride',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: INK },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // Cached records and drafts hold identity details, which must stay out of cloud backups.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', lang: 'en-GB', themeColor: '#FFFFFF' },
  plugins: [
    'expo-font',
    '@react-native-community/datetimepicker',
    ['expo-notifications', { icon: './assets/mark.png', color: INK }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera takes photos of your documents and your selfie for review.',
        photosPermission: 'You can choose photos of your documents from your library.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location sets your pickup and finds drivers near you.',
        locationAlwaysAndWhenInUsePermission:
          'While you are online as a driver, passengers see where you are even when the app is in the background.',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        // A foreground service keeps reporting with only the while-using permission.
        isAndroidBackgroundLocationEnabled: false,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
  ],
  extra: {
    apiUrl: process.env.API_URL,
    apiPort: process.env.API_PORT,
    hasMapsKey: Boolean(mapsKey),
  },
};
