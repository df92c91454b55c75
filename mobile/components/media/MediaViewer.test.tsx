import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { renderScreen } from '@/testing/render';
import { sees } from '@/testing/user';
import { MediaViewer } from './MediaViewer';

jest.unmock('react-native-reanimated');

const items = [{ mediaUrl: '/a.jpg' }, { mediaUrl: '/b.jpg' }];
const open = () => renderScreen(() => <MediaViewer items={items} onClose={jest.fn()} />);

test('a pinch enlarges the picture', async () => {
  await open();
  fireGestureHandler(getByGestureTestId('pinch'), [{ scale: 1 }, { scale: 1 }, { scale: 2 }]);
  await waitFor(() =>
    expect(screen.getByTestId('root').props.jestAnimatedStyle.value.transform).toContainEqual({
      scale: 2,
    }),
  );
});

test('a swipe turns to the next picture, and stops at the last', async () => {
  await open();
  const swipe = () =>
    act(async () => fireEvent(screen.UNSAFE_getByType(ResumableZoom), 'swipe', 'left'));
  await swipe();
  await sees('2 / 2');
  await swipe();
  await sees('2 / 2');
});
