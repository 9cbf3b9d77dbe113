// The contract suite runs each test against the server and the app's fake.
import { test as baseTest } from 'vitest';

import { FakeApi } from '../../../../mobile/test/fakeApi/FakeApi';
import { test as serverTest } from '../../fixtures';
import { TestClient } from '../../TestClient';

const fakeTest = baseTest.extend<{ api: TestClient }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest requires destructuring.
  api: async ({}, use) => {
    const fakeApi = new FakeApi();
    await use(
      new TestClient('http://api.invalid', fakeApi.fetch.bind(fakeApi))
    );
  },
});

export const IMPLEMENTATIONS = [
  { name: 'server', test: serverTest },
  { name: 'fake', test: fakeTest },
];
