import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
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
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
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
