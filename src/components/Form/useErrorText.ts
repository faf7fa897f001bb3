import { isApiError } from '@sunberth/core/api/errors';
import { SECOND } from '@sunberth/core/clock';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';

/** Gives the function that words a failed call to the server in the owner's language. */
export function useErrorText() {
  const { t } = useTranslation(['errors', 'account']);
  const format = useFormat();
  return (error: unknown) => {
    if (!isApiError(error)) return t('internal');
    const { retryAfterS } = error.details;
    return error.code === 'rate_limited' && retryAfterS
      ? t('account:tooManyAttempts', { wait: format.duration(retryAfterS * SECOND) })
      : t(error.code);
  };
}
