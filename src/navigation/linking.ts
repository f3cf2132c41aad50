import type { LinkingOptions } from '@react-navigation/native'
import type { StackParams } from './routes'

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['cheerstop://'],
  config: {
    // Puts the tabs under any screen that a link opens, so Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      WelcomeLocation: 'welcome/location',
      WelcomeAlerts: 'welcome/alerts',
      Tabs: { screens: { Runners: '', RaceInfo: 'info', Settings: 'settings' } },
      RunnerForm: 'add',
      Dashboard: 'runner/:runnerId',
      Spot: 'runner/:runnerId/spot/:spotId',
      DayPlan: 'plan',
      About: 'about',
    },
  },
}
