import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme';

const NARROW_BELOW_DP = 360;

/**
 * What the window has room for, kept current through rotation and split screen. Touch targets never shrink:
 * layouts change instead. Large text counts as a narrower window, since that is what it does to a row.
 */
export const useLayout = () => {
  const { width, height, fontScale } = useWindowDimensions();
  const textWidth = width / Math.max(fontScale, 1);
  return {
    width,
    height,
    fontScale,
    isTablet: width >= sizes.tabletMin,
    isNarrow: textWidth < NARROW_BELOW_DP,
    columns: textWidth >= sizes.tabletMin ? 2 : 1,
  };
};
