import { useState } from 'react';
import { useNotice } from '../../context/NoticeContext';
import { useErrorText } from './useErrorText';

/** The props of a button that calls the server. A failure shows as a passing notice. */
export function useAttempt(work: () => Promise<unknown>) {
  const notice = useNotice();
  const errorText = useErrorText();
  const [busy, setBusy] = useState(false);

  function onPress() {
    setBusy(true);
    work()
      .catch((error: unknown) => notice(errorText(error)))
      .finally(() => setBusy(false));
  }
  return { busy, onPress };
}
