import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { radii, spacing, typography } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { WeekJobCount } from '../../services/api/generated';
import { formatCount } from '../../utils/text';
import { formatCalendarDate } from '../../utils/times';
import { ChartCard } from './ChartCard';

const CHART_HEIGHT = 112;
const BAR_GAP = spacing.md;
// Wide enough for its date. With more weeks than fit, the chart scrolls.
const MIN_BAR_WIDTH = 42;
const EMPTY_BAR_HEIGHT = 2;
// Leaves room for the count above the tallest bar.
const HEADROOM_FACTOR = 1.15;

function formatWeek({ weekStart }: WeekJobCount): string {
  return formatCalendarDate(weekStart, 'MMM d');
}

export function JobsPerWeekCard({ weeks }: { weeks: WeekJobCount[] }): ReactElement {
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  const description = weeks
    .map((week) => `Week of ${formatWeek(week)}: ${formatCount(week.count, 'job')}`)
    .join('. ');

  return (
    <ChartCard
      title="Jobs per week"
      note={weeks.some((week) => week.isPartial) ? 'Part weeks are faded' : undefined}
    >
      <View
        accessible
        role="img"
        aria-label={description}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <BarChart
            data={weeks.map((week) => ({
              value: week.count,
              label: formatWeek(week),
              frontColor: week.isPartial ? colors.primaryMuted : colors.primary,
            }))}
            width={width}
            height={CHART_HEIGHT}
            maxValue={Math.max(1, ...weeks.map((week) => week.count)) * HEADROOM_FACTOR}
            barWidth={Math.max(MIN_BAR_WIDTH, width / weeks.length - BAR_GAP)}
            minHeight={EMPTY_BAR_HEIGHT}
            barBorderTopLeftRadius={radii.input}
            barBorderTopRightRadius={radii.input}
            spacing={BAR_GAP}
            initialSpacing={BAR_GAP / 2}
            endSpacing={0}
            hideRules
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            xAxisLabelTextStyle={{ ...typography.caption, color: colors.muted }}
            showValuesAsTopLabel
            topLabelTextStyle={{ ...typography.captionStrong, color: colors.text }}
            scrollToEnd
            scrollAnimation={false}
            disablePress
          />
        )}
      </View>
    </ChartCard>
  );
}
