import { useEffect, useState, type ReactElement } from 'react';

const COLOR_CHECK_INTERVAL_MS = 200;

/** A browser ignores the app's status bar style, so the background under the clock decides. */
function isBackgroundDark(): boolean {
  for (const element of document.elementsFromPoint(48, 12)) {
    const channels = getComputedStyle(element).backgroundColor.match(/[\d.]+/g) ?? [];
    const [red = 0, green = 0, blue = 0, alpha = 1] = channels.map(Number);
    if (alpha >= 0.5) {
      return (red + green + blue) / 3 < 128;
    }
  }
  return false;
}

export function StatusBarClock(): ReactElement {
  const [isDark, setIsDark] = useState(false);

  useEffect(() => {
    const timer = setInterval(() => setIsDark(isBackgroundDark()), COLOR_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="status-bar-clock" style={{ color: isDark ? 'white' : 'black' }} aria-hidden />
  );
}
