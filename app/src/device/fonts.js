import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

// With the icons' font among them, the first screen is drawn once rather than without icons and again.
const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

export const useCanDrawText = () => {
  const [isLoaded, error] = useFonts(FONTS);
  // Without its fonts the app is plainer but whole.
  return isLoaded || Boolean(error);
};
