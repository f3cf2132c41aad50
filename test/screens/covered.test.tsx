import { act, screen } from '@testing-library/react-native'
import { TAB_ROLE } from '@/constants/platform'
import { SECOND } from '@/domain/time'
import { edit } from '@/stores/userDataStore'
import { launchApp, tap, wait } from '../setup/harness'
import { aRunner, JANUARY, someData } from '../support/raceDay'

const HIDDEN = { hidden: true }

const rename = (name) => act(() => edit((data) => ({ ...data, runners: [aRunner({ name })] })))
const waveWith = (name, options) => screen.queryByLabelText(`Wave 2, 9:45 AM, ${name}`, options)

beforeEach(() => launchApp({ data: someData({ runners: [aRunner()] }), now: JANUARY }))

it('draws only the top of Race info ahead, after the start and out of reach', async () => {
  expect(waveWith('Maya', HIDDEN)).toBeNull()
  await wait(SECOND)
  await wait(SECOND)
  expect(waveWith('Maya', HIDDEN)).not.toBeNull()
  expect(waveWith('Maya')).toBeNull()
  expect(screen.getAllByTestId('guide-block', HIDDEN)).toHaveLength(2)
})

it('brings a covered screen each change a moment late', async () => {
  await wait(SECOND)
  for (const name of ['Zoe', 'Ana']) {
    rename(name)
    expect(screen.getByText(name)).toBeOnTheScreen()
    expect(waveWith(name, HIDDEN)).toBeNull()
    await wait(SECOND)
    expect(waveWith(name, HIDDEN)).not.toBeNull()
  }
})

it('opens a covered screen on the latest change, however recent', async () => {
  await wait(SECOND)
  rename('Zoe')
  await tap('Race info', TAB_ROLE)
  expect(waveWith('Zoe')).toBeOnTheScreen()
})
