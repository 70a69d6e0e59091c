import type { ReactElement } from 'react';

import { AppText } from '../ui/AppText';

/** The app's name, for use on the brand color. */
export function Wordmark(): ReactElement {
  return (
    <AppText variant="display" color="onBrand" allowFontScaling={false}>
      Winch
      <AppText variant="display" color="accent" allowFontScaling={false}>
        line
      </AppText>
    </AppText>
  );
}
