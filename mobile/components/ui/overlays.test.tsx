import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Linking, Modal, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { navigationRef } from '@/app/navigation/navigationRef';
import { useHardwareBack } from '@/lib/platform/useHardwareBack';
import { renderScreen } from '@/testing/render';
import { Button } from './Button';
import { chooseAction, confirm } from './dialogs';
import { Sheet } from './Sheet';

const press = (name: string) => act(async () => fireEvent.press(screen.getByText(name)));

afterEach(() => jest.restoreAllMocks());

test('a menu leads to a question, on iOS without a native modal', async () => {
  await renderScreen(() => null);
  let answer;
  await act(async () => {
    answer = chooseAction('Lin Yu', [{ value: 'hired', label: 'Hire' }]).then(() =>
      confirm({ title: 'Hire Lin Yu?', confirmLabel: 'Yes' }),
    );
  });
  await press('Hire');
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  await press('Yes');
  expect(await answer).toBe(true);
});

test("a sheet's content ends above the keyboard", async () => {
  jest
    .mocked(useKeyboardState)
    .mockImplementation((select) => select({ isVisible: true, height: 336 }));
  await renderScreen(() => (
    <Sheet visible title="Invite" onClose={jest.fn()}>
      {null}
    </Sheet>
  ));
  expect(screen.UNSAFE_getByProps({ 'aria-modal': true }).props.style).toEqual({
    paddingBottom: 336,
  });
});

test("the back button stays an open sheet's when its screen draws again", async () => {
  const listeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
    listeners.unshift(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  const leaveStep = jest.fn();
  function Form() {
    const [taps, setTaps] = useState(0);
    useHardwareBack(() => leaveStep());
    return (
      <>
        <Sheet visible={taps > 0} title="City" onClose={jest.fn()}>
          <Button label="Redraw" onPress={() => setTaps(2)} />
        </Sheet>
        <Button label="Open" onPress={() => setTaps(1)} />
      </>
    );
  }
  await renderScreen(Form);
  await press('Open');
  await press('Redraw');
  expect(listeners.some((listener) => listener())).toBe(true);
  expect(leaveStep).not.toHaveBeenCalled();
});

describe('what covers the screen', () => {
  function Covered() {
    const [visible, setVisible] = useState(true);
    return (
      <Sheet visible={visible} title="Invite" onClose={() => setVisible(false)}>
        {null}
      </Sheet>
    );
  }
  const sheet = () => screen.queryByText('Invite', { includeHiddenElements: true });

  test('closes when another screen opens', async () => {
    await renderScreen(Covered);
    expect(sheet()).not.toBeNull();
    await act(async () => navigationRef.navigate('Settings'));
    expect(sheet()).toBeNull();
  });

  test('closes when a link arrives, and a question counts as declined', async () => {
    const listen = jest.spyOn(Linking, 'addEventListener').mockClear();
    await renderScreen(Covered);
    let answer;
    await act(async () => void (answer = confirm({ title: 'Block?', confirmLabel: 'Yes' })));
    await act(async () => {
      for (const [, listener] of listen.mock.calls) listener({ url: 'artjobs://messages' });
    });
    expect(await answer).toBe(false);
    expect(sheet()).toBeNull();
  });
});
