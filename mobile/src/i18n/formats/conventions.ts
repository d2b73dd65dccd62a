/** What the device's settings say about writing dates and money, whichever language the app shows. */
export interface Conventions {
  /** An ISO 3166 code such as `KR`, when the device names one. */
  region: string | null;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}
