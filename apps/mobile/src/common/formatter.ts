import {
  convertToLocalDateTime,
  countDaysBetween,
  type DateRange,
  type IsoDate,
  type LocalDateTime,
  parseWallClock,
} from "./dates";

/** The device's regional settings. */
export interface Region {
  /** ISO 3166-1 alpha-2, or null if the device has none. */
  countryCode: string | null;
  timeZone: string;
  uses24HourClock: boolean;
  /** 0 for Sunday to 6 for Saturday. */
  firstWeekday: number;
}

const DATE_STYLES = {
  /** Tuesday 23 March */
  full: { weekday: "long", day: "numeric", month: "long" },
  /** Tuesday 23 March 2027 */
  fullWithYear: { weekday: "long", day: "numeric", month: "long", year: "numeric" },
  /** Tue 23 Mar */
  short: { weekday: "short", day: "numeric", month: "short" },
  /** 23 Mar 2027 */
  shortWithYear: { day: "numeric", month: "short", year: "numeric" },
  /** 23 March */
  dayMonth: { day: "numeric", month: "long" },
  /** 23 March 2027 */
  dayMonthYear: { day: "numeric", month: "long", year: "numeric" },
  /** 23 Mar */
  dayShortMonth: { day: "numeric", month: "short" },
  /** March 2027 */
  monthYear: { month: "long", year: "numeric" },
  month: { month: "long" },
  weekday: { weekday: "long" },
  shortWeekday: { weekday: "short" },
  narrowWeekday: { weekday: "narrow" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const MONTH_FIRST_COUNTRIES = ["US", "CA", "PH"];

/** Formats dates and amounts in English, in the conventions of a region. Intl objects are slow to create, so it keeps them. */
export class Formatter {
  readonly isMonthFirst: boolean;
  private readonly dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();
  private readonly currencyFormats = new Map<string, Intl.NumberFormat>();

  constructor(readonly region: Region) {
    this.isMonthFirst = MONTH_FIRST_COUNTRIES.includes(region.countryCode ?? "");
  }

  formatDate(date: IsoDate, style: DateStyle): string {
    let format = this.dateFormats.get(style);
    if (!format) {
      format = new Intl.DateTimeFormat(this.isMonthFirst ? "en-US" : "en-GB", {
        ...DATE_STYLES[style],
        timeZone: "UTC",
      });
      this.dateFormats.set(style, format);
    }
    const text = format.format(parseWallClock(date));
    // Engines disagree on the comma after a British weekday.
    return this.isMonthFirst ? text : text.replace(",", "");
  }

  /** Returns "Wednesday 24" or, with `shortWeekday`, "Wed 24". */
  formatWeekdayAndDay(date: IsoDate, style: "weekday" | "shortWeekday" = "weekday"): string {
    return `${this.formatDate(date, style)} ${Number(date.slice(8))}`;
  }

  /** Returns "Today", "Tomorrow", "Yesterday" or the date, with its year only if that is not the current one. */
  formatRelativeDate(date: IsoDate, today: IsoDate, style: "full" | "short" = "full"): string {
    const dayOffset = countDaysBetween(today, date);
    const relativeName = ["Yesterday", "Today", "Tomorrow"][dayOffset + 1];
    return (
      relativeName ??
      this.formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? style : `${style}WithYear`)
    );
  }

  /** Returns "22–28 March" or "29 Mar – 4 Apr". */
  formatDateRange({ startDate, endDate }: DateRange): string {
    if (startDate.slice(0, 7) !== endDate.slice(0, 7)) {
      return `${this.formatDate(startDate, "dayShortMonth")} – ${this.formatDate(endDate, "dayShortMonth")}`;
    }
    const days = `${Number(startDate.slice(8))}–${Number(endDate.slice(8))}`;
    const month = this.formatDate(startDate, "month");
    return this.isMonthFirst ? `${month} ${days}` : `${days} ${month}`;
  }

  /** Returns "17:30" or "5:30 pm". */
  formatLocalTime(value: LocalDateTime): string {
    if (this.region.uses24HourClock) {
      return value.slice(11, 16);
    }
    const hour = Number(value.slice(11, 13));
    return `${hour % 12 || 12}:${value.slice(14, 16)}\u00a0${hour < 12 ? "am" : "pm"}`;
  }

  /** Formats `instant`, in milliseconds since the Unix epoch, as a time in the device's zone. */
  formatTime(instant: number): string {
    return this.formatLocalTime(convertToLocalDateTime(instant, this.region.timeZone));
  }

  /** Returns "Today at 14:20" or "Tue 23 Mar at 14:20". */
  formatInstant(instant: number, today: IsoDate): string {
    const value = convertToLocalDateTime(instant, this.region.timeZone);
    return `${this.formatRelativeDate(value.slice(0, 10), today, "short")} at ${this.formatLocalTime(value)}`;
  }

  /** `cents` is hundredths of the unit in every currency. Decimals that a currency lacks show only when not zero. */
  formatAmount(cents: number, currency: string): string {
    let format = this.currencyFormats.get(currency);
    if (!format) {
      const locale = this.region.countryCode ? `en-${this.region.countryCode}` : "en";
      format = new Intl.NumberFormat(locale, { style: "currency", currency, maximumFractionDigits: 2 });
      this.currencyFormats.set(currency, format);
    }
    return format.format(cents / 100);
  }
}
