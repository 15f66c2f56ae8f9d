import * as fc from 'fast-check';

import { TODAY } from './spares';

fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20270615) });

beforeEach(() => {
  globalThis.setTimeZone('UTC');
  jest.useFakeTimers({ now: new Date(`${TODAY}T12:00Z`), doNotFake: ['nextTick', 'setImmediate'] });
});

afterEach(() => {
  globalThis.setTimeZone('UTC');
  jest.useRealTimers();
});
