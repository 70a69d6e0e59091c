import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { v4 as createUuid } from 'uuid';

import { STORAGE_FULL_MESSAGE } from '../../constants/errorMessages/uploads';
import { radii, spacing, type StatusAppearance } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useGoBack } from '../../hooks/useGoBack';
import { useQueuedAppearance } from '../../hooks/useQueuedAppearance';
import { useServices } from '../../hooks/useServices';
import type { WaybillJobFields } from '../../services/queue/listJobWaybills';
import { MAX_NAME_LENGTH } from '../../services/api/generated/rules';
import { findSignatureProblems, type SignatureProblem, type Stroke } from '../../utils/signatures';
import { collapseWhitespace } from '../../utils/text';
import { ActionBar } from '../ui/ActionBar';
import { ActionButton } from '../ui/ActionButton';
import { StatusTag } from '../ui/StatusTag';
import { TextField } from '../ui/TextField';
import { showSuccessToast } from '../ui/toast';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { DeliveryTicket } from './DeliveryTicket';
import { SignaturePad, type PadSize } from './SignaturePad';

const PROBLEM_LABELS: Record<SignatureProblem, string> = {
  too_few_strokes: 'Sign first and last name',
  too_few_points: 'Sign the full name',
  too_narrow: 'Sign a little larger',
  missing_signer_name: 'Type the signer’s name',
};

function getSignatureStatus(strokes: Stroke[], [problem]: SignatureProblem[]): StatusAppearance {
  if (problem === undefined) {
    return { label: 'Signature looks good', tone: 'success', icon: 'checkmark-circle' };
  }
  return strokes.length === 0
    ? { label: 'Not signed yet', tone: 'neutral', icon: 'pencil' }
    : { label: PROBLEM_LABELS[problem], tone: 'warning', icon: 'alert-circle' };
}

interface SignatureFormProps {
  job: WaybillJobFields;
  waybillClientId: string;
}

export function SignatureForm({ job, waybillClientId }: SignatureFormProps): ReactElement {
  const { queue } = useServices();
  const { colors } = useAppTheme();
  const goBack = useGoBack();
  const queuedMessage = useQueuedAppearance().label;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [clientId] = useState(() => createUuid());
  const [signerName, setSignerName] = useState('');
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [padSize, setPadSize] = useState<PadSize>({ padWidth: 0, padHeight: 0 });
  const [outcome, setOutcome] = useState<'saved' | 'failed' | null>(null);
  const problems = findSignatureProblems({ signerName, strokes, padWidth: padSize.padWidth });
  const { discardSheet, allowLeaving } = useDiscardGuard(strokes.length > 0 || signerName !== '', {
    title: 'Discard this signature?',
    message: 'The waybill photos stay saved. You can get the signature later.',
  });

  function submitSignature(): void {
    try {
      queue.enqueue({
        kind: 'signature',
        clientId,
        job: { id: job.id, ticketNumber: job.ticketNumber },
        payload: {
          waybillClientId,
          signerName: collapseWhitespace(signerName),
          strokes,
          ...padSize,
        },
      });
    } catch {
      setOutcome('failed');
      return;
    }
    setOutcome('saved');
    showSuccessToast(`#${job.ticketNumber} signed`, queuedMessage);
    allowLeaving();
    goBack();
  }

  return (
    <>
      <View style={styles.content}>
        {/* The screen cannot scroll, so the ticket gives way to keep the name above the keyboard. */}
        {!isKeyboardVisible && <DeliveryTicket job={job} />}
        <View style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }]}>
          <TextField
            label="Signer’s name"
            icon="person-outline"
            value={signerName}
            onChangeText={setSignerName}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
          />
          <SignaturePad strokes={strokes} onChange={setStrokes} onResize={setPadSize} />
          <View style={styles.statusRow}>
            <View aria-live="polite" style={styles.status}>
              <StatusTag {...getSignatureStatus(strokes, problems)} />
            </View>
            <ActionButton
              variant="text"
              label="Clear"
              isDisabled={strokes.length === 0}
              onPress={() => setStrokes([])}
            />
          </View>
        </View>
      </View>
      <ActionBar error={outcome === 'failed' ? STORAGE_FULL_MESSAGE : undefined}>
        <ActionButton
          variant="accent"
          label="Submit waybill"
          shouldGrow
          isBusy={outcome === 'saved'}
          isDisabled={problems.length > 0}
          onPress={submitSignature}
        />
      </ActionBar>
      {discardSheet}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, padding: spacing.lg, gap: spacing.md },
  card: {
    flexGrow: 1,
    flexBasis: 290,
    padding: spacing.lg,
    paddingBottom: spacing.xs,
    gap: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginRight: -spacing.md,
  },
  status: { flex: 1 },
});
