import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useServices } from '../../hooks/useServices';
import type { CameraFacing, CameraHandle } from '../../services/device/camera';
import { getPhotoSource, storePhoto } from '../../services/queue/photoFiles';
import { formatCount, joinDetails } from '../../utils/text';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { showErrorToast } from '../ui/toast';
import { CapturedPhotos } from './CapturedPhotos';
import { ShutterButton } from './ShutterButton';

export interface ViewfinderProps {
  title: string;
  subtitle?: string;
  /** Shown in place of the thumbnails until there is a photo. */
  hint: string;
  warning?: string;
  photos: readonly { id: string }[];
  maxPhotoCount: number;
  saveLabel?: string;
  hasPermission: boolean;
  /** Called once the photo is in durable storage. If it throws, the user is told to try again. */
  onCapture: (photoId: string) => void;
  onDelete: (photoId: string) => void;
  onSave: () => void;
  onClose: () => void;
}

type CameraStatus = 'starting' | 'ready' | 'capturing' | 'failed';

export function Viewfinder({
  title,
  subtitle,
  hint,
  warning,
  photos,
  maxPhotoCount,
  saveLabel = 'Save',
  hasPermission,
  onCapture,
  onDelete,
  onSave,
  onClose,
}: ViewfinderProps): ReactElement {
  const { device } = useServices();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isScreenActive = useIsScreenActive();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [facing, setFacing] = useState<CameraFacing>('back');
  const [hasFlash, setHasFlash] = useState(false);
  const [isFlashRequested, setIsFlashRequested] = useState(false);
  const isFlashOn = hasFlash && isFlashRequested;

  async function capturePhoto(camera: CameraHandle): Promise<void> {
    if (photos.length >= maxPhotoCount) {
      showErrorToast(`Maximum ${maxPhotoCount} photos`);
      return;
    }
    setStatus('capturing');
    device.haptics.play('impact');
    try {
      onCapture(await storePhoto(device.photos, await camera.capturePhoto()));
    } catch {
      showErrorToast('That photo wasn’t saved', 'Try again. If it keeps failing, free up storage.');
    }
    setStatus((current) => (current === 'capturing' ? 'ready' : current));
  }

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.media, paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      {/* Under the offline banner the inset is zero, and the status bar keeps the banner's style. */}
      {isScreenActive && insets.top > 0 && <StatusBar style="light" />}
      <View style={styles.header}>
        <IconButton icon="close" label="Close camera" color="onMedia" onPress={onClose} />
        <View style={styles.fill}>
          <AppText role="heading" variant="section" color="onMedia" align="center">
            {title}
          </AppText>
          <AppText variant="secondary" color="onBrandMuted" align="center" numberOfLines={1}>
            {joinDetails(subtitle, formatCount(photos.length, 'photo'))}
          </AppText>
        </View>
        <IconButton
          icon={isFlashOn ? 'flash' : 'flash-off-outline'}
          label={isFlashOn ? 'Turn flash off' : 'Turn flash on'}
          color={isFlashOn ? 'accent' : 'onMedia'}
          isDisabled={!hasFlash}
          onPress={() => setIsFlashRequested(!isFlashOn)}
        />
      </View>

      <View style={styles.preview}>
        {hasPermission && status !== 'failed' && (
          <device.camera.Preview
            ref={cameraRef}
            facing={facing}
            isFlashOn={isFlashOn}
            isActive={isScreenActive}
            onReady={(capabilities) => {
              setHasFlash(capabilities.hasFlash);
              setStatus((current) => (current === 'starting' ? 'ready' : current));
            }}
            onError={() => setStatus('failed')}
          />
        )}
        {warning ? <Notice tone="warning" message={warning} /> : null}
        {status === 'failed' && (
          <Notice
            tone="danger"
            title="The camera didn’t start"
            message="Close other apps that use it."
          >
            <ActionButton
              variant="outline"
              label="Try again"
              onPress={() => setStatus('starting')}
            />
          </Notice>
        )}
      </View>

      <CapturedPhotos
        photos={photos.map(({ id }) => ({ id, source: getPhotoSource(device.files, id) }))}
        hint={hint}
        onDelete={onDelete}
      />

      <View style={styles.controls}>
        <View style={styles.fill}>
          <IconButton
            icon="camera-reverse-outline"
            label="Flip camera"
            color="onMedia"
            fill="banner"
            isDisabled={status === 'capturing'}
            onPress={() => {
              setStatus('starting');
              setFacing(facing === 'back' ? 'front' : 'back');
            }}
          />
        </View>
        <ShutterButton
          isBusy={status === 'capturing'}
          isDisabled={status !== 'ready'}
          onPress={() => cameraRef.current && void capturePhoto(cameraRef.current)}
        />
        <View style={styles.fill}>
          <ActionButton
            variant="accent"
            label={saveLabel}
            isDisabled={photos.length === 0 || status === 'capturing'}
            onPress={onSave}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  preview: {
    flex: 1,
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl, padding: spacing.lg },
});
