import { SplashScreen, Stack, useSegments } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppOpenEvent } from '../features/analytics/use-app-open-event';
import { LanguagePicker } from '../features/onboarding/language-picker';
import { PermissionsPrimer } from '../features/onboarding/permissions-primer';
import { useSetting } from '../features/settings/use-setting';
import { useTheme } from '../ui/theme';
import { Deferred, useDeferredLoading } from './deferred';

function MainNavigator() {
  const { colors, reduceMotion } = useTheme();
  const hasTabBar = useSegments()[0] === '(tabs)';
  useAppOpenEvent();
  return (
    <>
      <Stack
        screenOptions={{
          headerShown: false,
          // From iOS 26, any rightward drag would go back, even one on the map or the seek bar.
          fullScreenGestureEnabled: false,
          animation: reduceMotion ? 'none' : 'default',
          contentStyle: { backgroundColor: colors.background },
        }}
      />
      {!hasTabBar && <Deferred name="NarrationBar" />}
      <Deferred name="AppOverlays" />
    </>
  );
}

/** Onboarding is not a route, so a link that opened the app is still followed afterwards. */
const STEP_SCREENS = { language: LanguagePicker, permissions: PermissionsPrimer, done: MainNavigator };

export function RootLayout() {
  const { colors } = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const StepScreen = STEP_SCREENS[useSetting('onboardingStep')];
  useDeferredLoading();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <KeyboardAvoidingView
      // An edge-to-edge Android window does not resize for the keyboard. On iOS each scroll view adjusts itself.
      behavior={Platform.OS === 'android' ? 'padding' : undefined}
      style={{
        flex: 1,
        backgroundColor: colors.background,
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      <StatusBar style="auto" />
      <StepScreen />
      <View style={{ height: bottom, backgroundColor: colors.surface }} />
    </KeyboardAvoidingView>
  );
}
