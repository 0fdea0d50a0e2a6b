import { type Day, PRAGUE } from "./days";
import type { Language } from "./language";

const SPACE = "\u00a0";
const LOCALES = { cs: "cs-CZ", en: "en-GB" };
const UNITS = {
  cs: { czk: `${SPACE}Kč`, percent: `${SPACE}%`, million: `${SPACE}mil.`, thousand: `${SPACE}tis.` },
  en: { czk: `${SPACE}CZK`, percent: "%", million: "M", thousand: "k" },
};

export interface Format {
  /** 2 400 · 2,400, with at most `decimals` places */
  number: (value: number, decimals?: number) => string;
  /** 2 400 Kč · 2,400 CZK */
  money: (czk: number) => string;
  /** An amount in haléře. It has two decimals unless it is whole koruna: 96,40 Kč · 96.40 CZK */
  haler: (amountHaler: number) => string;
  /** Round millions are shortened: 150 mil. Kč · 150M CZK */
  shortMoney: (czk: number) => string;
  /** For a chart's axis: 500 tis. · 1.5M */
  compact: (value: number) => string;
  /** 4,5 % · 4.5%, with at most `decimals` places */
  percent: (percent: number, decimals?: number) => string;
  /** An interest rate always has two places: 4,90 % · 4.90% */
  rate: (percent: number) => string;
  /** 20. března 2027 · 20 March 2027 */
  day: (day: Day) => string;
  /** 20. března · 20 March */
  dayAndMonth: (day: Day) => string;
  /** 20. 3. 2027 · 20 Mar 2027 */
  shortDay: (day: Day) => string;
  /** po · Mon */
  weekday: (day: Day) => string;
  /** bře · Mar */
  month: (day: Day) => string;
  /** březen 2027 · March 2027 */
  monthAndYear: (day: Day) => string;
  /** The day and time in Prague. */
  instant: (instant: Date | string) => string;
  /** The time in Prague. */
  time: (instant: Date | string) => string;
  /** a, b and c */
  list: (items: readonly string[]) => string;
}

function createFormat(language: Language): Format {
  const locale = LOCALES[language];
  const units = UNITS[language];
  const byDecimals: Intl.NumberFormat[] = [];
  const twoPlaces = new Intl.NumberFormat(locale, { minimumFractionDigits: 2, maximumFractionDigits: 2 });

  function number(value: number, decimals = 0): string {
    byDecimals[decimals] ??= new Intl.NumberFormat(locale, { maximumFractionDigits: decimals });
    return byDecimals[decimals].format(value).replace(/^-0$/, "0").replace("-", "−");
  }

  function days(options: Intl.DateTimeFormatOptions): (day: Day) => string {
    const calendar = new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" });
    return (day) => calendar.format(new Date(day)).replace(/(\d\.?) /g, `$1${SPACE}`);
  }

  function instants(options: Intl.DateTimeFormatOptions): (instant: Date | string) => string {
    const clock = new Intl.DateTimeFormat(locale, {
      ...options,
      hour: "numeric",
      minute: "2-digit",
      timeZone: PRAGUE,
    });
    return (instant) => clock.format(new Date(instant));
  }

  function compact(value: number): string {
    if (Math.abs(value) >= 1e6) return number(value / 1e6, 2) + units.million;
    return Math.abs(value) >= 1e3 ? number(value / 1e3, 1) + units.thousand : number(value);
  }

  function formatHaler(amountHaler: number): string {
    const czk = amountHaler / 100;
    return (Number.isInteger(czk) ? number(czk) : twoPlaces.format(czk).replace("-", "−")) + units.czk;
  }

  return {
    number,
    haler: formatHaler,
    compact,
    money: (czk) => number(czk) + units.czk,
    shortMoney: (czk) => (czk >= 1e6 && czk % 1e4 === 0 ? compact(czk) : number(czk)) + units.czk,
    percent: (percent, decimals = 1) => number(percent, decimals) + units.percent,
    rate: (percent) => twoPlaces.format(percent) + units.percent,
    day: days({ day: "numeric", month: "long", year: "numeric" }),
    dayAndMonth: days({ day: "numeric", month: "long" }),
    shortDay: days({ day: "numeric", month: language === "cs" ? "numeric" : "short", year: "numeric" }),
    weekday: days({ weekday: "short" }),
    month: days({ month: "short" }),
    monthAndYear: days({ month: "long", year: "numeric" }),
    instant: instants({ day: "numeric", month: "long", year: "numeric" }),
    time: instants({}),
    // Hermes has no Intl.ListFormat.
    list: (items) =>
      [items.slice(0, -1).join(", "), ...items.slice(-1)]
        .filter(Boolean)
        .join(language === "cs" ? " a " : " and "),
  };
}

export const formats: Record<Language, Format> = { cs: createFormat("cs"), en: createFormat("en") };
