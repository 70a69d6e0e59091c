import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ROUTE_STATE_NAMES } from '../../constants/jobs';
import { useCompanyDate } from '../../hooks/useCompany';
import { usePermit, useUploadPermitPdf } from '../../hooks/usePermits';
import { useIsOfficeUser } from '../../hooks/useSession';
import { applyBlanketExpiry } from '../../utils/permitCoverage';
import { joinDetails } from '../../utils/text';
import { DetailHeader } from '../ui/DetailHeader';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { QueryScreen } from '../ui/QueryScreen';
import { RefreshFailureStrip } from '../ui/QueryView';
import { ScreenContainer } from '../ui/ScreenContainer';
import { ScrollContent } from '../ui/ScrollContent';
import { SectionHeading } from '../ui/SectionHeading';
import { CoverageNotice } from './CoverageNotice';
import { OpenPdfBar, PdfRow } from './PdfRow';
import { PdfUploadRow } from './PdfUploadRow';
import { PermitActions } from './PermitActions';
import { PermitJobCard } from './PermitJobCard';
import { PermitSkeleton } from './PermitSkeleton';
import { PermitStepper } from './PermitStepper';
import { PrintedLimitsRow } from './PrintedLimitsRow';

/** The office works the permit here. A driver gets the same screen with no actions. */
export function PermitScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePermit(id);
  const pdfUpload = useUploadPermitPdf(id);
  const today = useCompanyDate();
  const isOfficeUser = useIsOfficeUser();

  return (
    <QueryScreen title="Permit" query={query} skeleton={<PermitSkeleton />}>
      {(permit) => (
        <ScreenContainer
          header={
            <DetailHeader
              title={`${ROUTE_STATE_NAMES[permit.state]} ${permit.blanket ? 'blanket permit' : 'permit'}`}
              subtitle={joinDetails(`#${permit.job.ticketNumber}`, permit.job.loadDesc)}
            />
          }
          footer={
            isOfficeUser ? (
              <PermitActions permit={permit} />
            ) : (
              permit.pdfKey !== null && <OpenPdfBar pdfKey={permit.pdfKey} />
            )
          }
        >
          <RefreshFailureStrip query={query} />
          <ScrollContent onRefresh={query.refetch}>
            <CoverageNotice permit={applyBlanketExpiry(permit, today)} />
            <PermitStepper status={permit.status} />
            <SectionHeading title="Paperwork" />
            <Panel variant="list">
              {permit.pdfKey !== null && <PdfRow pdfKey={permit.pdfKey} />}
              {permit.pdfKey === null && !isOfficeUser && (
                <ListRow
                  icon="document-outline"
                  tone="neutral"
                  title="No PDF yet"
                  subtitle="It saves to this phone once the office adds it."
                />
              )}
              {isOfficeUser && (
                <PdfUploadRow isReplacement={permit.pdfKey !== null} upload={pdfUpload} />
              )}
            </Panel>
            <PrintedLimitsRow permit={permit} />
            <SectionHeading title="Job" />
            <PermitJobCard permit={permit} />
          </ScrollContent>
        </ScreenContainer>
      )}
    </QueryScreen>
  );
}
