import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useCompanyTimeZone } from '../../hooks/useCompany';
import { useGetMediaSource } from '../../hooks/useMediaSource';
import { useServices } from '../../hooks/useServices';
import type { JobWaybill } from '../../services/queue/listJobWaybills';
import { getPhotoSource } from '../../services/queue/photoFiles';
import { formatCount } from '../../utils/text';
import { formatDateTime } from '../../utils/times';
import { SignatureInk } from '../signature/SignatureInk';
import { AppText } from '../ui/AppText';
import { PhotoGrid } from '../ui/PhotoGrid';
import { ReceiptCard } from '../ui/ReceiptCard';
import { Separator } from '../ui/Separator';

export function WaybillReceipt({ waybill }: { waybill: JobWaybill }): ReactElement {
  const { files } = useServices().device;
  const { colors, isDark } = useAppTheme();
  const timeZone = useCompanyTimeZone();
  const getMediaSource = useGetMediaSource();
  const { signature, missingPhotoCount } = waybill;
  const photos = waybill.photos.map((photo) =>
    'key' in photo
      ? {
          id: photo.id,
          source: getMediaSource(photo.key),
          thumbnailSource: getMediaSource(photo.thumbnailKey),
        }
      : { id: photo.id, source: getPhotoSource(files, photo.id) },
  );

  return (
    <ReceiptCard>
      {photos.length > 0 && <PhotoGrid photos={photos} />}
      {missingPhotoCount > 0 && (
        <AppText variant="secondary" color="muted">
          {formatCount(missingPhotoCount, 'photo')} still to come from the driver’s phone.
        </AppText>
      )}
      <Separator isDashed />
      <View style={styles.signatureRow}>
        <View style={styles.fill}>
          <AppText variant="bodyStrong">
            {signature ? `Signed by ${signature.signerName}` : 'Not signed'}
          </AppText>
          <AppText variant="secondary" color="muted">
            {formatDateTime(signature?.signedAt ?? waybill.capturedAt, timeZone)}
          </AppText>
        </View>
        {signature && (
          <View
            accessible
            role="img"
            aria-label={`Signature of ${signature.signerName}`}
            style={styles.signature}
          >
            {signature.strokes && <SignatureInk strokes={signature.strokes} shouldFit />}
            {signature.imageKey !== undefined && (
              <Image
                source={getMediaSource(signature.imageKey)}
                contentFit="contain"
                tintColor={isDark ? colors.primaryText : undefined}
                style={styles.fill}
              />
            )}
          </View>
        )}
      </View>
    </ReceiptCard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  signatureRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  signature: { width: 120, height: 52 },
});
