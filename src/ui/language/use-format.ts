import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react';
import { DAY_MS, remembered } from '../../model/basics';
import { scaleSize, type SizeUnit } from './size-units';
import { anchored } from './translator';

const SIZES: Record<SizeUnit, (amount: string) => MessageDescriptor> = {
  B: (amount) => msg`${amount} B`,
  KB: (amount) => msg`${amount} KB`,
  MB: (amount) => msg`${amount} MB`,
  GB: (amount) => msg`${amount} GB`,
  TB: (amount) => msg`${amount} TB`,
};

/** An ISO timestamp, or milliseconds. */
type Moment = string | number;

/** A tool or a phone's provider that knows no time gives 0. */
const isUnknown = (moment: Moment) => new Date(moment).getTime() === 0;

const daysSince = (moment: Moment) =>
  Math.max(0, Math.floor((Date.now() - new Date(moment).getTime()) / DAY_MS));

// Hermes has Intl's number and date formats, but none for units, lists or relative times: those are messages.
function formatFor(i18n: I18n, locale: string) {
  const whole = new Intl.NumberFormat(locale, { maximumFractionDigits: 0 });
  const tenths = new Intl.NumberFormat(locale, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  const decimal = new Intl.NumberFormat(locale, { maximumFractionDigits: 2, useGrouping: false });
  const share = new Intl.NumberFormat(locale, { style: 'percent' });
  const clock = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });
  const thisYear = new Intl.DateTimeFormat(locale, { month: 'short', day: 'numeric' });
  const anyYear = new Intl.DateTimeFormat(locale, { year: 'numeric', month: 'short', day: 'numeric' });

  function signedSize(sign: string, bytes: number, like?: number) {
    const { amount, decimals, unit } = scaleSize(bytes, like);
    const form = decimals ? tenths : whole;
    // Hermes has no `signDisplay`, so either sign takes the place that the locale gives its minus.
    const figure = sign ? form.format(-amount).replace(/[-−]/, sign) : form.format(amount);
    return i18n._(SIZES[unit](figure)).replace(/ /g, '\u00A0');
  }

  function date(moment: Moment) {
    const day = new Date(moment);
    const form = day.getFullYear() === new Date().getFullYear() ? thisYear : anyYear;
    return anchored(form.format(day), i18n.locale);
  }

  const timeOf = (moment: Moment) => anchored(clock.format(new Date(moment)), i18n.locale);

  return {
    /** "3.1 GB". With `like`, in the unit of that other size, so that a receipt keeps to one unit. */
    size: (bytes: number, like?: number) => signedSize('', bytes, like),
    /** "+5.8 GB" or "−1.9 GB". */
    sizeChange: (bytes: number, like?: number) =>
      signedSize(scaleSize(bytes, like).amount === 0 ? '' : bytes > 0 ? '+' : '−', bytes, like),
    count: (count: number) => whole.format(count),
    /** As it would be typed into a field. */
    decimal: (amount: number) => decimal.format(amount),
    /** From a fraction of 1. */
    percent: (fraction: number) => anchored(share.format(fraction), i18n.locale),
    /** "Feb 22", with the year if it is another. */
    date,
    time: timeOf,
    isToday: (moment: Moment) => date(moment) === date(Date.now()),
    /** "Today at 9:41" or "Mar 5 at 18:20". */
    dateTime(this: void, moment: Moment) {
      const [day, time] = [date(moment), timeOf(moment)];
      return i18n._(day === date(Date.now()) ? msg`Today at ${time}` : msg`${day} at ${time}`);
    },
    /** "34 days". */
    age(this: void, moment: Moment) {
      if (isUnknown(moment)) return i18n._(msg`Unknown`);
      const days = daysSince(moment);
      return i18n._(days === 0 ? msg`Today` : msg`${plural(days, { one: '# day', other: '# days' })}`);
    },
    /** "18 days ago". */
    ago(this: void, moment: Moment) {
      if (isUnknown(moment)) return i18n._(msg`Unknown`);
      const days = daysSince(moment);
      return i18n._(
        days === 0 ? msg`Today` : msg`${plural(days, { one: '# day ago', other: '# days ago' })}`,
      );
    },
    /** "A, B and C". */
    list: (names: readonly string[]) =>
      names
        .slice(1)
        .reduce(
          (first, next, index) =>
            i18n._(index === names.length - 2 ? msg`${first} and ${next}` : msg`${first}, ${next}`),
          names.at(0) ?? '',
        ),
  };
}

export type Format = ReturnType<typeof formatFor>;

// Intl's formats are slow to make, and every row of a list asks for them.
const formats = new WeakMap<object, Format>();

/** Sizes, counts and dates as the user's locale writes them. */
export function useFormat(): Format {
  const context = useLingui();
  const { i18n } = context;
  return remembered(formats, context, () => formatFor(i18n, String(i18n.locales ?? i18n.locale)));
}
