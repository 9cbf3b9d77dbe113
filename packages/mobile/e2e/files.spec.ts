import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';

const simulation = { timeRate: 0 };

for (const action of ['Export CSV', 'Share ZIP']) {
  test(`${action} gives a second phone the same readings`, async ({
    openPhone,
  }) => {
    const sender = await openPhone({ simulation });
    await sender.recordSurvey('Cellular', 30);
    const expectedMean = await sender
      .getLabelled(/^Mean/)
      .getAttribute('aria-label');
    await sender.tapButton('Share');
    const [download] = await Promise.all([
      sender.page.waitForEvent('download'),
      sender.tapButton(new RegExp(`^${action}`)),
    ]);

    const receiver = await openPhone({ simulation });
    await receiver.openTab('Archive');
    await receiver.importFile(
      download.suggestedFilename(),
      await readFile(await download.path())
    );
    await receiver.tapButton('Done');
    await receiver.tapButton(/Imported .* 15 readings/);

    await expect(receiver.getLabelled(expectedMean)).toBeVisible();
  });
}
