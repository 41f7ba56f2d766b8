import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView, View } from 'react-native';

import '@/lib/i18n';

import { Dialog } from './dialog';
import { ErrorNotice } from './notice';
import { Text } from './text';

jest.mock('@/store/connection', () => ({ useIsOnline: () => true }));

const setFontScale = (fontScale) =>
  act(() => Dimensions.set({ window: { width: 360, height: 720, scale: 2, fontScale } }));

test('text is enlarged by the phone alone, and its lines then close up', () => {
  setFontScale(1);
  render(<Text>Weight</Text>);
  expect(screen.getByText('Weight')).toHaveStyle({ fontSize: 18, lineHeight: 27 });
  setFontScale(2);
  expect(screen.getByText('Weight')).toHaveStyle({ fontSize: 18, lineHeight: 23 });
});

test('an error is scrolled to only when it is out of view', () => {
  const withError = (text) => (
    <Dialog title="Form" onClose={() => {}}>
      <ErrorNotice text={text} />
    </Dialog>
  );
  View.prototype.measureLayout.mockImplementation((_content, answer) => answer(0, 900, 300, 60));
  render(withError(undefined));
  const scroller = screen.UNSAFE_getByProps({ keyboardShouldPersistTaps: 'handled', scrollEventThrottle: 16 });
  const { scrollTo } = ScrollView.prototype;
  fireEvent(scroller, 'layout', { nativeEvent: { layout: { height: 500 } } });

  screen.rerender(withError('Refused'));
  expect(scrollTo.mock.calls).toEqual([[{ y: 884, animated: false }]]);
  fireEvent.scroll(scroller, { nativeEvent: { contentOffset: { y: 600 } } });
  screen.rerender(withError('Refused again'));
  expect(scrollTo).toHaveBeenCalledTimes(1);
});

test('an error does not go on saying "You are offline" once the connection is back', () => {
  render(<ErrorNotice text="You are offline" />);
  expect(screen.getByText('The connection was lost, and is back. Please try again.')).toBeTruthy();
});
