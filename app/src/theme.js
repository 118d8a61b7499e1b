import { Platform } from 'react-native';

const family = (name) => Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });

// A family for each weight: Android ignores `fontWeight` on fonts that are loaded at run time.
export const fonts = {
  regular: family('Inter_400Regular'),
  semibold: family('Inter_600SemiBold'),
  bold: family('Inter_700Bold'),
};

export const colors = {
  action: '#0B5CDD',
  actionTint: '#EBF2FC',
  brand: '#455CB0',
  brandTint: '#F1FAFE',
  accent: '#7284FD',
  title: '#384684',
  text: '#272727',
  muted: '#535353',
  placeholder: '#6B6B6B',
  line: '#E6E6E6',
  fieldLine: '#858BA0',
  page: '#F5F5F5',
  field: '#FAFAFA',
  surface: '#FFFFFF',
  inverse: '#FFFFFF',
  good: '#177E23',
  waiting: '#983A08',
  waitingStripe: '#E27100',
  bad: '#B10303',
  night: '#1D2030',
  viewfinder: '#88ED93',
  viewfinderBad: '#FF8A80',
  scrim: 'rgba(0, 0, 0, 0.55)',
  glass: 'rgba(255, 255, 255, 0.16)',
  shade: 'rgba(0, 0, 0, 0.16)',
};

// `ink` on `tint` keeps a contrast of at least 4.5 for every status.
export const tones = {
  good: { ink: colors.good, tint: '#E8F5E8', icon: 'checkmark-circle' },
  waiting: { ink: colors.waiting, tint: '#FFF3E0', icon: 'time-outline' },
  bad: { ink: colors.bad, tint: '#FFEBEE', icon: 'warning-outline' },
  info: { ink: colors.action, tint: '#E2F3FC', icon: 'information-circle-outline' },
  neutral: { ink: colors.muted, tint: '#EDEDED', icon: 'ellipse-outline' },
};

export const tints = Object.fromEntries(
  Object.entries(tones).map(([name, { tint }]) => [name, { backgroundColor: tint }]),
);

// White text reads only on `brand`; `decor` is for stripes.
export const gradients = { brand: [colors.brand, '#0F6C95'], decor: [colors.accent, '#93D9F4'] };

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { control: 10, section: 12, card: 14, dialog: 18, round: 999 };

export const sizes = {
  touch: 44,
  control: 50,
  header: 60,
  avatar: 38,
  contentMax: 960,
  formMax: 560,
  tabletMin: 600,
};

export const tabular = { fontVariant: ['tabular-nums'] };

export const type = {
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  strong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  title: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  total: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, ...tabular },
  display: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 44, ...tabular },
};

/**
 * How far the phone's text size may enlarge each kind of text. Reading sizes double. Larger type and the bars
 * that never scroll grow less, as the phones' own do, or they would leave no room for what is being read.
 */
export const maxScale = {
  text: 2,
  heading: 1.75,
  title: 1.6,
  total: 1.4,
  display: 1.15,
  control: 1.5,
  bar: 1.3,
};

export const shadow = { boxShadow: '0 1px 4px rgba(29, 32, 48, 0.12)' };

export const fieldFrame = {
  minHeight: 48,
  paddingHorizontal: space.md,
  paddingVertical: space.sm,
  borderWidth: 1,
  borderColor: colors.fieldLine,
  borderRadius: radius.control,
  backgroundColor: colors.field,
};

export const disabledLook = { opacity: 0.5 };
