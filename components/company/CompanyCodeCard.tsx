import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useRegenerateCompanyCode } from '../../hooks/useCompany';
import { useServices } from '../../hooks/useServices';
import type { CompanyResponse } from '../../services/api/generated';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { MutationSheet } from '../ui/MutationSheet';
import { Panel } from '../ui/Panel';
import { showErrorToast, showSuccessToast } from '../ui/toast';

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
        <ActionButton
          variant="accent"
          label="Share code"
          icon="share-outline"
          isCompact
          shouldGrow
          onPress={shareCode}
        />
        <IconButton
          icon="copy-outline"
          label="Copy code"
          color="onBrand"
          fill="brandTrack"
          onPress={copyCode}
        />
        <IconButton
          icon="refresh"
          label="Regenerate code"
          color="onBrand"
          fill="brandTrack"
          onPress={() => setIsRegenerating(true)}
        />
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
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
