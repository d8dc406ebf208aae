import { DarkTheme, DefaultTheme, NavigationContainer, type NavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useMemo, type Ref } from 'react';

import type { RouteParams, Stage } from '../features/common/feature';
import { MediaHost } from '../features/media/MediaHost';
import { useAppSelector } from '../sync/hooks';
import type { AppState } from '../sync/types';
import { SheetHost } from '../ui/sheets/SheetHost';
import { useColors, useTheme } from '../ui/theme';
import { AccountLoadingScreen } from './AccountLoadingScreen';
import { features } from './features';

const Stack = createNativeStackNavigator<RouteParams>();

function selectStage({ account }: AppState): Stage | 'restoring' | 'loadingAccount' {
  if (!account.isRestored) return 'restoring';
  if (!account.token) return 'signedOut';
  if (!account.me) return 'loadingAccount';
  return account.me.member ? 'member' : 'withoutOrg';
}

function useNavigationTheme() {
  const { scheme } = useTheme();
  const { surface } = useColors();
  return useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: surface } };
  }, [scheme, surface]);
}

export function RootNavigator({ navigationRef }: { navigationRef?: Ref<NavigationContainerRef<RouteParams>> }) {
  const stage = useAppSelector(selectStage);
  const theme = useNavigationTheme();

  useEffect(() => {
    if (stage !== 'restoring') hideSplashScreen();
  }, [stage]);

  if (stage === 'restoring') return null;
  if (stage === 'loadingAccount') return <AccountLoadingScreen />;
  const screens = features
    .flatMap((feature) => feature.screens ?? [])
    .filter(({ stages = ['member'] }) => stages.includes(stage));
  // The key discards the screens and sheets of the previous stage.
  return (
    <NavigationContainer key={stage} ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <MediaHost>
        <SheetHost>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {screens.map(({ name, component, options }) => (
              <Stack.Screen key={name} name={name} component={component} options={options} />
            ))}
          </Stack.Navigator>
          {features.map((feature, index) => {
            const Effects = stage === 'member' ? feature.MemberEffects : feature.NonMemberEffects;
            return Effects && <Effects key={index} />;
          })}
        </SheetHost>
      </MediaHost>
    </NavigationContainer>
  );
}
