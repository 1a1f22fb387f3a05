import type { PositionStatus } from '../../contexts/PositionContext';

/** The group under `catalog.position` that explains each status without a position. */
export const POSITION_MESSAGE_GROUPS = {
  checking: 'requestable',
  requestable: 'requestable',
  locating: 'requestable',
  blocked: 'blocked',
  failed: 'failed',
  outsideCity: 'outsideCity',
} as const satisfies Record<Exclude<PositionStatus, 'available'>, string>;
