import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Layout } from '../../constants/Layout';
import { useColors } from '../../context/ThemeContext';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { NameDialog } from '../ui/NameDialog';
import { Touchable } from '../ui/Touchable';
import { CHANNEL_ICON_KEYS, CHANNEL_ICONS, type ChannelIcon } from './channelIcons';

interface Look {
  name: string;
  icon: ChannelIcon;
}

interface Props {
  look: Look;
  onSave: (look: Look) => void;
  onClose: () => void;
}

export function ChannelDialog({ look, onSave, onClose }: Props) {
  const { t } = useTranslation('dashboard');
  const colors = useColors();
  const [icon, setIcon] = useState(look.icon);
  return (
    <NameDialog
      title={t('channel.title')}
      name={look.name}
      onSave={(name) => onSave({ name, icon })}
      onClose={onClose}
    >
      <AppText variant="captionStrong" aria-hidden>
        {t('channel.icon')}
      </AppText>
      <View role="radiogroup" aria-label={t('channel.icon')} style={styles.icons}>
        {CHANNEL_ICON_KEYS.map((key) => (
          <Touchable
            key={key}
            role="radio"
            aria-label={t(`channel.icons.${key}`)}
            aria-checked={key === icon}
            onPress={() => setIcon(key)}
            style={styles.cell}
          >
            <View
              style={[
                styles.icon,
                { backgroundColor: key === icon ? colors.accent : colors.canvas },
              ]}
            >
              <Icon
                name={CHANNEL_ICONS[key].glyph}
                size={26}
                tone={key === icon ? 'onAccent' : 'text'}
              />
            </View>
          </Touchable>
        ))}
      </View>
    </NameDialog>
  );
}

const styles = StyleSheet.create({
  icons: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { width: '20%', height: 54, padding: 3 },
  icon: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Layout.listRadius,
  },
});
