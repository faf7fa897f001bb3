import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type { Device } from '../../services/devices/device';
import { ConnectionStrip } from '../Connection/ConnectionStrip';
import { OfflineCause } from '../Connection/OfflineCause';
import { IconButton } from '../ui/IconButton';
import { IconDisc } from '../ui/IconDisc';
import { Page } from '../ui/Page';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Spinner } from '../ui/Spinner';
import { ToggleMark } from '../ui/Toggle';
import { ChannelDialog } from './ChannelDialog';
import { CHANNEL_ICONS } from './channelIcons';
import { useChannel } from './useChannel';

function ChannelRow({ device, index }: { device: Device; index: number }) {
  const { t } = useTranslation('dashboard');
  const { devices } = useServices();
  const { name, icon, on, pending, disabled, stateText, control } = useChannel(device, index);
  const [editing, setEditing] = useState(false);
  return (
    <View style={styles.channel}>
      <Row
        {...control}
        leading={<IconDisc name={CHANNEL_ICONS[icon].glyph} />}
        label={name}
        caption={stateText}
        chevron={false}
        style={styles.switch}
      >
        {pending ? <Spinner /> : <ToggleMark on={on} disabled={disabled} />}
      </Row>
      <IconButton
        icon="pencil-outline"
        tone="muted"
        label={t('channel.edit', { name })}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <ChannelDialog
          look={{ name, icon }}
          onSave={(look) => devices.setChannelLook(device.id, index, look)}
          onClose={() => setEditing(false)}
        />
      )}
    </View>
  );
}

export function ChannelList({ device }: { device: Device }) {
  return (
    <Page top={<ConnectionStrip device={device} />}>
      <RowGroup>
        {device.channelNames.map((_, index) => (
          <ChannelRow key={index} device={device} index={index} />
        ))}
      </RowGroup>
      <OfflineCause device={device} />
    </Page>
  );
}

const styles = StyleSheet.create({
  channel: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  switch: { flex: 1, paddingRight: 8 },
});
