const REPORT_KINDS = [
  'drawer_off',
  'paid_over_out',
  'unusual_reading',
  'same_reading',
  'meter_jump',
  'meter_reset',
];

export const FINDING_KINDS = [...REPORT_KINDS, 'repeat_bonus', 'customer_changed'];

/** Those of one date's findings that concern this person's shift report. They are all that staff may see. */
export const findingsOfReport = (findings, staffId) =>
  findings.filter((finding) => finding.staffId === staffId && REPORT_KINDS.includes(finding.kind));
