import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { readDraft } from '@/stores/drafts';
import { useSession } from '@/stores/session';
import { employer, seeker } from '@/testing/accounts';
import { currentRoute, renderScreen } from '@/testing/render';
import { callsTo, onePage, refusal } from '@/testing/server';
import { fill, press } from '@/testing/user';
import { ColleaguesScreen } from './ColleaguesScreen';
import { JoinInstitutionScreen } from './JoinInstitutionScreen';
import { VerificationScreen } from './VerificationScreen';

const refuse = (code) => () => {
  throw refusal(code);
};

const { membership } = employer;
const member = { ...employer, membership: { ...membership, isOwner: false } };
const withState = (verifyState) => ({
  ...employer,
  membership: { ...membership, institution: { ...membership.institution, verifyState } },
});
const credentials = {
  name: 'Jinjiang Music School',
  creditCode: '91350100M000100Y43',
  checkDigitValid: true,
  licencePath: '00000000-0000-4000-8000-0000000000f1.jpg',
  licenceUrl: '/media/licence.jpg',
};
const institution = (verifyState, submission = {}) => ({
  ...membership.institution,
  ...credentials,
  verifyState,
  rejectReason: verifyState === 'rejected' ? 'The photo is blurred' : null,
  submission: {
    ...credentials,
    version: 3,
    state: verifyState,
    submittedAt: employer.createdAt,
    ...submission,
  },
});

describe('verification', () => {
  const open = (own, replies = {}, me = withState(own.verifyState)) =>
    renderScreen(VerificationScreen, {
      me,
      replies: { 'GET /me/institution': own, 'GET /me': withState(own.verifyState), ...replies },
    });

  test('an unfinished form flags a wrong check digit, sends nothing and keeps its draft', async () => {
    await renderScreen(VerificationScreen, { me: { ...employer, membership: null } });
    await fill('Credit code', '91350100m000100y44');
    expect(await screen.findByText(/check digit does not match/)).toBeOnTheScreen();
    await press('Submit for review');
    expect(await screen.findByText('Check the marked fields')).toBeOnTheScreen();
    expect(callsTo('POST /institutions')).toEqual([]);
    expect(readDraft('verification:new')).toMatchObject({ creditCode: '91350100m000100y44' });
  });

  test('a rejection gives its reason, and the next version names the one it replaces', async () => {
    await open(institution('rejected'), {
      'POST /institutions': institution('pending'),
      'GET /me': withState('pending'),
    });
    expect(await screen.findByText('The photo is blurred')).toBeOnTheScreen();
    await press('Edit and resubmit');
    await fill('Institution name', 'Jinjiang Arts School');
    await press('Submit for review');
    expect(await screen.findByText('Pending review')).toBeOnTheScreen();
    expect(callsTo('POST /institutions')[0].body).toMatchObject({
      name: 'Jinjiang Arts School',
      licencePath: credentials.licencePath,
      replaces: 3,
    });
  });

  test('a code that another institution holds is refused on the form', async () => {
    await open(institution('pending'), { 'POST /institutions': refuse('credit_code_taken') });
    await press('Edit details');
    await press('Submit for review');
    expect(await screen.findByText(/Ask its owner for an invite/)).toBeOnTheScreen();
  });

  test('an approval that this screen learns of reaches the account', async () => {
    await open(institution('approved'), {}, withState('pending'));
    await waitFor(() => expect(useSession.getState().session?.profile).toEqual(employer));
  });

  test('a member sees a change under review beside the approved name, and cannot edit', async () => {
    await open(institution('approved', { state: 'pending', name: 'New Name' }), {}, member);
    expect(await screen.findByText('Change under review')).toBeOnTheScreen();
    expect(screen.getByText('New Name')).toBeOnTheScreen();
    expect(screen.getByText(credentials.name)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit details' })).toBeNull();
  });

  test('a suspended institution is led to customer service', async () => {
    await open({ ...institution('approved'), suspended: true });
    await press('Contact customer service');
    expect(currentRoute().name).toBe('Support');
  });
});

describe('colleagues', () => {
  const invite = { id: 'invite', createdAt: employer.createdAt, expiresAt: employer.createdAt };
  const open = (me) =>
    renderScreen(ColleaguesScreen, {
      me,
      replies: {
        'GET /config': { publicUrl: 'https://jobs.example' },
        'GET /me/institution/members': onePage(
          { userId: employer.id, displayName: 'Zhou Min', title: 'Principal', isOwner: true },
          { userId: 'he', displayName: 'He Jing', title: 'HR', isOwner: false },
        ),
        'GET /me/institution/invites': onePage(invite),
        'POST /me/institution/invites': { ...invite, token: 'secret' },
        'DELETE /me/institution/invites/:id': undefined,
        'DELETE /me/institution/members/:userId': undefined,
      },
    });

  test('the owner revokes an invite, removes a colleague and shares a new link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await open(employer);
    await press('Revoke');
    await press('Remove He Jing');
    await press('Remove');
    await press('Invite a colleague');
    await press('Share');
    expect(callsTo('DELETE /me/institution/invites/:id')[0].params).toEqual({ id: 'invite' });
    expect(callsTo('DELETE /me/institution/members/:userId')[0].params).toEqual({ userId: 'he' });
    expect(JSON.stringify(share.mock.calls)).toContain('https://jobs.example/join/secret');
  });

  test('a member can only leave', async () => {
    await open({ ...member, id: 'he' });
    expect(await screen.findByText('He Jing (you)')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Invite|Remove|Revoke/ })).toBeNull();
    await press('Leave');
    expect(await screen.findByText(/your jobs pass to the owner/)).toBeOnTheScreen();
  });

  test('an institution under review cannot invite', async () => {
    await open(withState('pending'));
    expect(screen.getByRole('button', { name: 'Invite a colleague' })).toBeDisabled();
  });
});

describe('joining', () => {
  const params = { token: 'secret' };

  test('a seeker is told that her role switches, and joins', async () => {
    await renderScreen(JoinInstitutionScreen, {
      params,
      replies: {
        'POST /invites/preview': membership.institution,
        'POST /invites/accept': institution('approved'),
        'GET /me': { ...seeker, role: 'employer', membership: member.membership },
      },
    });
    expect(await screen.findByText(/switches you to hiring/)).toBeOnTheScreen();
    await fill('Your role', 'HR');
    await press('Join');
    await waitFor(() => expect(currentRoute().name).toBe('Home'));
    expect(callsTo('POST /invites/accept')[0].body).toEqual({
      token: 'secret',
      title: 'HR',
      displayName: 'Lin Yu',
    });
  });

  test('a used invite says so, in Chinese too', async () => {
    const replies = { 'POST /invites/preview': refuse('colleague_invite_gone') };
    await renderScreen(JoinInstitutionScreen, { params, replies, language: 'zh' });
    expect(await screen.findByText('邀请已过期或已被使用，请重新索取')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: '加入' })).toBeNull();
  });
});
