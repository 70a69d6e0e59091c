import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { getPhotoFileName, getPhotoSource } from '../../services/queue/photoFiles';
import type { QueuedPhoto } from '../../services/queue/queueItem';
import { AppIcon } from '../ui/AppIcon';
import { BottomSheet } from '../ui/BottomSheet';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { showErrorToast } from '../ui/toast';

interface SharePhotosSheetProps {
  isVisible: boolean;
  photos: readonly QueuedPhoto[];
  onClose: () => void;
}

/** Lists the photos, because the system share sheet takes one file at a time. */
export function SharePhotosSheet({
  isVisible,
  photos,
  onClose,
}: SharePhotosSheetProps): ReactElement {
  const { files, sharing } = useServices().device;

  function sharePhoto(photoId: string): void {
    sharing
      .shareFile(getPhotoFileName(photoId))
      .catch(() => showErrorToast('Couldn’t share that photo', 'Try again.'));
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Share photos"
      message="Text or email each photo to the office, or save it to this phone."
      onClose={onClose}
    >
      <Panel variant="list">
        {photos.map(({ id }, index) => {
          const source = getPhotoSource(files, id);
          return (
            <ListRow
              key={id}
              title={`Photo ${index + 1}`}
              subtitle={source ? undefined : 'No longer on this phone'}
              accessibilityLabel={`Share photo ${index + 1}`}
              leading={<Image source={source} contentFit="cover" style={styles.thumbnail} />}
              trailing={<AppIcon name="share-outline" size={24} color="primaryText" />}
              isDisabled={!source}
              onPress={() => sharePhoto(id)}
            />
          );
        })}
      </Panel>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.input },
});
