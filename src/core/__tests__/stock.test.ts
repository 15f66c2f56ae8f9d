import { computeMetrics } from '@/core/metrics';
import { getStockStatus } from '@/core/stock';

import {
  buildSpare,
  DUE_IN_12_DAYS,
  DUE_IN_7_DAYS,
  OVERDUE_3_DAYS,
  TODAY,
} from '../../../test/support/spares';

test.each([
  [0, 1, 'OUT'],
  [1, 1, 'LOW'],
  [2, 1, 'OK'],
  [0, 0, 'OUT'],
  [1, 0, 'OK'],
  [99, 99, 'LOW'],
])('quantity %i with reorder level %i is %s', (quantity, reorderLevel, expected) => {
  expect(getStockStatus(buildSpare({ quantity, reorderLevel }))).toBe(expected);
});

test('metrics count a spare under every state that applies to it', () => {
  const spares = [
    buildSpare({ quantity: 1, ...OVERDUE_3_DAYS }),
    buildSpare({ quantity: 0, ...DUE_IN_7_DAYS }),
    buildSpare({ quantity: 5, ...DUE_IN_12_DAYS }),
  ];
  expect(computeMetrics(spares, TODAY)).toEqual({
    lowStock: 2,
    unitsOnHand: 6,
    dueThisWeek: 1,
    overdue: 1,
  });
});

test('metrics exclude archived spares', () => {
  const spares = [buildSpare({ quantity: 1, archived: true, ...OVERDUE_3_DAYS })];
  expect(Object.values(computeMetrics(spares, TODAY))).toEqual([0, 0, 0, 0]);
});
