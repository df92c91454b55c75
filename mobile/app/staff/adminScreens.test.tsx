import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { newcomer } from '@/testing/accounts';
import { currentRoute, renderScreen } from '@/testing/render';
import { callsTo, onePage } from '@/testing/server';
import { press } from '@/testing/user';
import * as screens from '../deferred/admin';

const me = { ...newcomer, role: 'admin' };
const [id, createdAt] = ['00000000-0000-4000-8000-000000000001', '2020-03-01T00:00:00Z'];
const pageOf = (item) => onePage({ id, createdAt, ...item });

test('the console counts what waits, and opens it', async () => {
  await renderScreen(screens.AdminConsole, {
    me,
    replies: { 'GET /admin/waiting': { institutions: 2, reports: 0, tickets: 0 } },
  });
  fireEvent.press(await screen.findByLabelText('2 waiting'));
  expect(currentRoute()).toMatchObject({ name: 'AdminInstitutions' });
});

test('a rejection names the version that was read', async () => {
  const submission = {
    name: 'Qinghe',
    creditCode: 'X',
    checkDigitValid: true,
    licenceUrl: '/a.jpg',
    version: 3,
    state: 'pending',
    submittedAt: createdAt,
  };
  const institution = {
    city: '510100',
    disciplines: ['music'],
    verifyState: 'pending',
    owner: { displayName: 'Zhou' },
    submission,
  };
  const route = 'POST /admin/institutions/:id/review';
  await renderScreen(screens.AdminInstitutions, {
    me,
    replies: { 'GET /admin/institutions': pageOf(institution), [route]: {} },
  });
  fireEvent.changeText(await screen.findByLabelText('Reason, if you reject it'), 'Blurred');
  fireEvent.press(screen.getByRole('button', { name: 'Reject' }));
  await waitFor(() =>
    expect(callsTo(route)).toMatchObject([
      { body: { verifyState: 'rejected', rejectReason: 'Blurred', version: 3 } },
    ]),
  );
});

const messages = [{ byReporter: false, type: 'image', body: '' }];
test.each([
  [
    'AdminTickets',
    'tickets',
    { body: 'Help', state: 'open', author: { displayName: 'Lin', role: 'seeker' } },
    'Send reply',
  ],
  [
    'AdminReports',
    'reports',
    {
      targetType: 'conversation',
      category: 'fees',
      reporter: { name: 'Lin' },
      evidence: { messages },
    },
    'Other side: [Photo]',
  ],
  ['AdminUsers', 'users', { role: 'consultant', displayName: 'Xu', suspended: true }, 'Restore'],
  [
    'AdminLog',
    'log',
    { action: 'takeDownJob', subject: 'Piano teacher' },
    'Took a job down · Piano teacher',
  ],
  [
    'AdminLearning',
    'learning',
    { title: 'Trial', publishDate: '2099-01-01', timing: 'scheduled' },
    'Scheduled',
  ],
])('%s draws its list', async (name, path, item, text) => {
  await renderScreen(screens[name], { me, replies: { [`GET /admin/${path}`]: pageOf(item) } });
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test.each(['AdminLearningForm', 'AdminNewConsultant'])(
  '%s marks its two empty fields',
  async (name) => {
    await renderScreen(screens[name], { me });
    await press('Save');
    expect(await screen.findAllByText('This is required')).toHaveLength(2);
  },
);
