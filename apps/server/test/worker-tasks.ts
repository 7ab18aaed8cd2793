import { isMainThread } from 'node:worker_threads';
import { ApiError } from '@brf/contract/errors';

const behaviours = {
  reportThread: () => ({ isMainThread }),
  throwApiError() {
    throw new ApiError('CELL_INVALID', { rowNumber: 2 });
  },
  throwTypeError() {
    throw new TypeError('Defect');
  },
  loopForever() {
    for (;;) {}
  },
  exhaustHeap: () => Array.from({ length: 1e6 }, () => Array.from({ length: 10_000 })),
};

export function runBehaviour(name: keyof typeof behaviours) {
  return behaviours[name]();
}
