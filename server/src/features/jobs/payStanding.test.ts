import { payPosition } from '@art-jobs/contract/jobs/pay';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/testServer';
import { payTallies } from './tables';

let server, seeker, employers;
beforeAll(async () => {
  server = await startTestServer();
  seeker = await server.seeker();
  employers = await Promise.all(Array.from({ length: 6 }, () => server.employer()));
});
afterAll(() => server.close());

const paying = (midpoint) => ({ salaryMin: midpoint - 1000, salaryMax: midpoint + 1000 });
async function standing(discipline, city = '成都', type = 'fullTime') {
  return (await seeker.call('GET /jobs/pay', { query: { discipline, type, city } })).standing;
}

test('needs five institutions, widens to the country, and counts each by its median', async () => {
  const post = (index, midpoint, more?) =>
    server.job(employers[index], { discipline: 'dance', ...paying(midpoint), ...more });
  await Promise.all([post(0, 5000), post(1, 6000), post(2, 7000)]);
  await Promise.all([7000, 9000, 8000, 100_000].map((midpoint) => post(3, midpoint)));
  await post(4, 20_000, { state: 'draft' });
  await post(4, 20_000, { type: 'partTime' });
  expect(await standing('dance')).toBeNull();

  const afar = await post(4, 12_000, { city: '北京' });
  const five = { institutions: 5, lowerQuartile: 6000, median: 7000, upperQuartile: 8500 };
  expect(await standing('dance')).toMatchObject({ scope: 'country', ...five });

  const params = { id: afar.id };
  await employers[4].call('PATCH /jobs/:id', { params, body: { city: '成都' } });
  expect(await standing('dance')).toMatchObject({ scope: 'city', ...five });

  await post(5, 7500);
  const six = await standing('dance');
  expect(six).toMatchObject({ lowerQuartile: 6250, median: 7250, upperQuartile: 8250 });
  expect(six.bars[0]).toEqual({ from: 5000, to: 6000, institutions: 1 });
  expect(six.bars.map(({ institutions }) => institutions)).toEqual([1, 1, 2, 1, 0, 0, 0, 1]);
  expect([6000, 7000, 7250, 8250, 9000].map((pay) => payPosition(six, paying(pay)))).toEqual([
    'bottomQuarter',
    'belowMedian',
    'atMedian',
    'aboveMedian',
    'topQuarter',
  ]);

  await employers[4].call('DELETE /jobs/:id', { params });
  expect(await standing('dance')).toMatchObject({ institutions: 5, upperQuartile: 7500 });
});

test('stays right when institutions swap figures at the same time, and empties again', async () => {
  const tallies = () => server.context.db.$count(payTallies);
  const before = await tallies();
  const jobs = await Promise.all(
    employers.map((employer) => server.job(employer, { discipline: 'design' })),
  );
  const changeAll = (bodyOf) =>
    Promise.all(
      jobs.map(({ id }, index) =>
        employers[index].call('PATCH /jobs/:id', { params: { id }, body: bodyOf(index) }),
      ),
    );
  for (let round = 0; round < 6; round++) {
    await changeAll((index) => paying((index + round) % 2 ? 6000 : 10_000));
    expect(await standing('design')).toMatchObject({ institutions: 6, median: 8000 });
  }
  await changeAll(() => ({ state: 'closed' }));
  expect(await standing('design')).toBeNull();
  expect(await tallies()).toBe(before);
});

test.each([
  [
    'outliers fold into the outer bars',
    'intern',
    { 1000: 1, 4000: 60, 5200: 38, 200_000: 1 },
    [61, 0, 39],
  ],
  ['one figure makes one bar', 'partTime', { 8000: 5 }, [5]],
  ['the widest spread fits', 'fullTime', { 1000: 3, 200_000: 2 }, [3, ...Array(9).fill(0), 2]],
])('%s', async (_name, type, counts, bars) => {
  const rows = Object.entries(counts).map(([pay, institutions]) => ({ pay: +pay, institutions }));
  await server.context.db
    .insert(payTallies)
    .values(rows.map((row) => ({ ...row, discipline: 'other', type, area: '510100' })));
  const chart = await standing('other', '成都', type);
  expect(chart.bars.map(({ institutions }) => institutions)).toEqual(bars);
});
