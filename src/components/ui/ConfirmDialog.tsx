import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { Layout } from '../../constants/Layout';
import { useColors } from '../../context/ThemeContext';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';

interface Props extends PropsWithChildren {
  title: string;
  text?: string;
  confirmLabel: string;
  /** Null leaves the button out, for a dialog that only tells. */
  cancelLabel?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
  destructive?: boolean;
  busy?: boolean;
  confirmDisabled?: boolean;
}

/** iOS drops a modal that opens in the same frame in which another one closes. */
function useNextFrame() {
  const [reached, setReached] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setReached(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return reached;
}

/** Open for as long as it is mounted. A tap beside it does nothing, so typed text is not lost. */
export function ConfirmDialog(props: Props) {
  const { title, text, confirmLabel, cancelLabel, onConfirm, onCancel, children } = props;
  const { t } = useTranslation();
  const borderColor = useColors().line;
  return (
    // The modal gives Paper's dialog what it lacks: a role, a name, held focus and a keyboard inset.
    <Modal
      visible={useNextFrame()}
      transparent
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Dialog
            visible
            dismissable={false}
            onDismiss={onCancel}
            style={[styles.dialog, { borderColor }]}
          >
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <AppText variant="heading" role="heading" aria-level={2}>
                {title}
              </AppText>
              {text !== undefined && <AppText>{text}</AppText>}
              {children}
            </ScrollView>
            <View style={styles.actions}>
              {cancelLabel !== null && (
                <ActionButton
                  kind="plain"
                  label={cancelLabel ?? t('action.cancel')}
                  onPress={onCancel}
                  style={styles.action}
                />
              )}
              <ActionButton
                label={confirmLabel}
                onPress={onConfirm}
                destructive={props.destructive}
                busy={props.busy}
                disabled={props.confirmDisabled}
                style={styles.action}
              />
            </View>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 440,
    maxHeight: '90%',
    borderWidth: 1,
    borderRadius: Layout.cardRadius,
  },
  content: { gap: Layout.gap, paddingHorizontal: 20, paddingBottom: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 8, padding: Layout.gutter },
  action: { flexGrow: 1, maxWidth: '100%' },
});
