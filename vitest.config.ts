import { fileURLToPath } from 'node:url';
import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';
import { lacks } from './server/src/testing/requirements.ts';

type ProjectOptions = NonNullable<TestProjectInlineConfiguration['test']>;

const SERVER_TESTS = ['server/src/**/*.test.ts'];

function project(name: string, options: ProjectOptions): TestProjectInlineConfiguration {
  return {
    resolve: { alias: { '@/': fileURLToPath(new URL('./mobile/', import.meta.url)) } },
    test: { name, testTimeout: 60_000, hookTimeout: 120_000, ...options },
  };
}

export default defineConfig({
  test: {
    // Tests spend much of their time waiting on another thread or process.
    maxWorkers: 2,
    passWithNoTests: true,
    projects: [
      project('contract', { include: ['contract/src/**/*.test.ts'] }),
      project('embedded', { include: SERVER_TESTS, exclude: ['**/*.postgres.test.ts'] }),
      project('postgres', {
        include: lacks('The server tests on PostgreSQL', 'databaseUrl') ? [] : SERVER_TESTS,
        env: { TEST_STORE: 'postgres' },
      }),
      project('system', {
        include: ['e2e/system/**/*.test.ts'],
        testTimeout: 240_000,
        hookTimeout: 240_000,
        sequence: { groupOrder: 1 },
      }),
      project('browser', {
        include: lacks('The browser tests', 'chromium') ? [] : ['e2e/*.test.ts'],
        testTimeout: 120_000,
        // A shared machine can stall a browser; the report still marks a test that was retried.
        retry: process.env.CI ? 1 : 0,
        sequence: { groupOrder: 2 },
      }),
    ],
  },
});
