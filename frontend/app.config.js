const { withInfoPlist } = require('expo/config-plugins');
const { version } = require('./package.json');

const setting = (name) => process.env[name]?.trim() || undefined;

function checked(name, pattern, example) {
  const value = setting(name);
  if (value && !pattern.test(value)) throw new Error(`${name} must look like ${example}`);
  return value;
}

const SAMPLE_ID = 'app.driververification.ride';
const INK = '#111111';

const apiUrl = checked('API_URL', /^https?:\/\/[^/\s]+/, 'https://rides.example.com');
const buildNumber = checked('BUILD_NUMBER', /^[1-9]\d{0,8}$/, '12') ?? '1';
const mapsKey = setting('ANDROID_MAPS_KEY');
// A phone hands a web address to an app only over HTTPS.
const linkHosts = apiUrl?.startsWith('https:') ? [new URL(apiUrl).hostname] : [];

// What the server keeps about a user, in Apple's terms. None of it is used for tracking.
const COLLECTED = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'PhysicalAddress',
  'PreciseLocation',
  'PhotosorVideos',
  'EmailsOrTextMessages',
  'OtherUserContent',
  'PurchaseHistory',
  'UserID',
  'DeviceID',
  'OtherDataTypes',
];

// Apple's reason codes for the system calls that React Native and Expo's modules make.
const SYSTEM_CALLS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(SYSTEM_CALLS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

// App Store Connect demands a sentence for each permission that any library's code could ask for.
const neverUsed = (what) => `This app never uses ${what}. A library inside it has that ability.`;

// expo-task-manager asks for background fetch, which the app never uses.
const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (mod) => {
    const plist = mod.modResults;
    plist.UIBackgroundModes = plist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return mod;
  });

module.exports = {
  name: 'Driver Verification Ride',
  slug: 'driver-verification-ride',
  version,
  scheme: 'verifiedride',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: setting('IOS_BUNDLE_ID') ?? SAMPLE_ID,
    appleTeamId: setting('IOS_TEAM_ID'),
    buildNumber,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    // HTTPS and the encryption of stored records both come from the system.
    config: { usesNonExemptEncryption: false },
    privacyManifests,
    // Lets a ride request through a driver's Focus mode.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: setting('ANDROID_PACKAGE') ?? SAMPLE_ID,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: INK,
    },
    googleServicesFile: setting('GOOGLE_SERVICES_FILE'),
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, pathPrefix: '/join/' },
    })),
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
    // Changes to a native file are applied from the last plugin to the first.
    withoutBackgroundFetch,
    // An app built for iOS 27 is stopped at launch unless it uses the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-font',
    '@react-native-community/datetimepicker',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: INK }],
    [
      'expo-notifications',
      {
        icon: './assets/notification.png',
        color: INK,
        defaultChannel: 'default',
        sounds: ['./assets/ride_request.wav'],
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: neverUsed('the microphone'),
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera takes photos of your documents and your selfie for review.',
        photosPermission: 'You can choose photos of your documents from your library.',
        microphonePermission: neverUsed('the microphone'),
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location sets your pickup and finds drivers near you. If you drive, passengers see it while you are online.',
        locationAlwaysAndWhenInUsePermission:
          'While you are online as a driver, passengers see where you are even when the app is in the background.',
        locationAlwaysPermission: false,
        motionUsagePermission: neverUsed('motion and fitness data'),
        isIosBackgroundLocationEnabled: true,
        // A foreground service keeps reporting with only the while-using permission.
        isAndroidBackgroundLocationEnabled: false,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
  ],
  extra: { apiUrl, apiPort: setting('API_PORT'), hasMapsKey: Boolean(mapsKey) },
};
