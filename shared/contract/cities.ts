import type { Coordinates, Language } from './common.ts';

export interface City extends Coordinates {
  /** Lowercase English name, such as `almaty`. */
  id: string;
  names: Record<Language, string>;
  /** Former names and alternative spellings, for search. */
  aliases: string[];
  timezone: string;
  utcOffsetMinutes: number;
  active: boolean;
  liveOfferCount: number;
}

export interface CitySuggestion {
  city: City | null;
}
