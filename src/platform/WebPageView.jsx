import { useRef } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';

// Pages and their frames, such as the `about:srcdoc` frame of a 3-D Secure check.
const PAGE_URL_PATTERN = /^(https?|about|blob|data):/i;
const BLOCKED_URL_PATTERN = /^(file|content|javascript):/i;
// Android's form of an app link, which Linking cannot open: `intent://path#Intent;scheme=bank;end`.
const INTENT_URL_PATTERN = /^intent:(.*)#Intent;(?:.*;)?scheme=([^;]+);.*$/i;

/** Opens another app, such as the bank's. When it is not installed, the page stays as it is. */
function openAppLink(url) {
  const appUrl = url.replace(INTENT_URL_PATTERN, '$2:$1');
  if (!BLOCKED_URL_PATTERN.test(appUrl)) Linking.openURL(appUrl).catch(() => {});
}

/**
 * Shows a web page that fills its parent. When the page navigates to a URL that starts with
 * `returnUrl`, it calls `onReturn(url)` once. To reload after `onError`, change the `key`.
 *
 * @param {{ url: string, returnUrl: string, accessibilityLabel: string,
 *   onReturn: (url: string) => void, onLoad?: () => void, onError?: () => void }} props
 */
export default function WebPageView({
  url,
  returnUrl,
  accessibilityLabel,
  onReturn,
  onLoad,
  onError,
}) {
  const hasReturned = useRef(false);

  function handleNavigation({ url: nextUrl }) {
    if (nextUrl.startsWith(returnUrl) && !hasReturned.current) {
      hasReturned.current = true;
      onReturn(nextUrl);
    }
  }

  /** Returns whether the web view may load the URL. */
  function handleLoadRequest(request) {
    if (!PAGE_URL_PATTERN.test(request.url)) {
      openAppLink(request.url);
      return false;
    }
    handleNavigation(request);
    return !request.url.startsWith(returnUrl);
  }

  function handleError() {
    // iOS reports the cancelled navigation to `returnUrl` as an error.
    if (!hasReturned.current) {
      onError?.();
    }
  }

  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={accessibilityLabel}
      // The default list cancels every other scheme before handleLoadRequest sees it.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={handleLoadRequest}
      // Android skips onShouldStartLoadWithRequest for a form's POST.
      onNavigationStateChange={handleNavigation}
      onLoad={() => onLoad?.()}
      onError={handleError}
      onHttpError={({ nativeEvent }) => nativeEvent.statusCode >= 500 && handleError()}
      // The system may kill the page's process while the user is in their bank's app.
      onContentProcessDidTerminate={handleError}
      onRenderProcessGone={handleError}
      allowsInlineMediaPlayback
      setSupportMultipleWindows={false}
    />
  );
}
