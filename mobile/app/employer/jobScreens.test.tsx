import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { employer } from '@/testing/accounts';
import { application, managedJob } from '@/testing/jobs';
import { portfolio } from '@/testing/portfolios';
import { currentRoute, renderScreen } from '@/testing/render';
import { callsTo, onePage } from '@/testing/server';
import { fill, press, sees } from '@/testing/user';
import { ApplicationDetailScreen } from './ApplicationDetailScreen';
import { JobApplicationsScreen } from './JobApplicationsScreen';
import { JobFormScreen } from './JobFormScreen';
import { MyJobsScreen } from './MyJobsScreen';

test('My Jobs counts new applicants and hires, and leads to a consultant', async () => {
  await renderScreen(MyJobsScreen, {
    me: employer,
    replies: {
      'GET /me/jobs': onePage(managedJob),
      'GET /me/jobs/totals': { open: 1, draft: 4, closed: 0, newApplications: 2 },
    },
  });
  await sees('2 new');
  await sees('Hired 1 of 3');
  await sees('Drafts 4');
  await press('More for Piano teacher');
  await press('Ask a consultant');
  await waitFor(() =>
    expect(currentRoute()).toEqual({
      name: 'ConsultantRequests',
      params: { jobId: managedJob.id },
    }),
  );
});

test('a job that was taken down cannot be reopened', async () => {
  await renderScreen(MyJobsScreen, {
    me: employer,
    replies: { 'GET /me/jobs': onePage({ ...managedJob, state: 'closed', takenDown: true }) },
  });
  await sees('Taken down');
  expect(screen.queryByRole('button', { name: 'Reopen' })).toBeNull();
});

test.each([
  [{ verifyState: 'pending' }, /still being verified/],
  [{ verifyState: 'rejected' }, /was rejected/],
  [{ suspended: true }, /is suspended/],
])('with %o, Publish is disabled and says why', async (standing, reason) => {
  const { membership } = employer;
  const institution = { ...membership.institution, ...standing };
  await renderScreen(JobFormScreen, {
    me: { ...employer, membership: { ...membership, institution } },
  });
  await sees(reason);
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('Publish leads to the step with a wrong field, and then sends figures as numbers', async () => {
  await renderScreen(JobFormScreen, { me: employer, replies: { 'POST /jobs': managedJob } });
  await fill('Job title', 'Piano teacher');
  await press('Publish');
  await fill('Min salary', '8k');
  await fill('Max salary', '5000');
  await sees('Max must be at least min');
  await fill('Max salary', '１２０００');
  await press('Publish');
  await sees('Job published');
  expect(callsTo('POST /jobs')).toMatchObject([
    {
      body: {
        state: 'open',
        city: '510100',
        discipline: 'music',
        salaryMin: 8000,
        salaryMax: 12_000,
      },
    },
  ]);
});

test('Back returns to the previous step, by the header or by Android’s button', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await renderScreen(JobFormScreen, { me: employer });
  await fill('Job title', 'Piano teacher');
  await press('Next');
  await screen.findByLabelText('Min salary');
  if (Platform.OS === 'android') act(() => void listen.mock.lastCall[1]());
  else await press('Back');
  expect(await screen.findByLabelText('Job title')).toHaveDisplayValue('Piano teacher');
});

test('editing a closed job leaves it closed', async () => {
  const closed = { ...managedJob, state: 'closed' };
  await renderScreen(JobFormScreen, {
    me: employer,
    params: { jobId: closed.id },
    replies: { 'GET /me/jobs/:id': closed, 'PATCH /jobs/:id': closed },
  });
  await fill('Headcount', '5');
  await press('Save');
  await sees('Saved');
  const [{ body }] = callsTo('PATCH /jobs/:id');
  expect(body).toMatchObject({ headcount: 5, title: 'Piano teacher' });
  expect(body).not.toHaveProperty('state');
});

test('applicants show their scores and filter by state', async () => {
  await renderScreen(JobApplicationsScreen, {
    me: employer,
    params: { jobId: managedJob.id },
    replies: {
      'GET /me/jobs/:id': managedJob,
      'GET /jobs/:id/applications': ({ query }) => (query.state ? onePage() : onePage(application)),
    },
  });
  await sees('98 match');
  await press('Interview', 'radio');
  await sees('None in this state');
  await press('All 3', 'radio');
  await press(/Lin Yu/);
  expect(currentRoute()).toEqual({
    name: 'ApplicationDetail',
    params: { applicationId: application.id },
  });
});

test('an application moves forward only, and the last hire offers to close the job', async () => {
  await renderScreen(ApplicationDetailScreen, {
    me: employer,
    params: { applicationId: application.id },
    replies: {
      'GET /applications/:id': { ...application, state: 'interview' },
      'GET /seekers/:userId': portfolio,
      'PATCH /applications/:id': { ...application, state: 'hired', headcountFilled: true },
    },
  });
  await sees('Lin Yu');
  await press('Change state');
  await screen.findByRole('button', { name: 'Decline' });
  expect(screen.queryByRole('button', { name: 'Move to interview' })).toBeNull();
  await press('Hire');
  await sees('Hire Lin Yu?');
  await press('Hire');
  await sees('Every opening is filled');
  expect(callsTo('PATCH /applications/:id')).toMatchObject([{ body: { state: 'hired' } }]);
});
