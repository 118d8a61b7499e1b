const { version } = require('./package.json');

const cameraPermission = 'The camera scans voucher codes and takes your profile photo.';

module.exports = {
  name: 'Store Staff',
  slug: 'store-staff',
  scheme: 'storestaff',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './src/assets/icon.png',
  ios: {
    bundleIdentifier: 'com.storestaff.app',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Plain HTTP on the local network is for development builds; the app itself refuses it in a release.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: 'The app connects to your store’s server on this network.',
    },
  },
  android: {
    package: 'com.storestaff.app',
    adaptiveIcon: {
      foregroundImage: './src/assets/adaptive-icon.png',
      monochromeImage: './src/assets/adaptive-icon.png',
      backgroundImage: './src/assets/adaptive-background.png',
    },
    // A backup would copy customers and drafts to the employee's personal cloud account.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  // iOS shows these itself, in the phone's language.
  locales: {
    es: {
      ios: {
        NSCameraUsageDescription: 'La cámara escanea los códigos de los vales y toma tu foto de perfil.',
        NSLocalNetworkUsageDescription: 'La app se conecta al servidor de tu tienda en esta red.',
        NSPhotoLibraryUsageDescription: 'Elige una imagen de tu galería como foto de perfil.',
      },
    },
  },
  web: { output: 'single', favicon: './src/assets/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './src/assets/splash-icon.png', imageWidth: 180, backgroundColor: '#455CB0' },
    ],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        microphonePermission: false,
        photosPermission: 'Choose a picture from your gallery as your profile photo.',
      },
    ],
    ['expo-localization', { supportedLocales: { ios: ['en', 'es'] } }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    '@react-native-community/datetimepicker',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withConnectionPings',
    './plugins/withLargerStorage',
  ],
};
