import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { Menu } from 'react-native-paper';
import { Layout } from '../../constants/Layout';
import { useColors } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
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
  const borderColor = useColors().line;
  const [open, setOpen] = useState(false);

  // Paper closes the menu on Android's back button, but lets the same press leave the screen too.
  useEffect(() => {
    if (!open || Platform.OS !== 'android') return;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      setOpen(false);
      return true;
    });
    return () => listening.remove();
  }, [open]);

  const anchor = (
    <IconButton
      icon={icon}
      tone="onHeader"
      label={label ?? t('action.more')}
      onPress={() => setOpen(true)}
    />
  );
  if (!open) return anchor;

  const choose = (item: MenuItem) => {
    setOpen(false);
    item.onPress();
  };
  return (
    <Menu
      visible
      anchor={anchor}
      anchorPosition="bottom"
      onDismiss={() => setOpen(false)}
      overlayAccessibilityLabel={t('action.close')}
      contentStyle={[styles.menu, { borderColor }]}
    >
      <View role="menu">
        {items.map(
          (item) =>
            item && (
              <Touchable
                key={item.label}
                role="menuitem"
                onPress={() => choose(item)}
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
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: { borderWidth: 1, borderRadius: Layout.listRadius, maxWidth: 300 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Layout.gap,
    paddingHorizontal: Layout.gutter,
    paddingVertical: 8,
  },
  label: { flexShrink: 1 },
});
