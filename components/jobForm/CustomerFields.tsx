import type { ReactElement } from 'react';

import { useJobSuggestions } from '../../hooks/useJobs';
import { formatMoney, parseMoney } from '../../utils/money';
import { ParsedTextField } from '../measurements/ParsedTextField';
import { ColumnRow } from '../ui/ColumnRow';
import { FormTextField } from '../ui/FormTextField';
import { Panel } from '../ui/Panel';
import type { JobFieldsProps } from './jobFieldsProps';
import { SuggestedTextField } from './SuggestedTextField';

export function CustomerFields({ control }: JobFieldsProps): ReactElement {
  const customers = useJobSuggestions().data?.customers;
  return (
    <Panel>
      <SuggestedTextField
        control={control}
        name="customer"
        label="Customer"
        suggestions={customers}
      />
      <ColumnRow>
        <ParsedTextField
          control={control}
          name="rate"
          label="Rate"
          placeholder="$ per load"
          keyboardType="decimal-pad"
          parseText={parseMoney}
          formatValue={formatMoney}
        />
        <FormTextField
          control={control}
          name="poNumber"
          label="AFE / PO"
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </ColumnRow>
    </Panel>
  );
}
