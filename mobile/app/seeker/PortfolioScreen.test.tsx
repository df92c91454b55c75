import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking, Share } from 'react-native';
import { discardKeptFile, keepFile } from '@/lib/platform/keptFiles';
import { seeker } from '@/testing/accounts';
import { portfolio, workNamed } from '@/testing/portfolios';
import { renderScreen } from '@/testing/render';
import { callsTo, noAnswer, onePage, serve } from '@/testing/server';
import { press } from '@/testing/user';
import { PortfolioScreen } from './PortfolioScreen';

// Dragging and swiping need more of Reanimated than its stand-in has.
jest.unmock('react-native-reanimated');

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('@/lib/platform/keptFiles', () => ({
  keepFile: jest.fn(),
  sizeOfFile: async () => 1000,
  keptFileUri: async () => 'file:///kept',
  appendKeptFile: async () => true,
  discardKeptFile: jest.fn(),
  eraseKeptFiles: jest.fn(),
}));

const tiles = () => screen.getAllByRole('button', { name: /^Image \d/ });
const tileNames = () =>
  tiles().map((tile) => tile.props.accessibilityLabel ?? tile.props['aria-label']);

async function open(replies = {}) {
  jest.clearAllMocks();
  await renderScreen(PortfolioScreen, {
    replies: {
      'GET /me': seeker,
      'GET /me/portfolio': { ...portfolio, shareToken: null },
      ...replies,
    },
  });
  await screen.findByText(portfolio.bio);
}

function library(granted: boolean, assets: object[] = []) {
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted });
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
}

test('with photo permission denied, "Add work" explains and offers settings, and text stays editable', async () => {
  await open({ 'PATCH /me/seeker': seeker.seeker });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  library(false);

  await press('Add work');
  expect(await screen.findByText('Allow access to your photos')).toBeOnTheScreen();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();

  await press('Edit About me');
  fireEvent.changeText(screen.getByLabelText('About me'), 'Piano and theory');
  await press('Save');
  await waitFor(() =>
    expect(callsTo('PATCH /me/seeker')[0]?.body).toEqual({ bio: 'Piano and theory' }),
  );
});

test('a large photo is shrunk, and a failed upload stays as a retry tile until it is attached', async () => {
  await open({ 'POST /media': () => Promise.reject(noAnswer()) });
  const saveAsync = async () => ({ uri: 'file:///small.jpg', width: 1536, height: 2048 });
  const resize = jest.fn(() => ({ renderAsync: async () => ({ saveAsync }) }));
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({ resize });
  library(true, [{ type: 'image', uri: 'file:///a.heic', width: 3024, height: 4032 }]);

  await press('Add work');
  await screen.findByRole('button', { name: 'Retry upload' });
  expect(resize).toHaveBeenCalledWith({ height: 2048 });
  expect(keepFile).toHaveBeenCalledWith(expect.stringContaining(seeker.id), 'file:///small.jpg');
  expect(discardKeptFile).not.toHaveBeenCalled();

  const added = workNamed('New');
  serve({
    'POST /media': added,
    'POST /me/works': added,
    'GET /me/portfolio': { ...portfolio, shareToken: null, works: [...portfolio.works, added] },
  });
  await press('Retry upload');
  expect(await screen.findByRole('button', { name: 'Image 4: New' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry upload' })).toBeNull();
  expect(discardKeptFile).toHaveBeenCalledTimes(1);
});

test('a 61 s clip from the library is refused before any upload', async () => {
  await open();
  library(true, [
    { type: 'video', uri: 'file:///a.mov', width: 720, height: 1280, duration: 61_000 },
  ]);
  await press('Add work');
  expect(await screen.findByText('The video is over the limit of 60 s')).toBeOnTheScreen();
  expect([keepFile.mock.calls, callsTo('POST /media')]).toEqual([[], []]);
});

test('a screen reader can move a work, and a failed save puts it back', async () => {
  await open({ 'PUT /me/works/order': onePage() });
  const act = (index: number, actionName: string) =>
    fireEvent(tiles()[index], 'accessibilityAction', { nativeEvent: { actionName } });
  const moved = ['Image 1: Class', 'Image 2: Recital', 'Image 3: Duet'];

  act(2, 'moveFirst');
  await waitFor(() => expect(tileNames().sort()).toEqual(moved));
  expect(callsTo('PUT /me/works/order')[0]?.body).toEqual({
    ids: ['id-Class', 'id-Recital', 'id-Duet'],
  });

  const fail = () => Promise.reject(noAnswer());
  serve({ 'PUT /me/works/order': fail, 'GET /me/portfolio': fail });
  act(tileNames().indexOf('Image 1: Class'), 'moveLater');
  await screen.findByText(/Can't reach the server/);
  await waitFor(() => expect(tileNames().sort()).toEqual(moved));
});

test('an entry is checked under its field, then saved with dates as people type them', async () => {
  await open({ 'POST /me/experiences': portfolio.experiences[0] });
  await press('Add work history');
  const typed = { Employer: 'Qinghe', Position: 'Teacher', Start: '2021.9', End: '2020' };
  for (const [label, text] of Object.entries(typed))
    fireEvent.changeText(screen.getByLabelText(label), text);
  await press('Save');
  expect(await screen.findByText('The end cannot be before the start')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('End'), '');
  await press('Save');
  await waitFor(() =>
    expect(callsTo('POST /me/experiences')[0]?.body).toMatchObject({
      kind: 'work',
      start: '2021-09-01',
      end: null,
    }),
  );
});

test('the shared link is for employers until she opens it to anyone', async () => {
  await open({ 'POST /me/share-link': { shareToken: 'secret' } });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await press('Share');
  await press('Share link');
  expect(share.mock.lastCall[0].message).toContain(`/seekers/${seeker.id}`);

  await userEvent.press(screen.getByRole('radio', { name: 'Anyone with the link' }));
  await screen.findByText(/\/p\/secret$/);
  await press('Share link');
  expect(share.mock.lastCall[0].message).toContain('/p/secret');
});
