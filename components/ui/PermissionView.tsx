import type { ReactElement } from 'react';

import { EmptyDrawing } from '../drawings/EmptyDrawing';
import { EmptyView, type EmptyViewProps } from './EmptyView';

interface PermissionViewProps extends Omit<EmptyViewProps, 'action'> {
  onOpenSettings: () => void;
}

/** Explains why a denied permission is needed, with a link to the system settings. */
export function PermissionView({
  onOpenSettings,
  ...viewProps
}: PermissionViewProps): ReactElement {
  return (
    <EmptyView
      drawing={<EmptyDrawing name="permission" />}
      {...viewProps}
      action={{ label: 'Open Settings', icon: 'settings-outline', onPress: onOpenSettings }}
    />
  );
}
