import { fireEvent, screen } from '@testing-library/react-native'
import { HOUR, MINUTE } from '@/domain/time'
import { storage } from '@/services/storage'
import { tap, wait } from '../setup/harness'
import {
  buttons,
  expectSentence,
  expectText,
  openDashboard,
  restart,
  rowOf,
  setAppState,
} from '../support/dashboardScreens'
import { at, JANUARY } from '../support/raceDay'

async function rehearse(now = JANUARY) {
  await openDashboard(now)
  await tap(/^Rehearse race day/)
}

async function scrubTo(clock) {
  fireEvent(
    screen.getByLabelText('Rehearsal time'),
    'valueChange',
    (at(clock) - at('8:45')) / MINUTE,
  )
  await wait()
}

it('plays race morning fast, and stands still in the background', async () => {
  await rehearse()
  expectSentence(/^Leave by 9:20 AM, in 35 min/)
  await tap('Play')
  await wait(5000)
  expectSentence(/^Leave by 9:20 AM, in 25 min/)
  await setAppState('background')
  await wait(5000)
  await setAppState('active')
  expectText('Rehearsal · 8:55 AM')
})

it('takes a sighting back when the clock goes back before it', async () => {
  await rehearse()
  await scrubTo('10:19')
  await tap(/^I saw them pass here/)
  expect(rowOf('Bay Ridge')).toMatch(/Seen/)
  await scrubTo('9:00')
  expect(rowOf('Bay Ridge')).toMatch(/Reachable/)
})

it('saves nothing, and leaves no Undo behind', async () => {
  await rehearse()
  const before = await storage.read()
  await scrubTo('10:19')
  await tap(/^I saw them pass here/)
  expect(buttons('Undo')).toHaveLength(1)
  await tap('End rehearsal')
  expectSentence(/^Leave by 9:20 AM on Sunday, November 7, in 304 days/)
  expect([buttons('Undo'), await storage.read()]).toEqual([[], before])
})

it('ends when race day begins, and is not offered on it', async () => {
  await rehearse(Date.parse('2027-11-06T23:30-04:00'))
  await wait(HOUR)
  expect(buttons(/rehears/i)).toEqual([])
  await restart(at('10:00'))
  expect(buttons(/rehears/i)).toEqual([])
})
