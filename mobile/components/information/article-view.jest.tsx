import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import '@/lib/i18n';

import { ArticleView } from './article-view';

// Only the native halves are replaced, so the library's own handling of each event runs.
const mockDecide = jest.fn();
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  __esModule: true,
  default: { shouldStartLoadWithLockIdentifier: (mayStart) => mockDecide(mayStart) },
}));
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: 'RNCWebView',
  Commands: {},
}));

const article = { id: 'salt', title: 'Salt', summary: 'Less', url: 'https://articles.invalid/salt', fetched_at: '' };
const page = () => screen.UNSAFE_queryByType('RNCWebView');
const tell = (handler, nativeEvent) =>
  act(() => page().props[handler]({ nativeEvent, persist() {}, isDefaultPrevented: () => false }));

test('the article loads without scripts or lasting cookies', () => {
  render(<ArticleView article={article} />);
  expect(page().props).toMatchObject({ newSource: { uri: article.url }, javaScriptEnabled: false, incognito: true });
});

test.each([
  ['https://other.invalid/next', true],
  ['http://articles.invalid/salt', false],
  ['file:///data/queue', false],
  ['intent://scan#Intent;end', false],
])('a link to %s is followed: %s, and no other app is opened', async (url, isFollowed) => {
  render(<ArticleView article={article} />);
  await tell('onShouldStartLoadWithRequest', { url, lockIdentifier: 1 });
  expect(mockDecide).toHaveBeenLastCalledWith(isFollowed);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test.each(['onLoadingError', 'onHttpError'])('after %s it says so, and can be tried again', async (handler) => {
  render(<ArticleView article={article} />);
  await tell(handler, { url: article.url });
  expect(screen.getByText('This could not be loaded')).toBeTruthy();
  fireEvent.press(screen.getByText('Try again'));
  expect(page()).not.toBeNull();
});
