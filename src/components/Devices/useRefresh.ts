import { useCallback, useState } from 'react';
import { useServices } from '../../context/ServicesContext';

/** Tries both paths again at once: the radios, and the account's list. */
export function useRefresh() {
  const { bluetooth, cloudDevices } = useServices();
  const [refreshing, setRefreshing] = useState(false);
  const refresh = useCallback(() => {
    bluetooth.retryNow();
    setRefreshing(true);
    void cloudDevices.refresh().finally(() => setRefreshing(false));
  }, [bluetooth, cloudDevices]);
  return { refreshing, refresh };
}
