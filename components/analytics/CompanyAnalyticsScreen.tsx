import { useState, type ReactElement } from 'react';

import { useAnalytics } from '../../hooks/useAnalytics';
import type { GetAnalyticsParams } from '../../services/api/generated';
import { formatDateRange } from '../../utils/dateRanges';
import { EmptyDrawing } from '../drawings/EmptyDrawing';
import { DateRangeSheet } from '../exports/DateRangeSheet';
import { ExportTicketsButton } from '../exports/ExportTicketsButton';
import { EmptyView } from '../ui/EmptyView';
import { FilterChips } from '../ui/FilterChips';
import { QueryView } from '../ui/QueryView';
import { ScreenContainer } from '../ui/ScreenContainer';
import { ScrollContent } from '../ui/ScrollContent';
import { TabHeader } from '../ui/TabHeader';
import { AnalyticsSkeleton } from './AnalyticsSkeleton';
import { FigureTiles } from './FigureTiles';
import { JobsByStatusCard } from './JobsByStatusCard';
import { JobsPerDriverCard } from './JobsPerDriverCard';
import { JobsPerWeekCard } from './JobsPerWeekCard';

const RANGE_OPTIONS: { label: string; value: number | 'custom' }[] = [
  { label: '7 days', value: 7 },
  { label: '30 days', value: 30 },
  { label: '90 days', value: 90 },
  { label: 'Custom', value: 'custom' },
];

export function CompanyAnalyticsScreen(): ReactElement {
  const [selection, setSelection] = useState<GetAnalyticsParams>({ days: 30 });
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const query = useAnalytics(selection);
  const from = selection.from ?? query.data?.firstDate;
  const to = selection.to ?? query.data?.lastDate;
  const shownRange = from && to ? { from, to } : undefined;

  return (
    <ScreenContainer
      header={
        <TabHeader
          title="Analytics"
          subtitle={shownRange ? formatDateRange(shownRange) : 'Jobs by scheduled date'}
          actions={<ExportTicketsButton defaultRange={shownRange} />}
        />
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <FilterChips<number | 'custom'>
          options={RANGE_OPTIONS}
          value={selection.days ?? 'custom'}
          onChange={(days) =>
            days === 'custom' ? setIsChoosingDates(true) : setSelection({ days })
          }
        />
        <QueryView query={query} isInline skeleton={<AnalyticsSkeleton />}>
          {(analytics) =>
            analytics.jobCount === 0 ? (
              <EmptyView
                drawing={<EmptyDrawing name="noChartData" />}
                title="No jobs on these days"
                message="Revenue and job counts show here for the jobs scheduled in the dates you choose."
                action={{
                  label: 'Choose dates',
                  variant: 'outline',
                  onPress: () => setIsChoosingDates(true),
                }}
              />
            ) : (
              <>
                <FigureTiles analytics={analytics} />
                <JobsPerWeekCard weeks={analytics.jobsPerWeek} />
                <JobsByStatusCard counts={analytics.jobsByStatus} jobCount={analytics.jobCount} />
                <JobsPerDriverCard drivers={analytics.jobsPerDriver} />
              </>
            )
          }
        </QueryView>
      </ScrollContent>
      <DateRangeSheet
        isVisible={isChoosingDates}
        title="Custom dates"
        defaultRange={shownRange}
        submitLabel="Show these days"
        onSubmit={(range) => {
          setSelection(range);
          setIsChoosingDates(false);
        }}
        onClose={() => setIsChoosingDates(false)}
      />
    </ScreenContainer>
  );
}
