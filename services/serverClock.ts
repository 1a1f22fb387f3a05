import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'clockOffsetMs';
/** Smaller differences are network latency; applying them would make countdowns jitter. */
const OFFSET_TOLERANCE_MS = 2000;

let offsetMs = 0;

/** Returns the estimated server time in epoch milliseconds. Use it instead of `Date.now()`. */
export function getServerTime(deviceTimeMs = Date.now()): number {
  return deviceTimeMs + offsetMs;
}

export async function loadClockOffset(): Promise<void> {
  offsetMs = Number(await AsyncStorage.getItem(STORAGE_KEY));
}

export async function synchronizeClock(serverTimeMs: number): Promise<void> {
  if (Math.abs(serverTimeMs - getServerTime()) > OFFSET_TOLERANCE_MS) {
    offsetMs = serverTimeMs - Date.now();
    await AsyncStorage.setItem(STORAGE_KEY, String(offsetMs));
  }
}
