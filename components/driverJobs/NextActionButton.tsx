import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '../ui/ActionButton';
import type { DriverAction } from './driverActions';

/** Fills the remaining width of a row. */
export function NextActionButton({ label, icon, path }: DriverAction): ReactElement {
  const router = useRouter();
  return (
    <ActionButton
      variant="accent"
      label={label}
      icon={icon}
      shouldGrow
      onPress={() => router.navigate(path)}
    />
  );
}
