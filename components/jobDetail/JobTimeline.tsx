import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type StatusAppearance } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useCompanyTimeZone } from '../../hooks/useCompany';
import type { JobDetail, TimelineAction } from '../../services/api/generated';
import { describeTimelineEntry, getRemainingSteps } from '../../utils/jobTimeline';
import { formatShortName } from '../../utils/names';
import { joinDetails } from '../../utils/text';
import { formatDateTime } from '../../utils/times';
import { AppIcon } from '../ui/AppIcon';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';
import { SectionHeading } from '../ui/SectionHeading';

type Marker = Pick<StatusAppearance, 'tone' | 'icon'>;

const MARKER_SIZE = 22;
const PROGRESS_MARKER: Marker = { tone: 'success', icon: 'checkmark' };
const PERMIT_MARKER: Marker = { tone: 'neutral', icon: 'document-text' };
const WARNING_MARKER: Marker = { tone: 'warning', icon: 'alert' };

const MARKERS: Record<TimelineAction, Marker> = {
  created: PROGRESS_MARKER,
  assigned: PROGRESS_MARKER,
  accepted: PROGRESS_MARKER,
  signed: PROGRESS_MARKER,
  approved: PROGRESS_MARKER,
  edited: { tone: 'neutral', icon: 'pencil' },
  unassigned: { tone: 'neutral', icon: 'remove' },
  asset_released: { tone: 'neutral', icon: 'remove' },
  cancelled: { tone: 'neutral', icon: 'close' },
  declined: { tone: 'warning', icon: 'close' },
  oversize_acknowledged: WARNING_MARKER,
  asset_conflict: WARNING_MARKER,
  returned: { tone: 'danger', icon: 'arrow-undo' },
  rejected: { tone: 'danger', icon: 'close' },
  permit_added: PERMIT_MARKER,
  permit_status_changed: PERMIT_MARKER,
  permit_edited: PERMIT_MARKER,
  permit_deleted: PERMIT_MARKER,
};

interface TimelineRowProps {
  /** A step that has not happened yet has no marker, and shows an empty circle. */
  marker?: Marker;
  isLast: boolean;
  children: ReactNode;
}

function TimelineRow({ marker, isLast, children }: TimelineRowProps): ReactElement {
  const { colors, tones } = useAppTheme();
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.track}>
        {marker ? (
          <View style={[styles.marker, { backgroundColor: tones[marker.tone].border }]}>
            <AppIcon name={marker.icon} size={14} color="card" />
          </View>
        ) : (
          <View style={[styles.marker, styles.emptyMarker, { borderColor: colors.outline }]} />
        )}
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
      </View>
      <View style={[styles.texts, !isLast && styles.spacedTexts]}>{children}</View>
    </View>
  );
}

export function JobTimeline({ job }: { job: JobDetail }): ReactElement {
  const timeZone = useCompanyTimeZone();
  const remainingSteps = getRemainingSteps(job);
  const lastRow = remainingSteps.at(-1) ?? job.timeline.at(-1);

  return (
    <>
      <SectionHeading title="Timeline" />
      <Panel>
        <View role="list" aria-label="Timeline">
          {job.timeline.map((entry) => (
            <TimelineRow key={entry.id} marker={MARKERS[entry.action]} isLast={entry === lastRow}>
              <AppText variant="bodyStrong">{describeTimelineEntry(entry)}</AppText>
              <AppText variant="secondary" color="muted">
                {joinDetails(
                  formatDateTime(entry.createdAt, timeZone),
                  formatShortName(entry.authorName),
                )}
              </AppText>
              {entry.reason ? <AppText variant="secondary">“{entry.reason}”</AppText> : null}
            </TimelineRow>
          ))}
          {remainingSteps.map((step) => (
            <TimelineRow key={step} isLast={step === lastRow}>
              <AppText variant="bodyMedium" color="muted">
                {step}
              </AppText>
            </TimelineRow>
          ))}
        </View>
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  emptyMarker: { borderWidth: 1.5 },
  connector: { flex: 1, width: 2, marginVertical: spacing.xxs },
  texts: { flex: 1 },
  spacedTexts: { paddingBottom: spacing.md },
});
