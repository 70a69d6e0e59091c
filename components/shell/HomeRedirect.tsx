import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useAccessLevel } from '../../hooks/useSession';
import { HOME_PATHS } from '../../utils/access';

export function HomeRedirect(): ReactElement {
  return <Redirect href={HOME_PATHS[useAccessLevel()]} />;
}
