import { describe, expect, it } from 'vitest'
import { atlas } from '@/data/atlas'
import { spotById } from '@/data/spots'
import { aSighting, at, JANUARY, someData, startingAt } from '../../test/support/raceDay'
import { withCheckIn, withFix, withLocationPreferred, withPickedStation } from './edits/whereabouts'
import { movedBy } from './geo'
import { situationOf } from './situation'
import { DAY } from './time'

const TIMES_SQUARE = { lat: 40.758, lng: -73.9855 }
const nowhere = someData({ whereabouts: {} })
const located = (point, when = at('9:00')) => withFix(nowhere, atlas, { ...point, at: when })
const originOf = (data, now = at('12:00'), status = 'on') =>
  situationOf(atlas, data, now, status).origin

describe('the origin', () => {
  it('is the newest clue', () => {
    let data = located(TIMES_SQUARE)
    expect(originOf(data).name).toBe('your location')
    data = withPickedStation(data, atlas, '635', at('9:05'), 'on')
    expect(originOf(data).name).toBe('14 St-Union Sq')
    data = { ...data, sightings: [aSighting('bay-ridge', '10:19')] }
    expect(originOf(data).name).toBe('Bay Ridge')
    data = withCheckIn(data, 'williamsburg', at('11:10'))
    expect(originOf(data).name).toBe('Williamsburg')
    expect(originOf(withLocationPreferred(data, at('11:20'))).name).toBe('your location')
  })

  it('does not follow an official split', () => {
    const split = aSighting('km-30', '11:50', { courseMeters: 30_000 })
    expect(originOf(someData({ sightings: [split] })).name).toBe('14 St-Union Sq')
  })

  it('keeps a pick past its day only when location did not work', () => {
    const picked = (point) =>
      withPickedStation(located(point, JANUARY), atlas, '635', JANUARY + 1, 'on')
    expect(originOf(picked(TIMES_SQUARE), JANUARY + 2).name).toBe('14 St-Union Sq')
    expect(originOf(picked(TIMES_SQUARE), JANUARY + DAY).name).toBe('your location')
    expect(originOf(picked({ lat: 52.5, lng: 13.4 })).name).toBe('14 St-Union Sq')
  })

  it("falls back on today's last position, but not an older one", () => {
    expect(originOf(located(TIMES_SQUARE), at('9:30'), 'unavailable').name).toBe(
      'your last location',
    )
    expect(originOf(located(TIMES_SQUARE, JANUARY), at('9:30'), 'unavailable').reason).toBe(
      'location-unavailable',
    )
  })

  it('takes no station across a river', () => {
    const yorkAvenue = { lat: 40.7612, lng: -73.9569 }
    expect(originOf(located(yorkAvenue)).station.name).not.toBe('Roosevelt Island')
  })

  it.each([
    ['location-off', nowhere, 'off'],
    ['searching', nowhere, 'searching'],
    ['too-far', located({ lat: 41.2, lng: -73.7 }), 'on'],
    ['too-far', located({ lat: 40.738, lng: -74.031 }), 'on'],
    ['staten-island', located({ lat: 40.6045, lng: -74.0605 }), 'on'],
    ['staten-island', someData({ whereabouts: startingAt('S31') }), 'off'],
    ['location-off', someData({ whereabouts: startingAt('closed since') }), 'off'],
  ])('is missing as %s (%#)', (reason, data, status) => {
    expect(originOf(data, at('9:00'), status)).toEqual({ kind: 'none', reason })
  })
})

it('replans for a move of over 200 m and no less', () => {
  const data = located(TIMES_SQUARE)
  const moved = (meters) =>
    withFix(data, atlas, { ...movedBy(TIMES_SQUARE, meters, 0), at: at('9:10') })
  expect(moved(199)).toBe(data)
  expect(moved(201).whereabouts.fix.at).toBe(at('9:10'))
})

describe('a position that is less than a clear move', () => {
  const curb = spotById('first-ave-72')
  const then = (data, point, accuracy) =>
    originOf(withFix(data, atlas, { ...point, at: at('11:00') }, accuracy)).name

  it('counts when it reaches a spot', () => {
    expect(then(located(movedBy(curb, 260, 300)), movedBy(curb, 90, 300))).toBe(curb.name)
  })

  it('does not take anyone from a spot when it is rough', () => {
    expect(then(located(curb), movedBy(curb, 250, 300), 450)).toBe(curb.name)
  })

  it('overrules a sighting across town, but not a check-in a few blocks away', () => {
    const toldByAFriend = { ...located(curb), sightings: [aSighting('bay-ridge', '10:19')] }
    expect(then(toldByAFriend, curb)).toBe(curb.name)
    const upTheAvenue = movedBy(curb, 300, 29)
    expect(then(withCheckIn(located(upTheAvenue), curb.id, at('10:00')), upTheAvenue)).toBe(
      curb.name,
    )
  })
})
