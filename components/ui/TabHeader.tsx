import type { ReactElement } from 'react';

import { HeaderBar, type HeaderProps } from './HeaderBar';

export function TabHeader(props: HeaderProps): ReactElement {
  return <HeaderBar {...props} titleVariant="title" />;
}
