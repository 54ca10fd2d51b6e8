import { memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { CONFLICT_ICON, PLATFORM_ICON, STATUS_LOOKS } from '@/components/bookings/status-looks';
import { Icon } from '@/components/kit/Icon';
import { palette } from '@/theme/palette';
import { BAR_LOOKS, grid } from './grid-styles';

const STATUSES = ['pending', 'confirmed', 'active', 'overdue', 'completed'] as const;
const SWATCH = { width: 20, height: 16, borderRadius: 5, justifyContent: 'center' } as const;

function Entry({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="flex-row items-center gap-1">
      {children}
      <Text maxFontSizeMultiplier={1.2} style={grid.model}>
        {label}
      </Text>
    </View>
  );
}

export const Legend = memo(function Legend() {
  return (
    <View
      role="group"
      aria-label="Legend"
      className="flex-row flex-wrap justify-center gap-x-3 gap-y-1 px-3 py-2"
    >
      {STATUSES.map((status) => (
        <Entry key={status} label={STATUS_LOOKS[status].label}>
          <View style={[grid.bar, BAR_LOOKS[status].box, SWATCH]}>
            <Icon name={STATUS_LOOKS[status].icon} size={11} color={BAR_LOOKS[status].ink} />
          </View>
        </Entry>
      ))}
      <Entry label="Imported">
        <View className="mb-1 w-5 items-center">
          <Icon name={PLATFORM_ICON} size={11} color={palette.platform} />
          <View style={grid.platformMark} />
        </View>
      </Entry>
      <Entry label="Conflict">
        <Icon name={CONFLICT_ICON} size={13} color={palette.dangerInk} />
      </Entry>
    </View>
  );
});
