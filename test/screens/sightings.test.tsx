import { screen } from '@testing-library/react-native'
import { notificationAsync } from 'expo-haptics'
import { DAY, MINUTE, SECOND } from '@/domain/time'
import { currentData } from '@/stores/userDataStore'
import { launchApp, pickTime, tap, wait } from '../setup/harness'
import { aRunner, aSighting, at, JANUARY, someData } from '../support/raceDay'
import { expectText, openDashboard, restart, saved, sawThem } from '../support/sightingScreens'

async function changeSpot(name) {
  await tap('Change spot')
  await tap(new RegExp(name), 'radio')
}

const expectBarToName = (spot) =>
  expect(screen.getByRole('button', { name: `I saw them pass here, ${spot}` })).toBeOnTheScreen()

describe('one tap', () => {
  it('records the second of the tap, says what changed, and can be undone', async () => {
    await openDashboard('10:36')
    await wait(20_000)
    expectBarToName('Sunset Park')
    await sawThem()
    expect(saved()).toEqual({ 'sunset-park': at('10:36:20') })
    expect(notificationAsync).toHaveBeenCalledTimes(1)
    expectText(
      /^Seen at Sunset Park, 10:36 AM. Pace 9:40\/mi, 3 min behind goal. Leave by \d+:\d\d AM for/,
    )
    await tap('Undo')
    expect(saved()).toEqual({})
  })

  it('adds nothing for a double tap, and survives a restart', async () => {
    await openDashboard('10:36')
    await sawThem()
    await wait(200)
    await sawThem()
    expectText('Undo')
    await wait(30_000)
    await sawThem()
    expectText('The Sunset Park sighting is already saved.')
    expect(notificationAsync).toHaveBeenCalledTimes(1)
    await restart()
    expect(currentData().sightings).toMatchObject([{ spotId: 'sunset-park', seenAt: at('10:36') }])
  })

  it('holds a changed spot through a double tap, then names the trip again', async () => {
    const from = { kind: 'station', stationId: '635' }
    const heading = {
      spotId: 'harlem',
      runnerId: 'maya',
      from,
      leftAt: at('10:30'),
      dueAt: at('11:10'),
    }
    await openDashboard('10:56', {
      whereabouts: { heading, checkIn: { spotId: 'bay-ridge', at: at('10:00') } },
    })
    await changeSpot('Atlantic Avenue')
    await sawThem()
    await sawThem()
    expect(saved()).toEqual({ atlantic: at('10:56') })
    await wait(MINUTE + SECOND)
    expectBarToName('Harlem')
  })

  it.each([
    [JANUARY, /^Maya starts at 9:45 AM on Sunday, November 7. A sighting can't/],
    [at('9:45'), /^Maya starts at 9:45 AM. A sighting can't/],
  ])('is refused outside the race, with the reason (%#)', async (now, reason) => {
    await openDashboard(now)
    await sawThem()
    expectText(reason)
    await tap('OK')
    expect(saved()).toEqual({})
    expect(notificationAsync).not.toHaveBeenCalled()
  })

  it('offers an earlier wave for someone seen before their start', async () => {
    await openDashboard('10:18', { runners: [aRunner({ waveId: '3' })] })
    await sawThem()
    await tap('They started in Wave 2')
    expect([saved(), currentData().runners[0].waveId]).toEqual([{ 'bay-ridge': at('10:18') }, '2'])
  })

  it('is refused from a spot on the day after the race', async () => {
    const route = ['Spot', { runnerId: 'maya', spotId: 'harlem' }]
    await launchApp({ data: someData(), now: at('12:00') + DAY, route })
    await tap('Saw them here')
    expectText(/^Maya raced on Sunday, November 7/)
    expect(saved()).toEqual({})
  })
})

describe('a second sighting at one spot', () => {
  const sightings = [aSighting('sunset-park', '10:34')]

  it('replaces the first, which Undo brings back', async () => {
    await openDashboard('10:37', { sightings })
    await sawThem()
    await tap('Replace with 10:37 AM')
    expect(saved()).toEqual({ 'sunset-park': at('10:37') })
    await tap('Undo')
    expect(currentData().sightings).toEqual(sightings)
  })

  it('moves to another spot with the time of the tap, even after backing out', async () => {
    await openDashboard('11:31', { sightings })
    await sawThem()
    await wait(2 * MINUTE)
    await tap('Keep 10:34 AM')
    expect(currentData().sightings).toEqual(sightings)
    await tap('Review')
    await tap('Choose another spot')
    expect(screen.getByRole('radio', { name: /Williamsburg/ })).toHaveTextContent(/Likely/)
    await tap(/Williamsburg/, 'radio')
    expect(saved()).toEqual({ 'sunset-park': at('10:34'), williamsburg: at('11:31') })
    expectBarToName('Williamsburg')
  })
})

it('asks before dropping a sighting farther along, and Undo restores it', async () => {
  const sightings = [aSighting('clinton-hill', '10:54')]
  await openDashboard('10:57', { sightings })
  await changeSpot('Atlantic Avenue')
  await sawThem()
  expectText(/Clinton Hill at 10:54 AM. Atlantic Avenue comes earlier on the course/)
  await tap('Replace the Clinton Hill sighting')
  expect(saved()).toEqual({ atlantic: at('10:57') })
  await tap('Undo')
  expect(currentData().sightings).toEqual(sightings)
})

it.each([
  ['fast', '10:20'],
  ['slow', '11:20'],
])('confirms a pace that is too %s', async (verdict, clock) => {
  await openDashboard(clock, { sightings: [aSighting('bay-ridge', '10:18')] })
  await changeSpot('Sunset Park')
  await sawThem()
  expectText(`That pace looks too ${verdict}`)
  await tap('Save anyway')
  expect(saved()['sunset-park']).toBe(at(clock))
})

describe('a first sighting that fits a later wave', () => {
  beforeEach(async () => {
    await openDashboard('11:09')
    await changeSpot('Sunset Park')
    await sawThem()
    expectText('Did Maya start in a later wave?')
  })

  it('changes the wave, and Undo changes it back', async () => {
    await tap('Yes, Wave 3 at 10:20 AM')
    expectText(/Moved to Wave 3. Pace 9:14\/mi, right on goal/)
    expect(currentData().runners).toEqual([aRunner({ waveId: '3' })])
    await tap('Undo')
    expect(currentData()).toMatchObject({ runners: [aRunner()], sightings: [] })
  })

  it('takes a custom start, if it is before the sighting', async () => {
    await tap('Set a custom start')
    await pickTime('Start time', at('11:09'))
    expectText('Enter a start before the sighting at 11:09 AM.')
    await pickTime('Start time', at('10:24'))
    await tap('Use this start')
    expect(currentData().runners).toEqual([aRunner({ startOverride: at('10:24') })])
    expect(saved()).toEqual({ 'sunset-park': at('11:09') })
  })

  it('reviews the new start, and changes nothing when that is canceled', async () => {
    await tap('Set a custom start')
    await pickTime('Start time', at('11:05'))
    await tap('Use this start')
    expectText('That pace looks too fast')
    await tap('Cancel')
    expect(currentData()).toMatchObject({ runners: [aRunner()], sightings: [] })
  })

  it('keeps the start when told to', async () => {
    await tap('No, keep the 9:45 AM start')
    expect(currentData().runners).toEqual([aRunner()])
    expect(saved()).toEqual({ 'sunset-park': at('11:09') })
  })
})
