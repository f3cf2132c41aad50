import * as fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { atlas } from '@/data/atlas'
import {
  aRunner,
  aSighting,
  at,
  format,
  JANUARY,
  planOf,
  someData,
} from '../../../test/support/raceDay'
import { withCheckIn, withHeading } from '../edits/whereabouts'
import { MINUTE } from '../time'
import { wantedAlerts } from './wanted'
import { someNames } from './words'

const maya = aRunner()
const ben = aRunner({ id: 'ben', name: 'Ben', waveId: '3' })
const stopsOf = (runnerId, ...spotIds) => spotIds.map((spotId) => ({ runnerId, spotId }))

const alertsOf = (kind, data, now, locationStatus = 'on') =>
  wantedAlerts(atlas, data, now, { locationStatus, hour12: false }).alerts.filter(
    (alert) => alert.kind === kind,
  )
const leaves = (data, clock = '8:00') => alertsOf('leave', data, at(clock))
const times = (alerts) => alerts.map(({ fireAt, id }) => `${format.clock(fireAt)} ${id}`)

describe('the leave alert', () => {
  it('says who, where, the minute to leave and the first train', () => {
    expect(leaves(someData())).toMatchObject([
      {
        fireAt: at('9:15'),
        title: 'Leave by 09:20 for Maya',
        body: 'Due at Bay Ridge 10:16–10:20. Take the Downtown N train at 14 St-Union Sq.',
      },
    ])
  })

  it('holds through the minute to leave, then moves on with the card', () => {
    expect(times(leaves(someData(), '9:20:59'))).toEqual(['09:15 maya:leave:bay-ridge'])
    expect(times(leaves(someData(), '9:21'))).toEqual(['09:41 maya:leave:sunset-park'])
  })

  it('counts from the last position while there is no better one', () => {
    const data = someData({ whereabouts: { fix: { lat: 40.7347, lng: -73.99, at: JANUARY } } })
    expect(alertsOf('leave', data, at('8:00'), 'unavailable')).toHaveLength(1)
    expect(alertsOf('leave', data, at('8:00'), 'off')).toEqual([])
  })

  it("waits for its own runner's window, and names whom leaving would miss", () => {
    const data = withCheckIn(someData({ runners: [maya, ben] }), 'bay-ridge', at('10:00'))
    const [hers, his] = leaves(data, '10:05')
    expect(hers).toMatchObject({ fireAt: at('10:31'), dueAt: at('10:33') })
    expect(hers.body).toMatch(/^If you leave, you may miss Ben\. Maya is due at Long Island City/)
    expect(his.body).not.toContain('miss')
  })

  it('is timed for another runner from where the spectator will be', () => {
    const data = someData({ runners: [maya, { ...ben, waveId: '1', goalSeconds: 3 * 3600 }] })
    const onTheWay = withHeading(data, 'maya', planOf(data, at('9:10')).hero.target, at('9:10'))
    for (const clock of ['9:12', '9:50']) {
      const his = leaves(onTheWay, clock).find(({ runnerId }) => runnerId === 'ben')
      expect(his.dueAt).toBeGreaterThanOrEqual(onTheWay.whereabouts.heading.dueAt)
      expect(his.body).toMatch(/miss Maya\..* at Bay Ridge Av\.$/)
    }
  })

  it('never calls anyone off the curb, and gives the time that is on the card', () => {
    const spotIds = atlas.spots.map(({ id }) => id)
    let onlyIfSeen = 0
    const check = (spotId, chosen, leadMinutes, minute) => {
      const now = at('9:30') + minute * MINUTE
      const stops = stopsOf('maya', ...chosen)
      const data = withCheckIn(someData({ stops, settings: { leadMinutes } }), spotId, now)
      const { kind, target, nextMove } = planOf(data, now).hero
      const alerts = alertsOf('leave', data, now)
      const leaveByFor = ({ spot }) => alerts.find(({ id }) => id.endsWith(`:${spot.id}`))?.dueAt

      expect(new Set(alerts.map(({ id }) => id)).size).toBe(alerts.length)
      if (kind === 'leave') expect(leaveByFor(target)).toBe(target.journey.leaveBy)
      if (kind !== 'at-spot') return
      expect(alerts.filter(({ fireAt }) => fireAt < target.passing.watchUntil)).toEqual([])
      if (!nextMove) return
      expect(leaveByFor(nextMove)).toBe(nextMove.onlyIfSeen ? undefined : nextMove.journey.leaveBy)
      const { ifUnseen } = nextMove
      if (ifUnseen) expect(leaveByFor(ifUnseen)).toBe(ifUnseen.journey.leaveBy)
      onlyIfSeen += Number(nextMove.onlyIfSeen)
    }
    const anyDay = [fc.constantFrom(...spotIds), fc.subarray(spotIds), fc.nat(30), fc.nat(240)]
    fc.assert(fc.property(...anyDay, check), { numRuns: 2000 })
    expect(onlyIfSeen).toBeGreaterThan(10)
  })
})

