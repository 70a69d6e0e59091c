import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useDeletePreset, usePresets } from '../../hooks/usePresets';
import type { PresetResponse } from '../../services/api/generated';
import { formatJobUnits } from '../../utils/jobLabels';
import { joinDetails } from '../../utils/text';
import { EmptyDrawing } from '../drawings/EmptyDrawing';
import { ActionBar } from '../ui/ActionBar';
import { ActionButton } from '../ui/ActionButton';
import { MutationSheet } from '../ui/MutationSheet';
import { DetailHeader } from '../ui/DetailHeader';
import { EmptyView } from '../ui/EmptyView';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { PagedList } from '../ui/PagedList';
import { Panel } from '../ui/Panel';
import { ScreenContainer } from '../ui/ScreenContainer';

export function PresetsScreen(): ReactElement {
  const router = useRouter();
  const query = usePresets();
  const deleteMutation = useDeletePreset();
  const presets = query.data ?? [];
  const [presetToDelete, setPresetToDelete] = useState<PresetResponse | null>(null);
  const addAction = { label: 'Add preset', onPress: () => router.navigate('/presets/new') };

  return (
    <ScreenContainer
      header={<DetailHeader title="Presets" subtitle="Your usual truck and trailer" />}
      footer={
        presets.length > 0 && (
          <ActionBar>
            <ActionButton {...addAction} icon="add" shouldGrow />
          </ActionBar>
        )
      }
    >
      <PagedList
        query={query}
        items={presets}
        getItemKey={({ id }) => id}
        renderItem={(preset) => (
          <Panel variant="list">
            <ListRow
              icon="bookmark"
              title={preset.name}
              subtitle={joinDetails(formatJobUnits(preset), !preset.trailerId && 'No trailer')}
              trailing={
                <IconButton
                  icon="trash-outline"
                  label={`Delete ${preset.name}`}
                  color="muted"
                  onPress={() => setPresetToDelete(preset)}
                />
              }
            />
          </Panel>
        )}
        emptyView={
          <EmptyView
            drawing={<EmptyDrawing name="noUnits" />}
            title="No presets yet"
            message="Save a truck and trailer together, then choose both in one tap when you accept a job."
            action={addAction}
          />
        }
      />
      {presetToDelete && (
        <MutationSheet
          isVisible
          title={`Delete “${presetToDelete.name}”?`}
          message="Its units stay in the fleet."
          confirmLabel="Delete preset"
          isDestructive
          mutation={deleteMutation}
          input={presetToDelete.id}
          successMessage="Preset deleted"
          onClose={() => setPresetToDelete(null)}
        />
      )}
    </ScreenContainer>
  );
}
