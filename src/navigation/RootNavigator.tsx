import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'
import { palettes, type Scheme } from '@/constants/theme'
import { useScheme } from '@/hooks/useColors'
import { OVERLAY_LISTENERS } from '@/hooks/useOverlays'
import { WELCOME_PAGES, WelcomeScreen } from '@/screens/WelcomeScreen'
import { PRESENTATION } from './Curtain'
import { LATER_SCREENS, useLoadLaterScreens } from './laterScreens'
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
  useLoadLaterScreens()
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
              getComponent={LATER_SCREENS.RunnerForm}
              options={({ route }) => ({
                title: route.params?.runnerId ? 'Edit runner' : 'Add runner',
              })}
            />
            <Stack.Screen
              name="Dashboard"
              getComponent={LATER_SCREENS.Dashboard}
              options={{ title: 'Runner' }}
            />
            <Stack.Screen
              name="Spot"
              getComponent={LATER_SCREENS.Spot}
              options={{ title: 'Spot' }}
            />
            <Stack.Screen
              name="DayPlan"
              getComponent={LATER_SCREENS.DayPlan}
              options={{ title: 'Plan my day' }}
            />
            <Stack.Screen
              name="About"
              getComponent={LATER_SCREENS.About}
              options={{ title: 'About' }}
            />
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
