import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, type IconName } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useRegenerateCompanyCode } from '../../hooks/useCompany';
import { useServices } from '../../hooks/useServices';
import type { CompanyResponse } from '../../services/api/generated';
import { AppIcon } from '../ui/AppIcon';
import { AppText } from '../ui/AppText';
import { MutationSheet } from '../ui/MutationSheet';
import { Panel } from '../ui/Panel';
import { PressableArea } from '../ui/PressableArea';
import { showErrorToast, showSuccessToast } from '../ui/toast';

interface CodeActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function CodeAction({ icon, label, onPress }: CodeActionProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <PressableArea
      aria-label={`${label} code`}
      onPress={onPress}
      style={[styles.action, { backgroundColor: colors.brandTrack }]}
    >
      <AppIcon name={icon} size={18} color="onBrand" />
      <AppText variant="secondaryStrong" color="onBrand">
        {label}
      </AppText>
    </PressableArea>
  );
}

export function CompanyCodeCard({ company }: { company: CompanyResponse }): ReactElement {
  const { clipboard, sharing } = useServices().device;
  const regeneration = useRegenerateCompanyCode();
  const [isRegenerating, setIsRegenerating] = useState(false);
  const code = company.code ?? '';

  function copyCode(): void {
    clipboard.copyText(code).then(
      () => showSuccessToast('Code copied'),
      () => showErrorToast('Couldn’t copy the code'),
    );
  }

  function shareCode(): void {
    sharing
      .shareText(
        `Join ${company.name} on Winchline: tap “Join a company” and enter the code ${code}.`,
      )
      .catch(() => showErrorToast('Couldn’t share the code'));
  }

  return (
    <Panel variant="brand">
      <View>
        <AppText variant="captionStrong" color="onBrandMuted">
          COMPANY CODE
        </AppText>
        <AppText
          aria-label={`Company code ${[...code].join(' ')}`}
          variant="display"
          color="onBrand"
          style={styles.code}
        >
          {code}
        </AppText>
        <AppText variant="secondary" color="onBrandMuted">
          Drivers and office staff join with this code.
        </AppText>
      </View>
      <View style={styles.actions}>
        <CodeAction icon="copy-outline" label="Copy" onPress={copyCode} />
        <CodeAction icon="share-outline" label="Share" onPress={shareCode} />
        <CodeAction icon="refresh" label="Regenerate" onPress={() => setIsRegenerating(true)} />
      </View>
      <MutationSheet
        isVisible={isRegenerating}
        title="Regenerate the code?"
        message="The current code stops working. People who have already joined or asked to join aren’t affected."
        confirmLabel="Regenerate"
        successMessage="New code ready"
        isDestructive
        mutation={regeneration}
        onClose={() => setIsRegenerating(false)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 6, paddingVertical: spacing.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
  },
});
