import { expect, test } from 'vitest';
import { z } from 'zod';

import { createListSchema } from '../api/limits';

test('validation stops at the first invalid item', () => {
  const { error } = createListSchema(z.number(), 10).safeParse([1, 'a', 'b']);
  expect(error.issues).toMatchObject([{ path: [1] }]);
});
