import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Analytics } from '../../services/api/generated';
import { formatMoney, formatWholeDollars } from '../../utils/money';
import { formatPercentage } from '../../utils/percentages';
import { formatCount, joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { ColumnRow } from '../ui/ColumnRow';
import { CountTile } from '../ui/CountTile';
import { Panel } from '../ui/Panel';

const NO_VALUE = '—';

export function FigureTiles({ analytics }: { analytics: Analytics }): ReactElement {
  const { revenuePerTicket, totalRevenue, approvalRate, neverReturnedRate } = analytics;
  const ticketSummary = joinDetails(
    formatCount(analytics.jobsByStatus.approved ?? 0, 'approved ticket'),
    neverReturnedRate !== null && `${formatPercentage(neverReturnedRate)} never returned`,
  );
  return (
    <>
      <Panel variant="brand">
        <View
          accessible
          aria-label={`Total revenue: ${formatMoney(totalRevenue)}. ${ticketSummary}`}
        >
          <AppText variant="captionStrong" color="onBrandMuted">
            TOTAL REVENUE
          </AppText>
          <AppText
            variant="display"
            color="onBrand"
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatMoney(totalRevenue)}
          </AppText>
          <AppText variant="secondary" color="onBrandMuted">
            {ticketSummary}
          </AppText>
        </View>
      </Panel>
      <ColumnRow>
        <CountTile
          label="Revenue / ticket"
          icon="cash"
          tone="success"
          value={revenuePerTicket === null ? NO_VALUE : formatWholeDollars(revenuePerTicket)}
        />
        <CountTile
          label="Approval rate"
          icon="checkmark-done"
          tone="info"
          value={approvalRate === null ? NO_VALUE : formatPercentage(approvalRate)}
        />
      </ColumnRow>
    </>
  );
}
