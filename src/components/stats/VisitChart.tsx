import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineChart, type CartesianChartTheme, type LineChartSeries } from 'react-native-chart-kit/v2';

import { useAppearance } from '../../contexts/AppearanceContext';
import { useFormatters } from '../../hooks/useFormatters';
import { metrics } from '../../styles/metrics';
import type { Palette } from '../../styles/palette';
import { spacingScale } from '../../styles/spacingScale';
import { textStyles } from '../../styles/textStyles';
import type { DailyVisits } from '../../types/statistics';
import { getAxisTicks } from '../../utils/visits/chartAxis';
import { getBusiestDay, sumDailyVisits } from '../../utils/visits/dailyVisits';
import { ChartTooltip } from './ChartTooltip';

export const CHART_HEIGHT = 184;
const LEFT_OVERHANG = spacingScale.sm;
const RIGHT_OVERHANG = spacingScale.xs;

/** The chart library requires an index signature, which a mapped type has and an interface lacks. */
type ChartPoint = Pick<DailyVisits, keyof DailyVisits>;

interface VisitChartProps {
  days: DailyVisits[];
}

export const VisitChart = memo(function VisitChart({ days }: VisitChartProps): React.JSX.Element {
  const { t } = useTranslation();
  const { formatCount, formatShortDate } = useFormatters();
  const { palette } = useAppearance();
  const windowWidth = useWindowDimensions().width;
  const [layoutWidth, setLayoutWidth] = useState<number | null>(null);
  const [selection, setSelection] = useState<{ index: number; x: number } | null>(null);

  const width = layoutWidth ?? windowWidth - 2 * metrics.screenMargin + LEFT_OVERHANG + RIGHT_OVERHANG;
  const selectedEntry = selection && days[selection.index];
  const lastIndex = days.length - 1;
  const axisTicks = getAxisTicks(Math.max(...days.flatMap(({ human, bot }) => [human, bot])));

  function formatDay(entry: DailyVisits | undefined): string {
    return entry ? formatShortDate(parseISO(entry.day)) : '';
  }

  function formatAxisLabel(day: unknown, index: number): string {
    if (index === lastIndex && isToday(parseISO(String(day)))) {
      return t('stats.chart.today');
    }
    return [0, Math.ceil(lastIndex / 2), lastIndex].includes(index) ? formatDay(days[index]) : '';
  }

  function getSummary(): string {
    const range = { firstDay: formatDay(days[0]), lastDay: formatDay(days[lastIndex]) };
    const busiestDay = getBusiestDay(days);
    return busiestDay
      ? t('stats.chart.summary', {
          ...range,
          peakDay: formatDay(busiestDay),
          peakCount: formatCount(sumDailyVisits([busiestDay])),
        })
      : t('stats.chart.emptySummary', range);
  }

  return (
    <View style={styles.container} onLayout={event => setLayoutWidth(event.nativeEvent.layout.width)}>
      <LineChart<ChartPoint>
        accessibilityLabel={getSummary()}
        data={days}
        xKey="day"
        series={buildSeries(palette)}
        theme={buildTheme(palette)}
        width={width}
        height={CHART_HEIGHT}
        curve="monotone"
        legend={false}
        showDots={false}
        showHorizontalGridLines={false}
        referenceLines={axisTicks.map(y => ({
          y,
          color: palette.separator,
          opacity: 1,
          strokeWidth: 1,
        }))}
        yDomain={[0, Math.max(...axisTicks)]}
        formatYLabel={value => (axisTicks.includes(value) ? formatCount(value) : '')}
        labelStrategy="show"
        formatXLabel={formatAxisLabel}
        crosshair={{ color: palette.textMuted, strokeDasharray: [3, 3], strokeWidth: 1, opacity: 1 }}
        activeDot={{ radius: 5, fill: 'series', stroke: palette.background, strokeWidth: 2 }}
        interaction={{
          mode: 'scrub',
          selectionPersistence: 'whileActive',
          onSelect: ({ index, position }) => setSelection({ index, x: position.x }),
          onDeselect: () => setSelection(null),
        }}
      />
      {selectedEntry && <ChartTooltip entry={selectedEntry} pointX={selection.x} chartWidth={width} />}
    </View>
  );
});

/** Bots come first, so that the human line is drawn over them where both are equal. */
function buildSeries(palette: Palette): LineChartSeries<ChartPoint>[] {
  return [
    { yKey: 'bot', color: palette.botSeries, strokeWidth: 1.5, strokeDasharray: [3, 4] },
    {
      yKey: 'human',
      color: palette.accent,
      strokeWidth: 2.5,
      area: true,
      areaFill: { fromOpacity: 0.25, toOpacity: 0 },
    },
  ];
}

function buildTheme(palette: Palette): CartesianChartTheme {
  return {
    background: palette.background,
    plotBackground: palette.background,
    mutedText: palette.textMuted,
    typography: { axisLabelSize: textStyles.chip.fontSize },
  };
}

const styles = StyleSheet.create({
  // The negative margins offset the padding that the library draws around the plot.
  container: {
    height: CHART_HEIGHT,
    marginLeft: -LEFT_OVERHANG,
    marginRight: -RIGHT_OVERHANG,
    marginVertical: -spacingScale.sm,
  },
});
