// Each test file creates its own database on a real PostgreSQL server.
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // Each worker opens up to 30 of PostgreSQL's default 100 connections.
    maxWorkers: 2,
  },
});
