import { useSyncExternalStore } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';
import { sizes } from '@/theme';

const NARROW_BELOW_DP = 360;
const CROWDED_BELOW_DP = 300;

const textWidthOf = ({ width, fontScale }) => width / Math.max(fontScale, 1);

/**
 * What the window has room for, kept current through rotation and split screen. Touch targets never shrink:
 * layouts change instead. Large text counts as a narrower window, since that is what it does to a row.
 */
export const useLayout = () => {
  const { width, height, fontScale } = useWindowDimensions();
  const textWidth = textWidthOf({ width, fontScale });
  return {
    width,
    height,
    fontScale,
    isTablet: width >= sizes.tabletMin,
    isNarrow: textWidth < NARROW_BELOW_DP,
    columns: textWidth >= sizes.tabletMin ? 2 : 1,
  };
};

const watchWindow = (notify) => {
  const subscription = Dimensions.addEventListener('change', notify);
  return () => subscription.remove();
};

const isCrowded = () => textWidthOf(Dimensions.get('window')) < CROWDED_BELOW_DP;

/** True where large text needs a row's whole width. It redraws only when that changes, so list rows may use it. */
export const useIsCrowded = () => useSyncExternalStore(watchWindow, isCrowded);
