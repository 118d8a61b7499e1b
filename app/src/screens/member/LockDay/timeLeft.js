import { countOf } from '@store-staff/core/text';

/** `11 hours`, `2 hours 5 minutes`, `40 minutes`. */
export const formatTimeLeft = (minutes) =>
  [
    [Math.floor(minutes / 60), 'hour'],
    [minutes % 60, 'minute'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, unit]) => countOf(count, unit))
    .join(' ');
