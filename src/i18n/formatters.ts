import moment from 'moment';
import 'moment/locale/bn-bd';
import {
  type CalendarDate,
  countDaysBetween,
  type DateRange,
  DHAKA_UTC_OFFSET_MINUTES,
  getYear,
  toDhakaDate,
} from '@domain/dates';
import type { Language } from '@domain/language';
import { formatNumber, formatTaka, type Poisha } from '@domain/money';
import { formatPhone } from '@domain/phone';
import { localizeDigits } from '@domain/text';
import { getTranslator } from './i18n';

// Importing a locale makes it moment's global one, which would put Bangla digits in ISO dates.
moment.locale('en');

type Instant = Date | number | string;

/** Bangla has no customary month abbreviations, so it uses the full names throughout. */
const LOCALES = {
  en: { name: 'en', shortMonth: 'MMM', time: 'h:mm a' },
  bn: { name: 'bn-bd', shortMonth: 'MMMM', time: 'A h:mm' },
} satisfies Record<Language, unknown>;

/** Beyond this, a relative day is rounded to months or years. */
const MAX_EXACT_DAY_COUNT = 90;

const getToday = () => toDhakaDate(Date.now());

export type Formatters = ReturnType<typeof createFormatters>;

/** Instants are shown in Dhaka time. Calendar dates are never converted between time zones. */
export function createFormatters(language: Language) {
  const locale = LOCALES[language];
  const t = getTranslator(language);

  function formatPattern(date: CalendarDate, pattern: string): string {
    return moment.utc(date).locale(locale.name).format(pattern);
  }

  function formatMediumDate(date: CalendarDate): string {
    return formatPattern(date, `D ${locale.shortMonth} YYYY`);
  }

  /** Omits the year when it is the year of `today`. */
  function formatShortDate(date: CalendarDate, today = getToday()): string {
    const isThisYear = getYear(date) === getYear(today);
    return isThisYear ? formatPattern(date, `D ${locale.shortMonth}`) : formatMediumDate(date);
  }

  function formatDateRange({ from, to }: DateRange, today = getToday()): string {
    if (from === to) return formatShortDate(from, today);
    if (getYear(from) !== getYear(to)) {
      return `${formatMediumDate(from)} – ${formatMediumDate(to)}`;
    }
    // Within one year, only the end carries the year.
    return `${formatShortDate(from, to)} – ${formatShortDate(to, today)}`;
  }

  function formatTime(instant: Instant): string {
    const dhakaTime = moment(instant).utcOffset(DHAKA_UTC_OFFSET_MINUTES);
    return dhakaTime.locale(locale.name).format(locale.time);
  }

  function formatDayHeading(date: CalendarDate, today = getToday()): string {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === 0) return t('common.today');
    if (dayOffset === -1) return t('common.yesterday');
    if (dayOffset === 1) return t('common.tomorrow');
    return formatShortDate(date, today);
  }

  /** In lower case, for use inside a sentence: `yesterday`, `12 days ago`, `in 3 days`. */
  function formatRelativeDay(date: CalendarDate, today = getToday()): string {
    const dayOffset = countDaysBetween(today, date);
    const count = Math.abs(dayOffset);
    if (count <= 1) return formatDayHeading(date, today).toLowerCase();
    if (count > MAX_EXACT_DAY_COUNT) {
      return moment.duration(dayOffset, 'days').locale(locale.name).humanize(true);
    }
    return t(dayOffset < 0 ? 'common.daysAgo' : 'common.inDays', { count });
  }

  /** Rounds up, so `0:00` appears only when no time remains. */
  function formatCountdown(remainingMs: number): string {
    const totalSeconds = Math.max(0, Math.ceil(remainingMs / 1000));
    const seconds = String(totalSeconds % 60).padStart(2, '0');
    return localizeDigits(`${Math.floor(totalSeconds / 60)}:${seconds}`, language);
  }

  return {
    formatTaka: (amount: Poisha) => formatTaka(amount, language),
    formatExactTaka: (amount: Poisha) => formatTaka(amount, language, { alwaysShowPoisha: true }),
    formatSignedTaka: (amount: Poisha) => `${amount > 0 ? '+' : ''}${formatTaka(amount, language)}`,
    formatNumber: (value: number) => formatNumber(value, language),
    formatDigits: (value: string | number) => localizeDigits(value, language),
    formatPhone: (phone: string) => localizeDigits(formatPhone(phone), language),
    formatDate: (date: CalendarDate) => formatPattern(date, 'D MMMM YYYY'),
    /** `month` is `YYYY-MM`, or any date in that month. */
    formatMonth: (month: string) => formatPattern(month, 'MMMM YYYY'),
    /** Abbreviated in both languages, for a chart axis. */
    formatShortMonth: (month: string) => formatPattern(month, 'MMM'),
    formatDateTime: (instant: Instant) =>
      `${formatMediumDate(toDhakaDate(instant))}, ${formatTime(instant)}`,
    formatMediumDate,
    formatShortDate,
    formatDateRange,
    formatTime,
    formatDayHeading,
    formatRelativeDay,
    formatCountdown,
  };
}
