import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { Fonts } from '../constants/Typography';
import type { Services } from '../services/startServices';

const fonts = {
  [Fonts.regular]: Inter_400Regular,
  [Fonts.medium]: Inter_500Medium,
  [Fonts.semibold]: Inter_600SemiBold,
  ...MaterialCommunityIcons.font,
};

/** The services, once they and the fonts are ready. Until then the splash screen stays. */
export function useStartup(starting: Promise<Services>): Services | undefined {
  const [fontsLoaded, fontError] = useFonts(fonts);
  const [outcome, setOutcome] = useState<{ services?: Services; error?: Error }>({});
  const services = fontsLoaded || fontError ? outcome.services : undefined;

  useEffect(() => {
    starting.then(
      (started) => setOutcome({ services: started }),
      (error: Error) => setOutcome({ error }),
    );
  }, [starting]);
  useEffect(() => services?.platform.splash.hide(), [services]);

  if (outcome.error) throw outcome.error;
  return services;
}
