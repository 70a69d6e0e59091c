import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { WaybillJobFields } from '../../services/queue/listJobWaybills';
import { AppIcon } from '../ui/AppIcon';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { LabelValueRow } from '../ui/LabelValueRow';
import { PressableArea } from '../ui/PressableArea';
import { ReceiptCard } from '../ui/ReceiptCard';

function FullTicket({ job }: { job: WaybillJobFields }): ReactElement {
  return (
    <ReceiptCard title={`Delivery ticket #${job.ticketNumber}`}>
      <LabelValueRow label="Customer" value={job.customer} />
      <LabelValueRow label="Load" value={job.loadDesc} />
      <LabelValueRow label="Delivered to" value={job.dropoff} />
      {job.poNumber ? <LabelValueRow label="AFE / PO" value={job.poNumber} /> : null}
    </ReceiptCard>
  );
}

/** What the signer signs for. Where it does not fit above the pad, it is one line that opens it. */
export function DeliveryTicket({ job }: { job: WaybillJobFields }): ReactElement {
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const [fullHeight, setFullHeight] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (Math.floor(fullHeight) <= Math.ceil(availableHeight)) {
    return (
      <View
        style={styles.frame}
        onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
      >
        <View onLayout={(event) => setFullHeight(event.nativeEvent.layout.height)}>
          <FullTicket job={job} />
        </View>
      </View>
    );
  }
  return (
    <>
      <PressableArea onPress={() => setIsSheetOpen(true)}>
        <ReceiptCard>
          <View style={styles.summary}>
            <AppText variant="secondaryStrong" numberOfLines={1} style={styles.load}>
              {job.loadDesc}
            </AppText>
            <AppText variant="secondaryStrong" color="primaryText">
              View ticket
            </AppText>
            <AppIcon name="chevron-forward" size={18} color="primaryText" />
          </View>
        </ReceiptCard>
      </PressableArea>
      <BottomSheet
        isVisible={isSheetOpen}
        title="You are signing for"
        onClose={() => setIsSheetOpen(false)}
      >
        <FullTicket job={job} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, overflow: 'hidden' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  load: { flex: 1, marginRight: spacing.sm },
});
