import { NICKNAME_MAX, nicknameSchema } from '@sunberth/core/api/devices';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';
import { TextField } from './TextField';

interface Props extends PropsWithChildren {
  title: string;
  name: string;
  onSave: (name: string) => void;
  onClose: () => void;
  saveDisabled?: boolean;
}

/** Asks for the name of a device, a channel or a rig. Further choices are its children. */
export function NameDialog({ title, name, onSave, onClose, saveDisabled, children }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState(name);
  const [tried, setTried] = useState(false);
  const checked = nicknameSchema.safeParse(text);

  function save() {
    setTried(true);
    if (!checked.success || saveDisabled) return;
    onSave(checked.data);
    onClose();
  }

  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t('action.save')}
      confirmDisabled={saveDisabled}
      onConfirm={save}
      onCancel={onClose}
    >
      <TextField
        label={t('name.label')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
        error={tried && !checked.success ? t('name.invalid', { most: NICKNAME_MAX }) : undefined}
        autoFocus={!children}
        selectTextOnFocus
      />
      {children}
    </ConfirmDialog>
  );
}
