// A browser handles gestures itself, and the library would add 220 KB to the first download.
export { View as default } from 'react-native';
