import { weakMapMemoize } from '@reduxjs/toolkit';
import { createInstance } from 'i18next';
import { formatDay, formatMonth } from '../domain/calendar';
import { groupThousands } from '../domain/decimal';
import { formatMoney } from '../domain/money';
import { formatWeight } from '../domain/weight';
import * as en from './en';

/** For use in the catalogue, as in "{{netLb, lb}} left". */
const FORMATS = {
  lb: (weight: number) => `${formatWeight(weight)}\u00a0${en.common.lb}`,
  weight: formatWeight,
  money: formatMoney,
  day: formatDay,
  month: formatMonth,
  digits: (count: number) => groupThousands(String(count)),
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    interpolationFormatTypeMap: {
      [Name in keyof typeof FORMATS]: Parameters<(typeof FORMATS)[Name]>[0];
    };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  showSupportNotice: false,
  // React draws text as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});

for (const [name, format] of Object.entries(FORMATS)) i18n.services.formatter?.add(name, format);

// A lookup is slow next to rendering its text, and most calls pass only a key.
export const t = weakMapMemoize(i18n.getFixedT('en'));
