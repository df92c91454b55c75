import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { StillLookingPrompt } from '@/components/seekers/StillLookingPrompt';
import { currentUserId, useOptionalMe } from '@/stores/session';
import { employer, expectations, newcomer, seeker } from '@/testing/accounts';
import { renderScreen } from '@/testing/render';
import { callsTo, noAnswer, onePage, serve } from '@/testing/server';
import { fill, press } from '@/testing/user';
import { DeleteAccountScreen } from '../shared/DeleteAccountScreen';
import { ExpectationsScreen } from './ExpectationsScreen';
import { OnboardingScreen } from './OnboardingScreen';
import { PrivacyScreen } from './PrivacyScreen';

// Dragging and swiping need more of Reanimated than its stand-in has.
jest.unmock('react-native-reanimated');

const toggleVisible = (value: boolean) =>
  void fireEvent(screen.getByLabelText('Résumé visible'), 'valueChange', value);
const school = employer.membership.institution;

test('onboarding sends the profile, its visibility and its blocks in one request', async () => {
  const replies = {
    'GET /institutions': onePage(school),
    'PUT /me/seeker': seeker.seeker,
    'GET /me': seeker,
  };
  await renderScreen(OnboardingScreen, { me: newcomer, replies });
  await fill('Min salary', '8000');
  await fill('Max salary', '5000');
  await press('Save and see jobs');
  expect(await screen.findByText('Max must be at least min')).toBeOnTheScreen();

  await fill('Max salary', '1.2万');
  await fill('Years of experience', '4');
  await press('Music', 'radio');
  await press(/^City/);
  await press('Chengdu');
  toggleVisible(false);
  for (const choice of [/Jinjiang Music School/, /Block “Jin”/]) {
    await press(/Hide me from my current employer/);
    await fill('Institution name or credit code', 'Jin');
    await press(choice);
  }
  await press('Save and see jobs');

  await waitFor(() => expect(callsTo('GET /me')).toHaveLength(1));
  expect(callsTo('PUT /me/seeker').map(({ body }) => body)).toEqual([
    {
      displayName: 'Lin Yu',
      ...expectations,
      visible: false,
      blockedInstitutionIds: [school.id],
      blockedNames: ['Jin'],
    },
  ]);
});

test('expectations send only what changed, and never `visible`', async () => {
  await renderScreen(ExpectationsScreen, {
    replies: { 'PATCH /me/seeker': () => Promise.reject(noAnswer()) },
  });
  await fill('Max salary', '15k');
  await press('Save');
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(callsTo('PATCH /me/seeker')[0]?.body).toEqual({ salaryMax: 15_000 });
  expect(screen.getByLabelText('Max salary')).toHaveDisplayValue('15k');
});

test('privacy blocks by search, and asks before it unblocks', async () => {
  await renderScreen(PrivacyScreen, {
    replies: {
      'GET /me/blocks': onePage(),
      'GET /institutions': onePage(school),
      'PUT /me/blocks/:institutionId': undefined,
      'DELETE /me/blocks/:institutionId': undefined,
    },
  });
  await screen.findByText('You block nobody');
  await press('Block an institution');
  await fill('Institution name or credit code', 'jin');
  serve({ 'GET /me/blocks': onePage(school) });
  await press(/Jinjiang Music School/);

  await press('Unblock Jinjiang Music School');
  expect(callsTo('PUT /me/blocks/:institutionId')[0]?.params).toEqual({ institutionId: school.id });
  expect(callsTo('DELETE /me/blocks/:institutionId')).toEqual([]);
  await press('Unblock');
  await waitFor(() => expect(callsTo('DELETE /me/blocks/:institutionId')).toHaveLength(1));
});

test('the visibility switch does not claim to hide her when the save failed', async () => {
  const replies = {
    'GET /me/blocks': onePage(),
    'PATCH /me/seeker': () => Promise.reject(noAnswer()),
  };
  await renderScreen(PrivacyScreen, { replies });
  toggleVisible(false);
  await screen.findByText(/Can't reach the server/);
  await screen.findByText(/Verified employers can find you/);

  serve({ 'PATCH /me/seeker': { ...seeker.seeker, visible: false } });
  toggleVisible(false);
  await waitFor(() => expect(callsTo('PATCH /me/seeker')).toHaveLength(2));
  await waitFor(() => expect(callsTo('GET /me')).toHaveLength(1));
  expect(await screen.findByText(/No employer can find you/)).toBeOnTheScreen();
});

describe('"Still looking"', () => {
  const quietFor = (days: number, change = {}) => ({
    ...seeker,
    seeker: { ...seeker.seeker, updatedAt: subDays(new Date(), days).toISOString(), ...change },
  });

  test.each([
    ['an active seeker', quietFor(22)],
    ['a hidden one', quietFor(40, { visible: false })],
    ['one who is not looking', quietFor(40, { status: 'notLooking' })],
  ])('leaves %s alone', async (_who, me) => {
    await renderScreen(StillLookingPrompt, { me });
    expect(screen.queryByRole('button')).toBeNull();
  });

  test('asks in her last week, and goes once tapped', async () => {
    const replies = { 'POST /me/seeker/still-looking': seeker.seeker, 'GET /me': seeker };
    await renderScreen(StillLookingPrompt, { me: quietFor(25), replies });
    expect(screen.getByText(/in 5 days/)).toBeOnTheScreen();
    await press('Still looking');
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Still looking' })).toBeNull());
  });
});

test('deleting the account says what happens, asks, and signs out', async () => {
  const WhileSignedIn = (props) => useOptionalMe() && <DeleteAccountScreen {...props} />;
  await renderScreen(WhileSignedIn, { me: employer, replies: { 'DELETE /me': undefined } });
  expect(screen.getByText('Your place at Jinjiang Music School')).toBeOnTheScreen();
  await press('Delete my account');
  await press('Cancel');
  expect(callsTo('DELETE /me')).toEqual([]);

  await press('Delete my account');
  await press('Delete');
  expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
  expect(currentUserId()).toBeUndefined();
});
