// The website runs a screen's code when its function here is first called: see metro.config.js.
import { useEffect, type ComponentType } from 'react'
import { AboutScreen } from '@/screens/AboutScreen'
import { DashboardScreen } from '@/screens/DashboardScreen'
import { DayPlanScreen } from '@/screens/DayPlanScreen'
import { RaceInfoScreen } from '@/screens/RaceInfoScreen'
import { RunnerFormScreen } from '@/screens/RunnerFormScreen'
import { SettingsScreen } from '@/screens/SettingsScreen'
import { SpotScreen } from '@/screens/SpotScreen'

/** After the first screen is painted, and before anyone has read it. */
const WAIT_MILLISECONDS = 300

/** Each `getComponent` of the screens that a start does not show. */
export const LATER_SCREENS = {
  Dashboard: () => DashboardScreen,
  RunnerForm: () => RunnerFormScreen,
  Spot: () => SpotScreen,
  DayPlan: () => DayPlanScreen,
  RaceInfo: () => RaceInfoScreen,
  Settings: () => SettingsScreen,
  About: () => AboutScreen,
} satisfies Record<string, () => ComponentType>

/** Loads them ahead, so that no tap has to. */
export function useLoadLaterScreens(): void {
  useEffect(() => {
    const loadAll = (): void => Object.values(LATER_SCREENS).forEach((load) => load())
    const timer = setTimeout(loadAll, WAIT_MILLISECONDS)
    return () => clearTimeout(timer)
  }, [])
}
