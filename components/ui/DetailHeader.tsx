import type { ReactElement } from 'react';

import { useGoBack } from '../../hooks/useGoBack';
import { HeaderBar, type HeaderProps } from './HeaderBar';
import { IconButton } from './IconButton';

interface DetailHeaderProps extends HeaderProps {
  /** Defaults to closing the screen. */
  onBack?: () => void;
}

export function DetailHeader({ onBack, ...headerProps }: DetailHeaderProps): ReactElement {
  const goBack = useGoBack();
  return (
    <HeaderBar
      {...headerProps}
      titleVariant="section"
      leading={<IconButton icon="chevron-back" label="Go back" onPress={onBack ?? goBack} />}
    />
  );
}
