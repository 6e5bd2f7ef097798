import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastView } from '@/components/ui/ToastView';
import { useTheme } from '@/context/appearance';
import { Toasts } from '@/context/toasts';

/** What every screen stands on: fonts, gestures, the keyboard, the status bar and toasts. */
export function Shell({ children }: { children: ReactNode }): ReactNode {
  const { scheme } = useTheme();
  const [hasFonts, fontError] = useFonts({
    Figtree_400Regular,
    Figtree_600SemiBold,
    Figtree_700Bold,
    ...Ionicons.font,
  });
  const isReady = hasFonts || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <Toasts>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          {children}
          <ToastView />
        </Toasts>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
