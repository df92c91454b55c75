import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../../testing/testServer';

let server, employer;
beforeAll(async () => {
  server = await startTestServer({ config: { publicUrl: 'https://jobs.example.com' } });
  employer = await server.employer();
});
afterAll(() => server.close());

async function open(id, language = 'en-GB,en;q=0.9') {
  const response = await server.signedOut.fetch(`/j/${id}`, {
    headers: { 'accept-language': language },
  });
  const page = await response.text();
  const data = /<script type="application\/ld\+json">(.*?)<\/script>/s.exec(page)?.[1];
  return { status: response.status, page, posting: data && JSON.parse(data) };
}

test('shows an open job with its preview tags and JobPosting, and leads into the app', async () => {
  const job = await server.job(employer, { payNote: '五险一金' });
  const { status, page, posting } = await open(job.id);
  expect(status).toBe(200);
  expect(page).toContain('property="og:title" content="钢琴老师 · ¥8,000–12,000 · 青禾音乐学校"');
  expect(page).toContain(`property="og:url" content="https://jobs.example.com/j/${job.id}"`);
  expect(page).toContain(`href="/jobs/${job.id}"`);
  expect(page).toContain('五险一金');
  expect(page).not.toContain('周明远');
  expect(posting).toMatchObject({
    '@type': 'JobPosting',
    title: '钢琴老师',
    datePosted: job.publishedAt,
    employmentType: 'FULL_TIME',
    hiringOrganization: { name: '青禾音乐学校' },
    jobLocation: { address: { addressLocality: '成都市', addressCountry: 'CN' } },
    baseSalary: { currency: 'CNY', value: { minValue: 8000, maxValue: 12_000, unitText: 'MONTH' } },
  });
});

test.each([
  ['zh-CN,zh;q=0.9,en;q=0.8', '全职'],
  ['zh-Hant-TW', '全职'],
  ['*', '全职'],
  ['en-US,zh;q=0.5', 'Full-time'],
  ['fr', 'Full-time'],
])('Accept-Language %s reads %s', async (language, word) => {
  const job = await server.job(employer);
  expect((await open(job.id, language)).page).toContain(`<li>${word}</li>`);
});

test('what an employer types stays text', async () => {
  const text = `</script><script>alert(1)</script><!--"><img src=x>'; --`;
  const owner = await server.employer({ name: text });
  const fields = ['title', 'description', 'requirements', 'address', 'payNote'];
  const job = await server.job(owner, Object.fromEntries(fields.map((field) => [field, text])));
  const { page, posting } = await open(job.id);
  expect(page.match(/<\/?script|<img|<!--/g)).toEqual(['<script', '</script']);
  expect(page).toContain('&#34;&#62;&#60;img src=x&#62;');
  expect(posting).toMatchObject({ title: text, hiringOrganization: { name: text } });
  expect(posting.description.replace(/<\/?p>/g, '')).not.toMatch(/[<>]/);
});

test('a closed job says so, and is no longer offered to search engines', async () => {
  const { id } = await server.job(employer);
  await employer.call('DELETE /jobs/:id', { params: { id } });
  const { status, page, posting } = await open(id);
  expect([status, posting]).toEqual([200, undefined]);
  expect(page).toContain('No longer hiring');
  expect(page).toContain('noindex');
});

test('a draft, an unknown id and a broken link give one page', async () => {
  const draft = await server.job(employer, { state: 'draft' });
  const [first, ...others] = await Promise.all([draft.id, randomUUID(), 'x'].map((id) => open(id)));
  expect(first.status).toBe(404);
  expect(first.page).toContain('This job is not available');
  expect(others).toEqual([first, first]);
});
