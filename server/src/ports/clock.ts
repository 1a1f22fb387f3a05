/** Ports are abstract classes so that they also serve as injection tokens. */
export abstract class Clock {
  abstract now(): Date;
}
