import { HOUR_MS } from '../shared/rules/time';

/** Buyers are warned when a pickup window ends within this time. */
export const CLOSING_SOON_MS = HOUR_MS;
