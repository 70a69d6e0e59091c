import type { ReactElement } from 'react';

import { useFleetImport } from '../../hooks/useFleetImport';
import { useGoBack } from '../../hooks/useGoBack';
import { formatCount } from '../../utils/text';
import { ActionBar } from '../ui/ActionBar';
import { ActionButton } from '../ui/ActionButton';
import { DetailHeader } from '../ui/DetailHeader';
import { ScreenContainer } from '../ui/ScreenContainer';
import { showSuccessToast } from '../ui/toast';
import { ImportInstructions } from './ImportInstructions';
import { ImportPreviewList } from './ImportPreviewList';

export function FleetImportScreen(): ReactElement {
  const goBack = useGoBack();
  const { preview, errorMessage, isReading, isImporting, chooseFile, confirmImport } =
    useFleetImport((createdCount) => {
      showSuccessToast(
        createdCount > 0
          ? `${formatCount(createdCount, 'unit')} added`
          : 'These units are in your fleet',
      );
      goBack();
    });
  const readyCount = preview?.rows.filter((row) => row.status === 'ready').length ?? 0;

  return (
    <ScreenContainer
      header={
        <DetailHeader
          title="Import units"
          subtitle={preview?.document.name ?? 'From a spreadsheet'}
        />
      }
      footer={
        <ActionBar error={errorMessage}>
          {preview && readyCount > 0 ? (
            <>
              <ActionButton
                variant="outline"
                label="Change file"
                isDisabled={isReading || isImporting}
                onPress={chooseFile}
              />
              <ActionButton
                label={`Add ${formatCount(readyCount, 'unit')}`}
                shouldGrow
                isBusy={isImporting}
                onPress={() => confirmImport(preview.document)}
              />
            </>
          ) : (
            <ActionButton
              label={preview ? 'Choose another file' : 'Choose file'}
              icon="document-attach-outline"
              shouldGrow
              isBusy={isReading}
              onPress={chooseFile}
            />
          )}
        </ActionBar>
      }
    >
      {preview ? <ImportPreviewList rows={preview.rows} /> : <ImportInstructions />}
    </ScreenContainer>
  );
}
