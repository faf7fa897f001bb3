import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';

/** Puts buttons at the right of this screen's header. Memoise `actions`. */
export function useHeaderActions(actions: ReactNode) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => actions });
  }, [navigation, actions]);
}
