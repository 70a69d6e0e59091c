import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { EmptyDrawing } from '../drawings/EmptyDrawing';
import { AppText } from '../ui/AppText';
import { LabelValueRow } from '../ui/LabelValueRow';
import { Panel } from '../ui/Panel';
import { ScrollContent } from '../ui/ScrollContent';

const EXAMPLES_BY_COLUMN = {
  'Unit #': 'T-410',
  Type: 'Truck, trailer or float',
  Length: '48 ft',
  Width: '8.5 or 102″',
  'Height or deck height': '13′ 6″',
  Axles: '3',
  'Empty weight': '19,400 lb',
};

export function ImportInstructions(): ReactElement {
  return (
    <ScrollContent>
      <View style={styles.introduction}>
        <EmptyDrawing name="noUnits" />
        <AppText role="heading" variant="section" align="center">
          Use the list you already have
        </AppText>
        <AppText color="muted" align="center">
          Choose an Excel or CSV file. You’ll see every row before anything is added.
        </AppText>
      </View>
      <Panel>
        <AppText role="heading" variant="bodyStrong">
          Columns it needs, in any order
        </AppText>
        {Object.entries(EXAMPLES_BY_COLUMN).map(([column, example]) => (
          <LabelValueRow key={column} label={column} value={example} />
        ))}
      </Panel>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, padding: spacing.md },
});
