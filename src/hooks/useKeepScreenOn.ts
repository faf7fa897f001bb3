import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { usePreference } from './usePreference';

export function useKeepScreenOn() {
  const { screenLock } = useServices().platform;
  const wanted = usePreference('keepScreenOn');
  useEffect(() => (wanted ? screenLock.keepAwake('display') : undefined), [screenLock, wanted]);
}
