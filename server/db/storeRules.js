import { SETTING_NAMES, YES_NO_SETTINGS } from '#core/settings';

export const STORE_RULE_COLUMNS = [...SETTING_NAMES, 'heldDate'].map((column) => `stores.${column}`);

/** The part of a scope that comes from a row with those columns. */
export const storeRulesOf = (row) => {
  const settings = {};
  for (const name of SETTING_NAMES)
    settings[name] = YES_NO_SETTINGS.includes(name) ? row[name] === 1 : row[name];
  return { settings, timezone: row.timezone, dayEndsAtHour: row.dayEndsAtHour, heldDate: row.heldDate };
};
