import type { ReactElement } from 'react';

import { DetailHeader } from '../ui/DetailHeader';
import { ScreenContainer } from '../ui/ScreenContainer';
import { UnavailableView } from '../ui/UnavailableView';

export function UnavailableScreen(): ReactElement {
  return (
    <ScreenContainer header={<DetailHeader title="Winchline" />}>
      <UnavailableView />
    </ScreenContainer>
  );
}
