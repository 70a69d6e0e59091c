import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { ImportRow, ImportRowStatus } from '../../services/api/generated';
import { formatCount } from '../../utils/text';
import { FilterChips } from '../ui/FilterChips';
import { Notice } from '../ui/Notice';
import { IMPORT_ROW_APPEARANCES } from './importRowAppearances';
import { ImportRowCard } from './ImportRowCard';

const STATUS_ORDER: ImportRowStatus[] = ['invalid', 'ready', 'duplicate'];

function ImportSummary({ rows }: { rows: ImportRow[] }): ReactElement {
  const skippedCount = rows.filter((row) => row.status !== 'ready').length;
  const readyCount = rows.length - skippedCount;
  const title =
    readyCount > 0 ? `${formatCount(readyCount, 'unit')} ready to add` : 'Nothing to add';
  const skippedMessage = `${formatCount(skippedCount, 'row')} will be skipped.`;

  if (rows.some((row) => row.status === 'invalid')) {
    const advice = 'You can fix the file and import it again. No unit is added twice.';
    return <Notice tone="warning" title={title} message={`${skippedMessage} ${advice}`} />;
  }
  return (
    <Notice
      tone={readyCount > 0 ? 'success' : 'info'}
      title={title}
      message={skippedCount > 0 ? skippedMessage : undefined}
    />
  );
}

export function ImportPreviewList({ rows }: { rows: ImportRow[] }): ReactElement {
  const options = STATUS_ORDER.map((status) => ({
    value: status,
    label: IMPORT_ROW_APPEARANCES[status].label,
    count: rows.filter((row) => row.status === status).length,
  })).filter((option) => option.count > 0);
  const [selectedStatus, setSelectedStatus] = useState(options[0]?.value);

  return (
    <FlashList
      data={rows.filter((row) => row.status === selectedStatus)}
      keyExtractor={(row) => `${row.sheetName}:${row.rowNumber}`}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <ImportRowCard row={item} />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.item}>
          <ImportSummary rows={rows} />
          {options.length > 1 && (
            <FilterChips options={options} value={selectedStatus} onChange={setSelectedStatus} />
          )}
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, gap: spacing.md },
});
