import {
  basePortOr,
  layoutOf,
  TEST_BASE_PORT,
} from '../../../dev/stack/layout';

/** The ports and folders of the stack that `npm test` has started. */
export const testStack = layoutOf(basePortOr(TEST_BASE_PORT));
