// Serves the API on PORT for browser flows, and drops its database on SIGTERM.
import { waitForShutdownSignal } from '../src/startServer';
import { startTestServer } from './testServer';

const shutdownSignal = waitForShutdownSignal();
const server = await startTestServer({ PORT: process.env.PORT });
console.log(`API listening on ${server.url}`);
await shutdownSignal;
await server.stop();
