import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet } from 'react-native';
import { Menu } from 'react-native-paper';
import { Layout } from '../../constants/Layout';
import { useColors } from '../../context/ThemeContext';

interface Props {
  button: (props: { onPress: () => void; 'aria-expanded': boolean }) => ReactNode;
  children: (close: () => void) => ReactNode;
  minWidth?: number;
}

/** A button, and the list that opens under it. */
export function PopUp({ button, children, minWidth }: Props) {
  const { t } = useTranslation();
  const borderColor = useColors().line;
  const [isOpen, setIsOpen] = useState(false);
  const close = useCallback(() => setIsOpen(false), []);

  // Paper closes the list on Android's back button, but lets the same press leave the screen too.
  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => listening.remove();
  }, [isOpen, close]);

  function open() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  const anchor = button({ onPress: open, 'aria-expanded': isOpen });
  if (!isOpen) return anchor;
  return (
    <Menu
      visible
      anchor={anchor}
      anchorPosition="bottom"
      // The app draws from edge to edge, so the button's position already counts the status bar.
      statusBarHeight={0}
      onDismiss={close}
      overlayAccessibilityLabel={t('action.close')}
      contentStyle={[styles.list, { borderColor, minWidth }]}
    >
      {children(close)}
    </Menu>
  );
}

const styles = StyleSheet.create({
  list: { borderWidth: 1, borderRadius: Layout.listRadius, maxWidth: 300 },
});
