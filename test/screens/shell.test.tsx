import { getStateFromPath } from '@react-navigation/native'
import { screen } from '@testing-library/react-native'
import { TAB_ROLE } from '@/constants/platform'
import { FRESH_DATA } from '@/domain/records'
import { linking } from '@/navigation/linking'
import { navigationRef } from '@/navigation/routes'
import { currentData } from '@/stores/userDataStore'
import { launchApp, tap } from '../setup/harness'

jest.mock('@/screens/AboutScreen', () => ({
  AboutScreen: () => {
    throw new Error('A broken screen')
  },
}))

const data = {
  ...FRESH_DATA,
  settings: { ...FRESH_DATA.settings, onboarded: true, leadMinutes: 9 },
}

it('opens a fresh install on the welcome screen', async () => {
  await launchApp()
  expect(navigationRef.getCurrentRoute().name).toBe('Welcome')
})

it('moves between the tabs', async () => {
  await launchApp({ data })
  expect(screen.getByRole(TAB_ROLE, { selected: true })).toHaveTextContent('Runners')
  await tap('Race info', TAB_ROLE)
  expect(navigationRef.getCurrentRoute().name).toBe('RaceInfo')
})

it.each([
  ['/about', 'About'],
  ['/add', 'RunnerForm'],
  ['/plan', 'DayPlan'],
  ['/runner/maya', 'Dashboard'],
  ['/runner/maya/spot/williamsburg', 'Spot'],
])('puts the tabs beneath a link to %s', (path, name) => {
  const { routes } = getStateFromPath(path, linking.config)
  expect(routes.map((route) => route.name)).toEqual(['Tabs', name])
})

it('leads from a crash back to Runners, with the data intact', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {})
  await launchApp({ data, route: ['About'] })
  await tap('Back to Runners')
  expect(screen.getByRole(TAB_ROLE, { selected: true })).toHaveTextContent('Runners')
  expect(currentData().settings).toEqual(data.settings)
  logged.mockRestore()
})
