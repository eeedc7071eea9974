import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import WebPageView from '../../src/platform/WebPageView';

jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

const RETURN_URL = 'https://api.example.com/payment-return';

function renderWebPage() {
  const handlers = { onReturn: jest.fn(), onError: jest.fn() };
  render(
    <WebPageView
      accessibilityLabel="Card page"
      url="https://pay.example.com"
      returnUrl={RETURN_URL}
      {...handlers}
    />,
  );
  return { ...handlers, webView: screen.getByLabelText('Card page').props };
}

test('loads a URL other than returnUrl', () => {
  const { webView } = renderWebPage();

  expect(webView.onShouldStartLoadWithRequest({ url: 'https://bank.example.com' })).toBe(true);
});

test('reports the return once when both navigation events fire', () => {
  const { webView, onReturn } = renderWebPage();

  webView.onShouldStartLoadWithRequest({ url: `${RETURN_URL}?id=1` });
  webView.onNavigationStateChange({ url: `${RETURN_URL}?id=1` });

  expect(onReturn.mock.calls).toEqual([[`${RETURN_URL}?id=1`]]);
});

test('reports a load error', () => {
  const { webView, onError } = renderWebPage();

  webView.onError();

  expect(onError).toHaveBeenCalled();
});

test('ignores the error of the cancelled return navigation', () => {
  const { webView, onError } = renderWebPage();
  webView.onShouldStartLoadWithRequest({ url: RETURN_URL });

  webView.onError();

  expect(onError).not.toHaveBeenCalled();
});

test('loads an about:srcdoc frame', () => {
  const { webView } = renderWebPage();

  expect(webView.originWhitelist).toEqual(['*']);
  expect(webView.onShouldStartLoadWithRequest({ url: 'about:srcdoc' })).toBe(true);
});

test.each([
  ['bankid:///?token=1', [['bankid:///?token=1']]],
  ['intent://pay?id=1#Intent;package=com.bank;scheme=bank;end', [['bank://pay?id=1']]],
  ['file:///etc/hosts', []],
])('does not load %s, and opens only an app link', (url, expectedCalls) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue();
  const { webView } = renderWebPage();

  const isLoaded = webView.onShouldStartLoadWithRequest({ url });

  expect(isLoaded).toBe(false);
  expect(openUrl.mock.calls).toEqual(expectedCalls);
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports %s as an error',
  (eventName) => {
    const { webView, onError } = renderWebPage();

    webView[eventName]();

    expect(onError).toHaveBeenCalled();
  },
);
