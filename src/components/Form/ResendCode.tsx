import { useTranslation } from 'react-i18next';
import { useNotice } from '../../context/NoticeContext';
import { ActionButton } from '../ui/ActionButton';
import { useAttempt } from './useAttempt';

export function ResendCode({ send }: { send: () => Promise<void> }) {
  const { t } = useTranslation('account');
  const notice = useNotice();
  const attempt = useAttempt(() => send().then(() => notice(t('code.resent'))));
  return <ActionButton kind="plain" label={t('code.resend')} {...attempt} />;
}
