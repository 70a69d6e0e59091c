import type { ReactElement } from 'react';

import { useGetMediaSource } from '../../hooks/useMediaSource';
import type { SafetyReportResponse } from '../../services/api/generated';
import { formatPhotoLocation } from '../../utils/safetyLabels';
import { formatCount } from '../../utils/text';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { PhotoGrid } from '../ui/PhotoGrid';
import { SectionHeading } from '../ui/SectionHeading';
import { PhotoPositionsMap } from './PhotoPositionsMap';

export function ReportPhotosSection({
  report,
}: {
  report: SafetyReportResponse;
}): ReactElement | null {
  const getMediaSource = useGetMediaSource();
  const { photos } = report;
  const missingCount = report.missingPhotoIds.length;
  if (photos.length + missingCount === 0) {
    return null;
  }

  return (
    <>
      <SectionHeading title="Photos" detail={formatCount(photos.length + missingCount, 'photo')} />
      {missingCount > 0 && (
        <Notice
          tone="info"
          icon="cloud-upload"
          message={`Waiting for ${formatCount(missingCount, 'photo')} from the driver’s phone.`}
        />
      )}
      {photos.length > 0 && (
        <Panel footer={<PhotoPositionsMap photos={photos} />}>
          <PhotoGrid
            photos={photos.map((photo) => ({
              id: photo.id,
              source: getMediaSource(photo.key),
              thumbnailSource: getMediaSource(photo.thumbnailKey),
              caption: formatPhotoLocation(photo),
            }))}
          />
        </Panel>
      )}
    </>
  );
}
