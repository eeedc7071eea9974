import { useEffect, useRef } from 'react';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0, background: '#fff' };

/** An iframe hides a cross-origin URL, so the dev server's return pages post theirs. */
export default function FakeWebPageView({ url, returnUrl, accessibilityLabel, onReturn, onLoad }) {
  const frame = useRef(null);

  useEffect(() => {
    function handleMessage({ source, data }) {
      if (source === frame.current?.contentWindow && data?.url?.startsWith(returnUrl)) {
        onReturn(data.url);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [returnUrl, onReturn]);

  return (
    <iframe
      ref={frame}
      src={url}
      title={accessibilityLabel}
      style={FRAME_STYLE}
      onLoad={() => onLoad?.()}
    />
  );
}
