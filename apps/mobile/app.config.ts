import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#0B6E5C';
const CAMERA_PERMISSION = 'Awning uses the camera for the photos and videos that you send to your team.';
const MICROPHONE_PERMISSION = 'Awning uses the microphone for your voice notes and the sound of your videos.';
const PHOTOS_PERMISSION = 'Awning opens your library so that you can choose photos and videos to send.';
const SAVE_PHOTOS_PERMISSION = 'Awning adds the photos and videos that you choose to save to your library.';

const isDevelopment = process.env.APP_VARIANT === 'development';
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!isDevelopment && apiUrl !== undefined && !apiUrl.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL is ${apiUrl}, expected an https:// address unless APP_VARIANT is development`);
}
const applicationId = process.env.APPLICATION_ID ?? 'app.awning.mobile';
/** Each upload to a store needs a higher one. */
const buildNumber = Number(process.env.BUILD_NUMBER ?? 1);

/** What the server stores about a user, by Apple's names. */
const COLLECTED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'EmailsOrTextMessages',
  'PhotosorVideos',
  'AudioData',
  'OtherUserContent',
  'UserID',
  'DeviceID',
];

/** The reasons in the privacy manifests of React Native and the Expo modules, which are linked into the app. */
const REASONS_BY_API_CATEGORY = {
  DiskSpace: ['E174.1', '85F4.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Awning',
  slug: 'awning',
  version: '0.1.0',
  scheme: 'awning',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: String(buildNumber),
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: applicationId,
    versionCode: buildNumber,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A backup would restore the outbox without its token, onto a phone that may belong to someone else.
    allowBackup: false,
    blockedPermissions: [
      // The system picker needs no access to the whole library.
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      // The app schedules no notification on the phone.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      ...(isDevelopment ? [] : ['android.permission.SYSTEM_ALERT_WINDOW']),
    ],
  },
  plugins: [
    ['expo-audio', { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: false }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: MICROPHONE_PERMISSION,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_PERMISSION,
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
    'expo-localization',
    [
      'expo-media-library',
      { photosPermission: PHOTOS_PERMISSION, savePhotosPermission: SAVE_PHOTOS_PERMISSION, granularPermissions: [] },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BRAND_COLOR,
        mode: isDevelopment ? 'development' : 'production',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#141918' },
      },
    ],
    'expo-video',
    './plugins/withoutDocumentBackup',
  ],
};

export default config;
