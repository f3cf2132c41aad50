import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'
import { palettes, type Scheme } from '@/constants/theme'
import { useScheme } from '@/hooks/useColors'
import { OVERLAY_LISTENERS } from '@/hooks/useOverlays'
import { AboutScreen } from '@/screens/AboutScreen'
import { DashboardScreen } from '@/screens/DashboardScreen'
import { DayPlanScreen } from '@/screens/DayPlanScreen'
import { RunnerFormScreen } from '@/screens/RunnerFormScreen'
import { SpotScreen } from '@/screens/SpotScreen'
import { WELCOME_PAGES, WelcomeScreen } from '@/screens/WelcomeScreen'
import { PRESENTATION } from './Curtain'
import { linking } from './linking'
import { navigationRef, type StackParams } from './routes'
import { behindCurtain, onStage } from './Stage'
import { TabNavigator } from './TabNavigator'

const Stack = createNativeStackNavigator<StackParams>()

const HOME = { routes: [{ name: 'Tabs' }] }
const DOCUMENT_TITLE = {
  formatter: (options?: { title?: string }): string =>
    options?.title ? `${options.title} · Cheerstop` : 'Cheerstop',
}

function navigationTheme(scheme: Scheme): Theme {
  const colors = { ...DefaultTheme.colors, background: palettes[scheme].page }
  return { ...DefaultTheme, dark: scheme === 'dark', colors }
}

interface RootNavigatorProps {
  onboarded: boolean
  /** Starts at Runners whatever the link, since after a crash the link may lead back to it. */
  startAtHome: boolean
}

/** Every screen is pushed, never presented as a native modal, so overlays stay on top. */
export function RootNavigator({ onboarded, startAtHome }: RootNavigatorProps): ReactNode {
  const scheme = useScheme()
  const theme = navigationTheme(scheme)
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={startAtHome ? HOME : undefined}
      documentTitle={DOCUMENT_TITLE}
    >
      <Stack.Navigator
        screenListeners={OVERLAY_LISTENERS}
        screenLayout={onStage}
        screenOptions={{ headerShown: false, presentation: PRESENTATION }}
      >
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} layout={behindCurtain} />
            <Stack.Screen
              name="RunnerForm"
              component={RunnerFormScreen}
              options={({ route }) => ({
                title: route.params?.runnerId ? 'Edit runner' : 'Add runner',
              })}
            />
            <Stack.Screen
              name="Dashboard"
              component={DashboardScreen}
              options={{ title: 'Runner' }}
            />
            <Stack.Screen name="Spot" component={SpotScreen} options={{ title: 'Spot' }} />
            <Stack.Screen
              name="DayPlan"
              component={DayPlanScreen}
              options={{ title: 'Plan my day' }}
            />
            <Stack.Screen name="About" component={AboutScreen} options={{ title: 'About' }} />
          </>
        ) : (
          WELCOME_PAGES.map(({ name }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={WelcomeScreen}
              options={{ title: 'Welcome' }}
            />
          ))
        )}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
