import { render, screen } from '@testing-library/react-native';

import { App } from '../../../App';
import { installFakeTimers } from '../../../test/recording';
import {
  createTestServices,
  flushUpdates,
  pressControl,
} from '../../../test/renderApp';
import {
  addBleReadings,
  openReleasedDatabase,
} from '../../services/database/__tests__/releasedDatabase';
import { BACKLOG_BATCH_SIZE } from '../../services/heatmap/heatAggregates';

installFakeTimers();

/** The migration's second batch commits once `awaitSecondBatch` resolves. */
async function launchWithLargeDatabase(awaitSecondBatch) {
  const connection = await openReleasedDatabase();
  await addBleReadings(connection, 1.2 * BACKLOG_BATCH_SIZE);
  async function execute(sql, parameters) {
    if (
      sql.includes('SET aggregatedReadingKey') &&
      parameters[0] > BACKLOG_BATCH_SIZE
    ) {
      await awaitSecondBatch();
    }
    return connection.execute(sql, parameters);
  }
  render(
    <App
      services={createTestServices({ openDatabase: async () => ({ execute }) })}
    />
  );
  await flushUpdates();
}

test('a long migration shows its progress', async () => {
  await launchWithLargeDatabase(() => new Promise(() => undefined));

  expect(
    screen.getByRole('progressbar', { name: 'Update progress' })
  ).toHaveAccessibilityValue({ now: 83 });
});

test('a migration that fills the disk can be tried again', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const writeBatch = jest.fn().mockRejectedValue(new Error('disk is full'));
  await launchWithLargeDatabase(writeBatch);
  expect(screen.getByText(/Free some space/)).toBeOnTheScreen();

  writeBatch.mockResolvedValue();
  await pressControl('Try again');

  expect(
    screen.getByRole('button', { name: 'Start Survey' })
  ).toBeOnTheScreen();
});