describe('chosen stops', () => {
  it('are each timed from the one before, after its window, skipping what cannot be kept', () => {
    const stops = stopsOf('maya', 'long-island-city', 'sunset-park', 'bay-ridge')
    expect(times(leaves(someData({ stops, settings: { leadMinutes: 30 } })))).toEqual([
      '08:50 maya:leave:bay-ridge',
      '10:31 maya:leave:long-island-city',
    ])
  })

  it("are timed from another runner's stop too", () => {
    const stops = [...stopsOf('maya', 'atlantic'), ...stopsOf('ben', 'clinton-hill')]
    expect(leaves(someData({ runners: [maya, ben], stops }))[1]).toMatchObject({
      title: 'Leave by 11:13 for Ben',
      body: 'Due at Clinton Hill 11:35–11:42. Walk from Atlantic Avenue, about 17 min.',
    })
  })

  it('say whom they would cut short', () => {
    const stops = [...stopsOf('maya', 'atlantic'), ...stopsOf('ben', 'sunset-park')]
    const alerts = leaves(someData({ runners: [maya, ben], stops }))
    expect(alerts.map(({ body }) => body.includes('miss Maya'))).toEqual([false, true])
  })

  it('are not pulled apart by a runner whose own stops are made', () => {
    const stops = [...stopsOf('maya', 'atlantic'), ...stopsOf('ben', 'williamsburg')]
    const sightings = [aSighting('atlantic', '10:56')]
    const idsWith = (stops) =>
      leaves(someData({ runners: [maya, ben], stops, sightings }), '10:57').map(
        ({ runnerId }) => runnerId,
      )
    expect(idsWith(stops)).toEqual(['ben'])
    expect(idsWith(stops.slice(1))).toContain('maya')
  })

  it('need one trip for all the runners that they serve', () => {
    const stops = [...stopsOf('ben', 'atlantic'), ...stopsOf('maya', 'atlantic')]
    const alerts = leaves(someData({ runners: [ben, maya], stops }))
    expect(alerts.map(({ title }) => title)).toEqual(['Leave by 10:13 for Maya and Ben'])
  })
})

describe('the finish alert', () => {
  const finishes = (records, clock = '11:00') => alertsOf('finish', someData(records), at(clock))

  it('comes at the start of the range, needs no origin and follows the real pace', () => {
    expect(times(finishes({ whereabouts: {} }))).toEqual(['13:35 maya:finish'])
    const sightings = [aSighting('10000', '10:55')]
    expect(times(finishes({ sightings }))).toEqual(['14:31 maya:finish'])
  })

  it('is not for someone who has finished, a range that is over, or with its switch off', () => {
    expect(finishes({ sightings: [aSighting('finish', '13:30')] }, '13:30')).toEqual([])
    expect(finishes({}, '13:56')).toEqual([])
    expect(finishes({ settings: { finishAlert: false } })).toEqual([])
  })
})

it('wants nothing for a past race', () => {
  const data = someData({ runners: [aRunner({ raceYear: 2026 })] })
  expect([alertsOf('leave', data, JANUARY), alertsOf('finish', data, JANUARY)]).toEqual([[], []])
})

it('names three runners at most', () => {
  expect(someNames([maya, ben, maya])).toBe('Maya, Ben and Maya')
  expect(someNames([maya, ben, maya, ben])).toBe('Maya, Ben and 2 others')
})
