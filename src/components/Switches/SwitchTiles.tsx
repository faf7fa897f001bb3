import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import type { Device } from '../../services/devices/device';
import { AppText } from '../ui/AppText';
import { useCardStyle } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { ToggleMark } from '../ui/Toggle';
import { Touchable } from '../ui/Touchable';
import { useLargeText } from '../ui/useTextScale';
import { CHANNEL_ICONS } from './channelIcons';
import { useChannel } from './useChannel';

function SwitchTile({ device, index }: { device: Device; index: number }) {
  const { name, icon, on, pending, disabled, stateText, control } = useChannel(device, index);
  const { tint } = useColors();
  const flexBasis = useLargeText() ? '100%' : '40%';
  const lit = on && !disabled;
  return (
    <Touchable
      {...control}
      style={[useCardStyle(), styles.tile, { flexBasis }, lit && { backgroundColor: tint }]}
    >
      <View style={styles.top}>
        <Icon name={CHANNEL_ICONS[icon].glyph} size={26} tone={lit ? 'accent' : 'muted'} />
        {pending ? <Spinner /> : <ToggleMark on={on} disabled={disabled} />}
      </View>
      <AppText variant="strong" tone={disabled ? 'muted' : 'text'}>
        {name}
      </AppText>
      <AppText variant="caption" tone="muted">
        {stateText}
      </AppText>
    </Touchable>
  );
}

export function SwitchTiles({ device }: { device: Device }) {
  return (
    <View style={styles.tiles}>
      {device.channelNames.map((_, index) => (
        <SwitchTile key={index} device={device} index={index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, padding: 14, paddingVertical: 12, gap: 0 },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: 4,
  },
});
