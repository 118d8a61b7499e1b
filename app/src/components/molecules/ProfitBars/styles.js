import { colors } from '@/theme';

export const looks = {
  plain: {
    zeroLine: { stroke: colors.fieldLine },
    bar: (isLoss, isSolid) => {
      const ink = isLoss ? colors.bad : colors.brand;
      return isSolid ? { fill: ink } : { fill: ink, fillOpacity: 0.15, stroke: ink };
    },
  },
  inverse: {
    zeroLine: { stroke: colors.glass },
    bar: (_isLoss, isSolid) => ({ fill: colors.inverse, fillOpacity: isSolid ? 1 : 0.4 }),
  },
};
