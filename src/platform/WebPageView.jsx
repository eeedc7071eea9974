import { useRef } from 'react';
import { WebView } from 'react-native-webview';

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
    const isReturnUrl = nextUrl.startsWith(returnUrl);
    if (isReturnUrl && !hasReturned.current) {
      hasReturned.current = true;
      onReturn(nextUrl);
    }
    return !isReturnUrl;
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
      onShouldStartLoadWithRequest={handleNavigation}
      // Android skips onShouldStartLoadWithRequest for a form's POST.
      onNavigationStateChange={handleNavigation}
      onLoad={() => onLoad?.()}
      onError={handleError}
      onHttpError={({ nativeEvent }) => nativeEvent.statusCode >= 500 && handleError()}
      setSupportMultipleWindows={false}
    />
  );
}
