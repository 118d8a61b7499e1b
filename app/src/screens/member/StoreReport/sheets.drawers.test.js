import { shiftWith, storeReportWith } from '@/testing/storeReport';
import { detailedSheet, shortSheet } from './sheets';

const textOf = (sheet, report) => String(sheet('Maple Street', report)).replace(/(\s|<[^>]+>)+/g, ' ');

const DRAWER = {
  toSafeCents: 300_00,
  expectedCashCents: 500_00,
  countedCents: 495_00,
  overShortCents: -5_00,
};

test('both sheets print a counted drawer, and say nothing of drawers where none was counted', () => {
  const counted = storeReportWith({ shifts: [shiftWith(DRAWER)] });
  expect(textOf(shortSheet, counted)).toContain('Drawers, over or short Lee Park −\u2060$5.00');
  expect(textOf(detailedSheet, counted)).toContain('Lee Park $300.00 $500.00 $495.00 −\u2060$5.00');
  for (const sheet of [shortSheet, detailedSheet])
    expect(textOf(sheet, storeReportWith())).not.toContain('Drawers');
});
