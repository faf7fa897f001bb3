import { useTranslation } from 'react-i18next';
import { useNotice } from '../../context/NoticeContext';
import { useServices } from '../../context/ServicesContext';
import { HeaderMenu } from '../ui/HeaderMenu';
import type { ParameterForm } from './useParameterForm';

export function ParametersMenu({ model, form }: { model: string; form: ParameterForm }) {
  const { t } = useTranslation('parameters');
  const { parameters } = useServices();
  const notice = useNotice();
  const { settings, systemV, undo } = form;
  const subject = { model, systemV, settings };

  async function applyFile() {
    const file = await parameters.pickFile(subject);
    if (!file) return;
    if ('values' in file) form.propose(file.values);
    else form.setStep({ name: 'fileRefused', refusal: file });
  }

  return (
    <HeaderMenu
      items={[
        settings.some(({ key, raw }) => (undo[key] ?? raw) !== raw) && {
          icon: 'undo',
          label: t('menu.undo'),
          onPress: () => form.propose(undo),
        },
        {
          icon: 'file-export-outline',
          label: t('menu.saveFile'),
          onPress: () => void parameters.shareFile(subject).catch(() => notice(t('file.notSaved'))),
        },
        {
          icon: 'file-import-outline',
          label: t('menu.applyFile'),
          onPress: () => void applyFile().catch(() => notice(t('file.notOpened'))),
        },
        {
          icon: 'refresh',
          label: t('menu.readAgain'),
          onPress: () => void parameters.load(form.deviceId),
        },
      ]}
    />
  );
}
