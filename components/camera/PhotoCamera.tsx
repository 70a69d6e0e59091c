import { useEffect, type ReactElement } from 'react';

import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { DetailHeader } from '../ui/DetailHeader';
import { PermissionView } from '../ui/PermissionView';
import { ScreenContainer } from '../ui/ScreenContainer';
import { Viewfinder, type ViewfinderProps } from './Viewfinder';

type PhotoCameraProps = Omit<ViewfinderProps, 'hasPermission'>;

/** The full-screen camera, or an explainer when its permission is denied. */
export function PhotoCamera(props: PhotoCameraProps): ReactElement {
  const { camera, systemApps } = useServices().device;
  const { status, request } = usePermission(camera.permission);

  useEffect(() => {
    if (status === 'undetermined') {
      void request();
    }
  }, [status, request]);

  if (status === 'denied') {
    return (
      <ScreenContainer
        header={
          <DetailHeader title={props.title} subtitle={props.subtitle} onBack={props.onClose} />
        }
      >
        <PermissionView
          title="Camera access is off"
          message="Winchline uses the camera to photograph waybills and safety problems. Turn it on in Settings, then come back."
          onOpenSettings={() => void systemApps.openSettings()}
        />
      </ScreenContainer>
    );
  }
  return <Viewfinder {...props} hasPermission={status === 'granted'} />;
}
