import { SECOND } from '@sunberth/core/clock';
import { createContext, use, useCallback, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { AppText } from '../components/ui/AppText';
import { Layout } from '../constants/Layout';

const NoticeContext = createContext<(text: string) => void>(() => undefined);

/** Shows a passing message at the foot of the screen. It outlasts navigation. */
export const useNotice = () => use(NoticeContext);

export function NoticeProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [notice, setNotice] = useState({ text: '', count: 0, visible: false });
  const show = useCallback((text: string) => {
    setNotice(({ count }) => ({ text, count: count + 1, visible: true }));
    AccessibilityInfo.announceForAccessibility(text);
  }, []);
  const hide = () => setNotice((shown) => ({ ...shown, visible: false }));

  return (
    <NoticeContext value={show}>
      {children}
      {/* It stays mounted, since it learns of the keyboard only as that opens. */}
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        {notice.visible && (
          <Snackbar
            key={notice.count}
            visible
            role="alert"
            duration={7 * SECOND}
            onDismiss={hide}
            icon="close"
            onIconPress={hide}
            iconAccessibilityLabel={t('action.close')}
            wrapperStyle={styles.wrapper}
            style={styles.bar}
          >
            <AppText tone="card">{notice.text}</AppText>
          </Snackbar>
        )}
      </KeyboardAvoidingView>
    </NoticeContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  bar: { borderRadius: Layout.listRadius },
  wrapper: { position: 'relative', maxWidth: Layout.columnWidth, alignSelf: 'center' },
});
