import { Linking } from 'react-native';
import { useShowToast } from '@/context/toasts';

/** A tablet has no dialler, and a phone may have no mail app. */
export function useOpenLink(): (url: string) => Promise<void> {
  const showToast = useShowToast();
  return (url) =>
    Linking.openURL(url).catch(() =>
      showToast({ text: 'This device has no app that can open that', isError: true }),
    );
}
