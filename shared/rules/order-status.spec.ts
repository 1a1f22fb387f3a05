import { expect, test } from 'vitest';
import { ORDER_TRANSITIONS } from './order-status.ts';

test.for([
  ['reserved', ['paid', 'cancelled']],
  ['paid', ['collected', 'no_show', 'cancelled']],
  ['collected', ['cancelled']],
  ['no_show', ['cancelled']],
  ['cancelled', ['refunded']],
  ['refunded', []],
] as const)('%s leads only to %j', ([status, expectedStatuses]) => {
  const transitions = Object.values(ORDER_TRANSITIONS).filter(({ from }) => from.includes(status));

  expect(new Set(transitions.map(({ to }) => to))).toEqual(new Set(expectedStatuses));
});
