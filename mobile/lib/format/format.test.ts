import { usePreferences } from '@/stores/preferences';
import { formatCity } from './city';
import { formatSalary } from './salary';
import { formatAgo, formatDate, formatDateTime, formatDay } from './time';

const now = new Date(2026, 8, 10, 15, 0);

beforeAll(() => {
  // As on Hermes.
  Object.assign(Intl, { RelativeTimeFormat: undefined });
});

test.each([
  [() => formatAgo(new Date(2026, 8, 10, 15, 2), now), 'Just now', '刚刚'],
  [() => formatAgo(new Date(2026, 8, 10, 14, 55), now), '5 min ago', '5 分钟前'],
  [() => formatAgo(new Date(2026, 8, 10, 11, 30), now), '3 h ago', '3 小时前'],
  [() => formatAgo(new Date(2026, 8, 9, 23, 0), now), 'Yesterday', '昨天'],
  [() => formatAgo(new Date(2026, 8, 4), now), '6 days ago', '6 天前'],
  [() => formatAgo(new Date(2026, 8, 3), now), 'Sep 3', '9月3日'],
  [() => formatDay(new Date(2026, 8, 11), now), 'Tomorrow', '明天'],
  [() => formatDate('2024-09-01', now), 'Sep 1, 2024', '2024年9月1日'],
  [
    () => formatDateTime(new Date(2026, 8, 14, 9, 5), now),
    'Mon, Sep 14, 09:05',
    '9月14日 周一 09:05',
  ],
  [() => formatCity('510100'), 'Chengdu', '成都'],
  [() => formatSalary({ salaryMin: 8000, salaryMax: 12_000 }), '¥8,000–12,000', '¥8,000–12,000'],
  [() => formatSalary({ salaryMin: 9000, salaryMax: 9000 }), '¥9,000', '¥9,000'],
])('format %#', (formatted, english, chinese) => {
  usePreferences.setState({ language: 'en' });
  expect(formatted()).toBe(english);
  usePreferences.setState({ language: 'zh' });
  expect(formatted()).toBe(chinese);
});
