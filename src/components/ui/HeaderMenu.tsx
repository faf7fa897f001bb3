import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Layout } from '../../constants/Layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { PopUp } from './PopUp';
import { Touchable } from './Touchable';

interface MenuItem {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface Props {
  /** Those that are false are left out. */
  items: (MenuItem | false | undefined)[];
  icon?: IconName;
  label?: string;
}

export function HeaderMenu({ items, icon = 'dots-vertical', label }: Props) {
  const { t } = useTranslation();
  return (
    <PopUp
      button={(opener) => (
        <IconButton
          icon={icon}
          tone="onHeader"
          label={label ?? t('action.more')}
          onPress={opener.onPress}
        />
      )}
    >
      {(close) => (
        <View role="menu">
          {items.map(
            (item) =>
              item && (
                <Touchable
                  key={item.label}
                  role="menuitem"
                  onPress={() => {
                    close();
                    item.onPress();
                  }}
                  style={styles.item}
                >
                  <Icon name={item.icon} tone="muted" />
                  <AppText variant="label" style={styles.label}>
                    {item.label}
                  </AppText>
                </Touchable>
              ),
          )}
        </View>
      )}
    </PopUp>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Layout.gap,
    paddingHorizontal: Layout.gutter,
    paddingVertical: 8,
  },
  label: { flexShrink: 1 },
});
