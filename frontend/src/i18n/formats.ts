import { dateFormatInZone, SECOND_MS, type Language } from '@road-inspect/domain';
import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import 'dayjs/locale/el';
import 'dayjs/locale/es';
import 'dayjs/locale/it';
import 'dayjs/locale/uk';

dayjs.extend(relativeTime);

/** Under this, dayjs says "a few seconds ago", which is long enough to wrap a row. */
const JUST_NOW_MS = 45 * SECOND_MS;

type Instant = string | number;

export interface Formats {
  language: Language;
  date(instant: Instant): string;
  time(instant: Instant): string;
  dateTime(instant: Instant): string;
  weekdayAndDate(instant: Instant): string;
  /** A YYYY-MM-DD date, which no time zone may shift. */
  calendarDate(date: string): string;
  /** The short name of a YYYY-MM month. */
  month(month: string): string;
  /** `now` is the server's time. */
  ago(instant: Instant, now: number): string;
  duration(milliseconds: number): string;
  number(value: number, mostDecimals?: number): string;
  percent(fraction: number): string;
  distance(metres: number): string;
  bytes(count: number): string;
  capitals(text: string): string;
}

function createFormats(language: Language, timeZone: string): Formats {
  // The device's own region settles such things as day before month, where it speaks the language.
  const locale =
    getLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language;
  const t = i18next.getFixedT(language);
  const dayParts = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const clockParts = { hour: 'numeric', minute: '2-digit' } as const;
  const dates = (
    parts: Intl.DateTimeFormatOptions,
    zone = timeZone,
  ): ((instant: Instant) => string) => {
    const formatter = dateFormatInZone(locale, zone, parts);
    return (instant) => formatter.format(new Date(instant));
  };
  const numbers: Intl.NumberFormat[] = [];
  const number = (value: number, mostDecimals = 0): string =>
    (numbers[mostDecimals] ??= new Intl.NumberFormat(locale, {
      maximumFractionDigits: mostDecimals,
    })).format(value);
  const percents = new Intl.NumberFormat(locale, { style: 'percent' });

  return {
    language,
    date: dates(dayParts),
    time: dates(clockParts),
    dateTime: dates({ ...dayParts, ...clockParts }),
    weekdayAndDate: dates({ weekday: 'long', day: 'numeric', month: 'long' }),
    calendarDate: dates(dayParts, 'UTC'),
    month: dates({ month: 'short' }, 'UTC'),
    ago: (instant, now) =>
      now - dayjs(instant).valueOf() < JUST_NOW_MS
        ? t('common.justNow')
        : dayjs(instant).locale(language).from(now),
    duration: (milliseconds) => dayjs(0).locale(language).from(milliseconds, true),
    number,
    percent: (fraction) => percents.format(fraction),
    // The unit never wraps away from its number.
    distance: (metres) =>
      (metres < 999.5
        ? t('common.metres', { value: number(metres) })
        : t('common.kilometres', { value: number(metres / 1000, metres < 100_000 ? 1 : 0) })
      ).replace(' ', '\u00a0'),
    bytes: (count) =>
      count < 1e6
        ? t('common.kilobytes', { value: number(Math.ceil(count / 1e3)) })
        : t('common.megabytes', { value: number(count / 1e6, 1) }),
    // Greek capitals carry no accent, which `textTransform` on a phone does not know.
    capitals: (text) =>
      (language === 'el'
        ? text.normalize('NFD').replaceAll('\u0301', '').normalize()
        : text
      ).toUpperCase(),
  };
}

const formats: Record<string, Formats> = {};

/** Times are shown in the organization's zone, in which they are filtered and fall due. */
export function formatsFor(language: Language, timeZone = 'UTC'): Formats {
  return (formats[`${language} ${timeZone}`] ??= createFormats(language, timeZone));
}
