import { useNavigation, useRouter } from 'expo-router';
import { useCallback } from 'react';

/**
 * Returns a function that leaves this screen: back, or to the start when a link opened it. Once the
 * user has left, it does nothing, so that a slow save cannot close the screen they are on by then.
 */
export function useGoBack() {
  const router = useRouter();
  const navigation = useNavigation();
  return useCallback(() => {
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }, [navigation, router]);
}
