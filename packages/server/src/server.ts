// The production entry point.
import { createLogger } from './config/logger';
import { loadSettings } from './config/settings';
import { startServer, waitForShutdownSignal } from './startServer';

try {
  const settings = loadSettings();
  const server = await startServer(settings, createLogger(settings.logLevel));
  await waitForShutdownSignal();
  await server.stop();
} catch (error) {
  createLogger('fatal').fatal({ err: error }, 'Server failed');
  process.exit(1);
}
