import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,src,dev,bench}/**/*.test.ts'],
    // The native adapters load React Native, so Jest runs them.
    exclude: ['**/node_modules/**', 'src/services/native/**'],
    // More would run out of PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(availableParallelism(), 3),
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
