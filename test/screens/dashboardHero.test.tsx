import { screen } from '@testing-library/react-native'
import { MINUTE } from '@/domain/time'
import { navigationRef } from '@/navigation/routes'
import { tap, wait } from '../setup/harness'
import {
  buttons,
  expectSentence,
  expectText,
  openDashboard,
  restart,
  rowOf,
} from '../support/dashboardScreens'
import { aRunner, aSighting, at, JANUARY, someData, startingAt } from '../support/raceDay'

const stopsAt = (...spotIds) => spotIds.map((spotId) => ({ runnerId: 'maya', spotId }))
const inWilliamsburg = (records = {}) =>
  someData({ ...records, whereabouts: { checkIn: { spotId: 'williamsburg', at: at('11:15') } } })

describe('leave by', () => {
  test('gives the minute, the origin, the spot and a sum that can be checked', async () => {
    await openDashboard(at('10:43'))
    expectSentence(
      'Leave by 11:04 AM, in 21 min, from 14 St-Union Sq for Williamsburg, where Maya passes 11:25–11:34 AM.',
    )
    for (const part of ['Train wait 4', 'Ride 9', 'Walk 3', 'Buffer 5']) expectText(part)
    expectText('11:04 + 21 min = 11:25')
    expect(screen.getByRole('img', { name: 'L train' })).toBeOnTheScreen()
    await tap('Details')
    expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(/Wait for Sunday trains\s*4 min/)
  })

  test('counts days before race day, and says which year the waves are from', async () => {
    await openDashboard(JANUARY)
    expectSentence(/^Leave by 9:20 AM on Sunday, November 7, in 304 days,/)
    expectText(/Wave times are from 2026/)
    expect(buttons('On my way')).toHaveLength(0)
  })

  test('turns urgent inside the alert lead', async () => {
    await openDashboard(at('10:58'))
    expect(screen.queryByText('Time to go')).toBeNull()
    await wait(MINUTE)
    expectText('Time to go')
  })

  test('offers the spot whose leave time slipped by', async () => {
    await openDashboard(at('11:10'))
    await tap('Already heading to Williamsburg?')
    expectSentence(/^On the way to Williamsburg/)
    expectText(/It will be tight/)
  })

  test.each([
    ['L08', 'williamsburg', /You start right beside this spot/],
    ['625', 'fifth-ave-96', /No train needed/],
  ])('has words for a trip with no train: %s to %s', async (stationId, spotId, words) => {
    await openDashboard(
      JANUARY,
      someData({ whereabouts: startingAt(stationId), stops: stopsAt(spotId) }),
    )
    expectText(words)
  })
})

describe('on the way', () => {
  test('shows the steps and holds the spot, through a restart, until it is cancelled', async () => {
    await openDashboard(at('11:03'))
    await tap('On my way')
    await restart(at('11:10'))
    expectText('On the way · be there by 11:20 AM')
    expectText('Get off at Bedford Av')
    expect(rowOf('Williamsburg')).toMatch('Reachable, On your way')
    await tap('Cancel trip')
    expect(rowOf('Williamsburg')).toMatch('Too late')
  })

  test('another starting station keeps the spot and changes the steps', async () => {
    await openDashboard(at('11:03'))
    await tap('On my way')
    await tap(/^from 14 St-Union Sq/)
    await tap(/^Grand Central-42 St, Manhattan/)
    expectSentence(/^On the way to Williamsburg/)
    expectText('from Grand Central-42 St')
    expectText('Downtown 4 or 5 train')
  })

  test('"I\'m here" ends the trip, and Undo resumes it', async () => {
    await openDashboard(at('11:03'))
    await tap('On my way')
    await tap("I'm here")
    expectSentence(/^Stay here/)
    await tap('Undo')
    expectSentence(/^On the way to Williamsburg/)
  })
})

describe('at the spot', () => {
  test('says how long to watch, where to stand, what to look for and where to go next', async () => {
    await openDashboard(
      at('11:22'),
      inWilliamsburg({ runners: [aRunner({ lookFor: 'Yellow cap' })] }),
    )
    expectText('Stay here · Williamsburg 11:25–11:34')
    expectText(/^Keep watching until 11:4\d AM$/)
    expectText("Runner's right")
    expectText('Yellow cap')
    expectText('Then Mott Haven')
    expect(screen.queryByText(/^Only if/)).toBeNull()
  })

  test('has the only sighting button, which moves to the footer after a sighting', async () => {
    await openDashboard(at('11:30'), inWilliamsburg())
    expect(buttons(/I saw them pass here/)).toHaveLength(1)
    await tap(/I saw them pass here/)
    expectSentence(/^Leave by .* from Williamsburg /)
    expect(buttons(/I saw them pass here/)).toHaveLength(1)
  })

  test('says that they may be running late once the range is over', async () => {
    await openDashboard(at('11:36'), inWilliamsburg())
    expectText(/Hold your place/)
    expect(rowOf('Williamsburg')).toMatch('May be running late, Reachable, You are here')
  })

  test('a miss can be undone at once, or taken back after a restart', async () => {
    await openDashboard(at('11:36'), inWilliamsburg())
    await tap('I missed them')
    expectSentence(/^Leave by/)
    await tap('Undo')
    await tap('I missed them')
    await restart(at('11:37'))
    expect(rowOf('Williamsburg')).toMatch('Passed, Missed')
    await tap('Take back the miss at Williamsburg')
    expectSentence(/^Stay here/)
  })

  test('a chosen stop that leaves inside the watch window depends on a sighting', async () => {
    await openDashboard(
      at('11:22'),
      inWilliamsburg({ stops: stopsAt('williamsburg', 'east-harlem') }),
    )
    expectText('Then East Harlem')
    expectText('Only if you have seen them by then.')
  })
})

describe('the finish', () => {
  test('acceptance check 6: with nothing reachable, head to the finish area', async () => {
    await openDashboard(at('13:00'))
    expect(buttons(/, Reachable/)).toHaveLength(0)
    expectText('Head to the finish area 1:35–1:55 PM')
    expectText(/You may still see them finish/)
    await tap('On my way')
    expectSentence(/^On the way to Central Park finish/)
  })

  test('says when to meet instead, if the trip cannot make it', async () => {
    await openDashboard(at('13:40'))
    expectText(/too late to see them finish/)
    expectText('2:15–2:45 PM')
    expect(buttons('On my way')).toHaveLength(0)
  })

  test('a finish that was seen gives the time, the sightings and the way to meet', async () => {
    const sightings = [aSighting('bay-ridge', '10:19'), aSighting('finish', '13:50:20')]
    await openDashboard(at('13:55'), someData({ sightings }))
    expectText('Maya finished in 4:05:20')
    expectText('You saw them 2 times')
    expectText('2:20–2:50 PM')
    expectText(/reunion area: West 63rd/)
    expect(buttons(/I saw them pass here/)).toHaveLength(0)
    await tap('After the finish')
    expect(navigationRef.getCurrentRoute().name).toBe('RaceInfo')
  })

  test("a past year's race keeps its date and its estimate, with nobody to meet", async () => {
    await openDashboard(Date.parse('2028-02-01T12:00Z'))
    expectText('Maya likely finished at 1:45 PM')
    expectText('An estimate: about 4 h on Sunday, November 7, 2027.')
    expect(screen.queryByText('Meet them')).toBeNull()
  })
})
