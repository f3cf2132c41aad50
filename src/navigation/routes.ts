import {
  createNavigationContainerRef,
  useNavigation,
  useRoute,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'

export type TabParams = {
  Runners: undefined
  RaceInfo: { section?: string } | undefined
  Settings: undefined
}

export type StackParams = {
  Welcome: undefined
  WelcomeLocation: undefined
  WelcomeAlerts: undefined
  Tabs: NavigatorScreenParams<TabParams> | undefined
  RunnerForm: { runnerId?: string } | undefined
  Dashboard: { runnerId: string }
  Spot: { runnerId: string; spotId: string }
  DayPlan: undefined
  About: undefined
}

type Params = StackParams & TabParams
type AppNavigation = NativeStackNavigationProp<StackParams>

/** Navigates from outside a screen, as when an alert is tapped. */
export const navigationRef = createNavigationContainerRef<StackParams>()

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>()
}

/** The params of the calling screen: `useParams<'Spot'>()`. */
export function useParams<Name extends keyof Params>(): Params[Name] {
  return useRoute<RouteProp<Params>>().params as Params[Name]
}
