import type { ReactElement } from 'react';

import type { RouteState } from '../../services/api/generated';
import { IconSquare } from '../ui/IconSquare';

export function StateSquare({ state }: { state: RouteState }): ReactElement {
  return state === 'other' ? <IconSquare icon="map" /> : <IconSquare text={state} />;
}
