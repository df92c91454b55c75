import { afterAll, expect, test, vi } from 'vitest';
import { openTestPlatform } from '../testing/openTestPlatform';
import { runIfDue, startTasks } from './tasks';

const MINUTE = 60_000;
let now = Date.parse('2026-03-01T00:00:00Z');
const platform = await openTestPlatform({ clock: { now: () => new Date(now) } });
afterAll(platform.close);

const hourly = (name: string, run = async () => {}) => ({
  name,
  everyMs: 60 * MINUTE,
  run: vi.fn(run),
});

test('processes that start together run a task once a period', async () => {
  const task = hourly('together');
  const startThree = () => Promise.all([1, 2, 3].map(() => startTasks(platform, [task]).stop()));
  await startThree();
  now += 59 * MINUTE;
  await startThree();
  expect(task.run).toHaveBeenCalledTimes(1);
  now += MINUTE;
  await startThree();
  expect(task.run).toHaveBeenCalledTimes(2);
});

test('a failed run is tried again after a minute', async () => {
  const task = hourly('failing');
  task.run.mockRejectedValueOnce(new Error('storage is down'));
  await expect(runIfDue(platform, task)).rejects.toThrow('storage is down');
  now += MINUTE;
  await runIfDue(platform, task);
  expect(task.run).toHaveBeenCalledTimes(2);
});

test('a run whose process died is taken over', async () => {
  const dying = hourly('orphaned', () => new Promise(() => {}));
  void runIfDue(platform, dying);
  await vi.waitFor(() => expect(dying.run).toHaveBeenCalled(), 10_000);

  const heir = hourly('orphaned');
  await runIfDue(platform, heir);
  expect(heir.run).not.toHaveBeenCalled();
  now += 15 * MINUTE;
  await runIfDue(platform, heir);
  expect(heir.run).toHaveBeenCalledTimes(1);
});
