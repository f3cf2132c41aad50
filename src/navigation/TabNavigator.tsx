import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs'
import type { LucideIcon } from 'lucide-react-native'
import Flag from 'lucide-react-native/icons/flag'
import Settings2 from 'lucide-react-native/icons/settings-2'
import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'
import { useIsWide } from '@/hooks/useIsWide'
import { OVERLAY_LISTENERS } from '@/hooks/useOverlays'
import { RunnersScreen } from '@/screens/RunnersScreen'
import { LATER_SCREENS } from './laterScreens'
import { PillTabBar } from './PillTabBar'
import type { TabParams } from './routes'
import { SideTabBar } from './SideTabBar'
import { onStage } from './Stage'

const Tab = createBottomTabNavigator<TabParams>()

function tabOptions(title: string, Drawing: LucideIcon): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color, size }) => <Drawing color={color} size={size} /> }
}

export function TabNavigator(): ReactNode {
  const isWide = useIsWide()
  return (
    <Tab.Navigator
      tabBar={(props) => (isWide ? <SideTabBar {...props} /> : <PillTabBar {...props} />)}
      screenLayout={onStage}
      screenListeners={OVERLAY_LISTENERS}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      <Tab.Screen name="Runners" component={RunnersScreen} options={tabOptions('Runners', Users)} />
      <Tab.Screen
        name="RaceInfo"
        getComponent={LATER_SCREENS.RaceInfo}
        // Its top is the slowest to draw, so that is done once the first screen has settled.
        options={{ ...tabOptions('Race info', Flag), lazy: false }}
      />
      <Tab.Screen
        name="Settings"
        getComponent={LATER_SCREENS.Settings}
        options={tabOptions('Settings', Settings2)}
      />
    </Tab.Navigator>
  )
}
