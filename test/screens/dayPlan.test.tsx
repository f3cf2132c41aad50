import { fireEvent, screen } from '@testing-library/react-native'
import { Share } from 'react-native'
import * as search from '@/domain/dayPlan/search'
import { MINUTE } from '@/domain/time'
import { currentData } from '@/stores/userDataStore'
import { sampleData } from '../../dev/sampleData'
import { launchApp, tap, wait } from '../setup/harness'
import { following, twoRunners } from '../support/dayPlans'
import { at, JANUARY } from '../support/raceDay'

jest.mock('@/domain/dayPlan/search', () => ({
  searchStops: jest.fn(jest.requireActual('@/domain/dayPlan/search').searchStops),
}))

const searches = () => jest.mocked(search.searchStops).mock.calls.length
const nextFrame = () => wait(20)
const settle = () => wait(50)

async function openPlan(data, now = JANUARY) {
  await launchApp({ data, now, route: ['DayPlan'] })
  await settle()
}

it('plans from the Runners tab, and the plan can be followed, dropped and taken back', async () => {
  await launchApp({ data: twoRunners(), now: JANUARY })
  await settle()
  await tap(/See both runners, 6 times in all/)
  await settle()
  expect(screen.getByText('Leave by 9:20 AM')).toBeOnTheScreen()
  expect(
    screen.getByRole('button', { name: 'Jonas at Bay Ridge, 10:57–11:01 AM' }),
  ).toBeOnTheScreen()

  await tap('Follow this plan')
  expect(currentData().stops).toEqual(following(twoRunners()).stops)
  expect(screen.getByText('Following · 5 stops')).toBeOnTheScreen()
  await tap('Drop your plan')
  expect(currentData().stops).toEqual([])
  await tap('Undo')
  expect(currentData().stops).toHaveLength(6)
})

it('shows a choice before the search for it ends, and says why a pin cannot work', async () => {
  await openPlan(twoRunners({ stepFree: true }))
  await tap(/^Your choices/)
  const before = searches()
  fireEvent.press(screen.getByRole('checkbox', { name: 'Pin Bay Ridge' }))
  expect(screen.getByRole('checkbox', { name: 'Pin Bay Ridge' })).toBeChecked()
  expect(screen.getByText('Follow this plan', { hidden: true })).toBeDisabled()
  expect(searches()).toBe(before)
  await nextFrame()
  await settle()
  expect(screen.getAllByText("Its station isn't fully step-free.")[0]).toBeOnTheScreen()
})

it('keeps stops that were chosen by hand until the best plan is followed', async () => {
  const stops = [{ runnerId: 'maya', spotId: 'harlem' }]
  await openPlan(twoRunners({}, { stops }))
  expect(screen.getByText('See Maya once')).toBeOnTheScreen()
  await tap('Best from here', 'radio')
  expect(currentData().stops).toEqual(stops)
  await tap('Follow this plan')
  expect(currentData().stops).toHaveLength(6)
})

it.each([
  ['before race day', JANUARY, undefined],
  ['behind a dashboard', at('9:00'), ['Dashboard', { runnerId: 'maya' }]],
])('does not search again each minute %s', async (_, now, route) => {
  await launchApp({ data: twoRunners(), now, route })
  await settle()
  const before = searches()
  await wait(2 * MINUTE)
  await settle()
  expect([before > 0, searches()]).toEqual([true, before])
})

it('says on the dashboard which stop the clock has cost, and repairs the plan', async () => {
  await launchApp({
    data: following(twoRunners()),
    now: at('9:20'),
    route: ['Dashboard', { runnerId: 'jonas' }],
  })
  expect(screen.queryByText(/out of reach/)).toBeNull()
  await wait(MINUTE)
  expect(screen.getByText('Maya at Bay Ridge is out of reach')).toBeOnTheScreen()
  await tap('See the best plan from here')
  await settle()
  await tap('Follow this plan')
  expect(screen.queryByText(/out of reach/)).toBeNull()
  // The dashboard underneath follows a moment later.
  await wait(1000)
  expect(screen.queryByText(/out of reach/, { hidden: true })).toBeNull()
})

it('asks where the day starts when there is no origin', async () => {
  await openPlan(twoRunners({}, { whereabouts: {} }))
  expect(screen.getByRole('button', { name: 'Choose a starting station' })).toBeOnTheScreen()
})

it('asks which of nine runners to plan for, and takes at most eight', async () => {
  const data = sampleData(9)
  await openPlan(data)
  await tap('Pick runners')
  for (const { name } of data.runners) await tap(new RegExp(name), 'switch')
  expect(screen.getByRole('switch', { name: /Wei/ })).not.toBeChecked()
  expect(currentData().dayChoices.runnerIds).toHaveLength(8)
})

it('shares the whole plan with the family, and a note with a runner', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  await openPlan(twoRunners())
  for (const row of [/^Family and friends/, /Tell Maya/]) {
    await tap('Share the plan')
    await tap(row)
  }
  expect(share.mock.calls.map(([{ message }]) => message)).toEqual([
    expect.stringMatching(/^Our marathon plan for Sunday, November 7/),
    expect.stringMatching(/Mile 3\.6: Fourth Avenue .* on your right \(east side\)\.$/),
  ])
})
