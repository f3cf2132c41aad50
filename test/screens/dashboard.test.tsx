import { screen } from '@testing-library/react-native'
import { setStringAsync } from 'expo-clipboard'
import { openBrowserAsync } from 'expo-web-browser'
import { LINKS } from '@/data/links'
import { SECOND } from '@/domain/time'
import { navigationRef } from '@/navigation/routes'
import { tap, wait } from '../setup/harness'
import {
  buttons,
  expectSentence,
  expectText,
  openDashboard,
  rowOf,
  setAppState,
} from '../support/dashboardScreens'
import { aRunner, aSighting, at, JANUARY, someData } from '../support/raceDay'

describe('around the hero card', () => {
  test('the goal gives way to the real pace after a sighting', async () => {
    await openDashboard(at('10:19'))
    expectText('Wave 2 · goal 4:00 · 9:09/mi')
    expectText('About mile 3.7 · estimated')
    await tap('I saw them pass here, Bay Ridge')
    expectText('Real pace 9:25/mi · finish 1:43–2:00')
    expectText('About mile 3.6 · estimated')
  })

  test('acceptance check 10: a bib opens the tracker, and is copied for it', async () => {
    jest.mocked(openBrowserAsync).mockResolvedValue({ type: 'opened' })
    await openDashboard(JANUARY, someData({ runners: [aRunner({ bib: '12345' })] }))
    await tap('Track officially')
    expect(jest.mocked(openBrowserAsync).mock.lastCall[0]).toBe(LINKS.tracker)
    expect(setStringAsync).toHaveBeenCalledWith('12345')
  })

  test('acceptance check 10: without a bib there is no tracker button', async () => {
    await openDashboard(JANUARY)
    expect(buttons('Add a split')).toHaveLength(1)
    expect(buttons('Track officially')).toHaveLength(0)
  })

  test('the pencil opens the form for this runner', async () => {
    await openDashboard(JANUARY)
    await tap('Edit runner')
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'RunnerForm',
      params: { runnerId: 'maya' },
    })
  })

  test('a runner who is gone leaves a way back', async () => {
    await openDashboard(JANUARY, someData({ runners: [] }))
    await tap('Back to Runners')
    expect(navigationRef.getCurrentRoute().name).toBe('Runners')
  })
})

describe('the spots', () => {
  test('all twelve show their range and state, and open on a tap', async () => {
    await openDashboard(at('10:43'))
    expect(buttons(/, Mile \d/)).toHaveLength(12)
    expect(['Bay Ridge', 'Sunset Park', 'Williamsburg'].map(rowOf)).toEqual([
      'Bay Ridge, Mile 3.6 · 10:16–10:20, Passed',
      'Sunset Park, Mile 5.3 · 10:32–10:36, May be running late, Too late',
      'Williamsburg, Mile 11.4 · 11:25–11:34, Reachable, Leave 11:04',
    ])
    await tap(/^Harlem, Mile/)
    expect(navigationRef.getCurrentRoute().params).toEqual({ runnerId: 'maya', spotId: 'harlem' })
  })

  test('a seen spot can be edited, and those behind it say about when', async () => {
    await openDashboard(at('11:00'), someData({ sightings: [aSighting('atlantic', '10:58')] }))
    expect(rowOf('Bay Ridge')).toBe('Bay Ridge, Mile 3.6 · about 10:19, Passed')
    expect(rowOf('Atlantic Avenue')).toMatch('10:58, Seen, You are here')
    await tap('Edit the sighting at Atlantic Avenue')
    expectText('Edit sighting')
  })

  test('a chosen stop takes the hero card until it is cleared', async () => {
    await openDashboard(at('10:43'))
    await tap('Stop at Harlem', 'checkbox')
    expectSentence(/ for Harlem, /)
    await tap('Clear 1 stop')
    expectSentence(/ for Williamsburg, /)
    await tap('Undo')
    expect(screen.getByRole('checkbox', { name: 'Stop at Harlem' })).toBeChecked()
    await tap('Stop at Harlem', 'checkbox')
    expectSentence(/ for Williamsburg, /)
  })
})

describe('recalculating', () => {
  test('the countdown moves on the minute, and a spot holds through its leave minute', async () => {
    await openDashboard(at('11:03:40'))
    expectSentence(/^Leave by 11:04 AM, in 1 min,/)
    await wait(20 * SECOND)
    expectSentence(/^Leave by 11:04 AM, now,/)
    await wait(59 * SECOND)
    expectText('Leave by 11:04 AM')
    await wait(2 * SECOND)
    expect(rowOf('Williamsburg')).toMatch('Too late')
  })

  test('coming back to the app catches up at once', async () => {
    await openDashboard(at('10:43'))
    await setAppState('background')
    jest.setSystemTime(at('10:55:30'))
    await setAppState('active')
    expectSentence(/^Leave by 11:04 AM, in 9 min,/)
  })
})
