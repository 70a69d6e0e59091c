import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { HAZARD_KINDS, SUGGESTED_HAZARD_NOTES } from '../../constants/hazardKinds';
import { useUnsentItems } from '../../hooks/useQueue';
import { useQueuedAppearance } from '../../hooks/useQueuedAppearance';
import type { HazardKind } from '../../services/api/generated';
import { MAX_TEXT_LENGTH } from '../../services/api/generated/rules';
import { ActionButton } from '../ui/ActionButton';
import { BottomSheet } from '../ui/BottomSheet';
import { ChoiceChips } from '../ui/ChoiceChips';
import { TextField } from '../ui/TextField';

const NOTE_TIMEOUT_SECONDS = 10;

interface HazardNoteSheetProps {
  clientId: string;
  kind: HazardKind;
  onFinish: (note: string) => void;
  onUndo: () => void;
}

/** Finishes by itself after 10 s, unless the driver has started typing by then. */
export function HazardNoteSheet({
  clientId,
  kind,
  onFinish,
  onUndo,
}: HazardNoteSheetProps): ReactElement {
  const queuedMessage = useQueuedAppearance().label;
  const isUnsent = useUnsentItems().some((item) => item.clientId === clientId);
  const [note, setNote] = useState('');
  const [isTyping, setIsTyping] = useState(false);
  const [remainingSeconds, setRemainingSeconds] = useState(NOTE_TIMEOUT_SECONDS);
  const finishNote = (): void => onFinish(note.trim());

  const countDown = useEffectEvent(() => {
    if (remainingSeconds > 1) {
      setRemainingSeconds(remainingSeconds - 1);
    } else {
      finishNote();
    }
  });
  useEffect(() => {
    if (isTyping) {
      return;
    }
    const timer = setInterval(() => countDown(), 1000);
    return () => clearInterval(timer);
  }, [isTyping]);

  return (
    <BottomSheet
      isVisible
      title={`${HAZARD_KINDS[kind].label} ${isUnsent ? 'saved' : 'posted'}`}
      message={isUnsent ? queuedMessage : 'The other drivers can see it now.'}
      onClose={finishNote}
      footer={
        <>
          <ActionButton variant="outline" label="Undo" icon="arrow-undo" onPress={onUndo} />
          <ActionButton
            label={isTyping ? 'Done' : `Done · ${remainingSeconds} s`}
            accessibilityLabel="Done"
            shouldGrow
            onPress={finishNote}
          />
        </>
      }
    >
      <ChoiceChips
        label="What should they know?"
        isSingleChoice
        options={SUGGESTED_HAZARD_NOTES[kind].map((label) => ({ label, value: label }))}
        values={[note]}
        onToggle={setNote}
      />
      <TextField
        label="Note (optional)"
        value={note}
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="done"
        onFocus={() => setIsTyping(true)}
        onChangeText={setNote}
        onSubmitEditing={finishNote}
      />
    </BottomSheet>
  );
}
