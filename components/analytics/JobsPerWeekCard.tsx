import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { radii, typography } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { WeekJobCount } from '../../services/api/generated';
import { formatCount } from '../../utils/text';
import { formatCalendarDate } from '../../utils/times';
import { ChartCard } from './ChartCard';

const CHART_HEIGHT = 112;
const GAP_SHARE = 0.2;
// A narrower column shows its date on two lines.
const ONE_LINE_DATE_WIDTH = 48;
// Fits a month's name and a two-digit count. With more weeks than fit, the chart scrolls.
const MIN_COLUMN_WIDTH = 23;
const WIDTH_PER_DIGIT = 11;
const EMPTY_BAR_HEIGHT = 2;
// Leaves room for the count above the tallest bar.
const HEADROOM_FACTOR = 1.15;

function formatWeek({ weekStart }: WeekJobCount): string {
  return formatCalendarDate(weekStart, 'MMM d');
}

/** The day of the month, above the month's name at its first week. */
function formatNarrowWeek({ weekStart }: WeekJobCount, index: number): string {
  const day = formatCalendarDate(weekStart, 'd');
  return index === 0 || Number(day) <= 7 ? `${day}\n${formatCalendarDate(weekStart, 'MMM')}` : day;
}

export function JobsPerWeekCard({ weeks }: { weeks: WeekJobCount[] }): ReactElement {
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const highestCount = Math.max(1, ...weeks.map((week) => week.count));
  const minColumnWidth =
    fontScale * Math.max(MIN_COLUMN_WIDTH, String(highestCount).length * WIDTH_PER_DIGIT);
  const columnWidth = Math.max(minColumnWidth, width / weeks.length);
  const gap = columnWidth * GAP_SHARE;
  const isNarrow = columnWidth < fontScale * ONE_LINE_DATE_WIDTH;
  const isScrollable = width > 0 && minColumnWidth * weeks.length > width;
  const partialWeekNote = weeks.some((week) => week.isPartial)
    ? 'Partial weeks are faded'
    : undefined;
  const description = weeks
    .map((week) => `Week of ${formatWeek(week)}: ${formatCount(week.count, 'job')}`)
    .join('. ');

  return (
    <ChartCard
      title="Jobs per week"
      note={isScrollable ? 'Swipe for earlier weeks' : partialWeekNote}
    >
      <View
        accessible
        role="img"
        aria-label={description}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <BarChart
            data={weeks.map((week, index) => ({
              value: week.count,
              label: isNarrow ? formatNarrowWeek(week, index) : formatWeek(week),
              frontColor: week.isPartial ? colors.primaryMuted : colors.primary,
            }))}
            width={width}
            height={CHART_HEIGHT}
            maxValue={highestCount * HEADROOM_FACTOR}
            barWidth={columnWidth - gap}
            minHeight={EMPTY_BAR_HEIGHT}
            barBorderTopLeftRadius={Math.min(radii.input, gap)}
            barBorderTopRightRadius={Math.min(radii.input, gap)}
            spacing={gap}
            initialSpacing={gap / 2}
            endSpacing={0}
            hideRules
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            xAxisTextNumberOfLines={isNarrow ? 2 : 1}
            xAxisLabelTextStyle={{
              ...typography[isNarrow ? 'tabLabel' : 'caption'],
              color: colors.muted,
            }}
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
