import { addMonths, formatMonth, formatShortMonth, type Finance } from '@fleet/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { useFormat } from '@/hooks/useFormat';
import { palette } from '@/theme/palette';
import { Card } from '../kit/Card';
import { Section } from '../kit/Section';
import { Text } from '../kit/Text';
import { axisAmount } from './axis-amount';

const HEIGHT = 180;
const ROOM_FOR_MONTH_NAMES = 440;
const THEME = {
  background: palette.card,
  plotBackground: palette.card,
  grid: palette.line,
  axis: palette.line,
  text: palette.muted,
  mutedText: palette.muted,
  typography: { axisLabelSize: 11 },
};

export function RevenueChart({ finance: { month, months } }: { finance: Finance }) {
  const { money, currency } = useFormat();
  const [width, setWidth] = useState(0);
  const span = `${formatMonth(addMonths(month, 1 - months.length))} to ${formatMonth(month)}`;
  const spoken = months.map((each) => `${formatMonth(each.month)}, ${money(each.revenueExVat)}`).join('; ');
  const letters = width < ROOM_FOR_MONTH_NAMES ? 1 : 3;

  const drawBar = ({ bar: { x, y, width, height, xValue } }: BarChartRenderBarProps) => (
    <Rect {...{ x, y, width, height }} rx={3} fill={xValue === month ? palette.success : palette.primary} />
  );

  return (
    <Card>
      <Section icon="bar-chart-outline" title="Last 12 months">
        <Text variant="caption">{`Revenue excl. VAT in ${currency}, ${span}`}</Text>
        {months.every(({ revenueExVat }) => revenueExVat === 0) ? (
          <Text>No revenue in these months. A rental counts once it has started.</Text>
        ) : (
          <View
            testID="revenue-chart"
            className="-mx-3 -mb-3 overflow-hidden"
            style={{ height: HEIGHT }}
            onLayout={({ nativeEvent: { layout } }) => setWidth((known) => layout.width || known)}
          >
            {width > 0 && (
              <BarChart
                data={months}
                xKey="month"
                yKey="revenueExVat"
                width={width}
                height={HEIGHT}
                theme={THEME}
                yTickCount={4}
                labelStrategy="show"
                formatXLabel={(value) => formatShortMonth(String(value)).slice(0, letters)}
                formatYLabel={axisAmount}
                renderBar={drawBar}
                accessibilityLabel={`Revenue excluding VAT by month: ${spoken}`}
              />
            )}
          </View>
        )}
      </Section>
    </Card>
  );
}
