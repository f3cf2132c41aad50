import { afterEach, describe, expect, it, vi } from 'vitest'
import {
  aRunner,
  at,
  planOf,
  someData,
  startingAt,
  straightCourse,
} from '../../test/support/raceDay'
import { formatDate, makeFormat } from './format'
import { clockTimeOf, daysUntilRace, HOUR, minutesUntil, nextRaceYear, onRaceDay } from './time'

it('reads the same New York hour as Intl from 2020 to 2040', () => {
  const oracle = new Intl.DateTimeFormat('en-GB', { timeZone: 'America/New_York', hour: 'numeric' })
  const wrong = []
  for (let instant = Date.UTC(2020, 0); instant < Date.UTC(2041, 0); instant += HOUR) {
    if (clockTimeOf(instant).hour !== Number(oracle.format(instant))) wrong.push(instant)
  }
  expect(wrong).toEqual([])
})

describe.each([
  ['UTC', 0],
  ['America/New_York', 300],
  ['America/Los_Angeles', 480],
  ['Europe/Berlin', -60],
  ['Asia/Kathmandu', -345],
  ['Asia/Tokyo', -540],
])('on a phone in %s', (zone, offset) => {
  const inZone = (name, test) =>
    it(name, () => {
      vi.stubEnv('TZ', zone)
      expect(new Date(at('12:00')).getTimezoneOffset()).toBe(offset)
      test()
    })
  afterEach(() => vi.unstubAllEnvs())

  inZone('shows New York times', () => {
    const runners = [aRunner({ waveId: '1', goalSeconds: 15_000 })]
    const data = someData({ runners, whereabouts: startingAt('home') })
    const { progress, hero } = planOf(data, at('9:00'), { world: straightCourse([16_878]) })
    const format = makeFormat({ hour12: true, units: 'mi' })
    expect(progress.start).toBe(Date.parse('2027-11-07T14:10Z'))
    expect(format.clock(progress.start)).toBe('9:10 AM')
    expect(format.range(hero.target.passing)).toBe('10:46–10:54 AM')
    expect(format.clock(hero.target.journey.leaveBy)).toBe('10:06 AM')
    expect(formatDate(at('23:30'))).toBe('Sunday, November 7')
  })

  inZone('counts race day to its end', () => {
    const days = (iso) => daysUntilRace(2027, Date.parse(iso))
    expect(days('2027-01-07T12:00-05:00')).toBe(304)
    expect(days('2027-11-06T23:59-04:00')).toBe(1)
    expect(days('2027-11-07T00:00-04:00')).toBe(0)
    expect(days('2027-11-08T00:00-05:00')).toBe(-1)
    expect(nextRaceYear(at('23:59:59'))).toBe(2027)
    expect(nextRaceYear(at('23:59:59') + 1000)).toBe(2028)
  })

  inZone('counts the hour that the clocks give back', () => {
    expect(minutesUntil(at('10:06'), Date.parse('2027-11-06T21:00-04:00'))).toBe(14 * 60 + 6)
  })

  inZone('finds each hour of race day', () => {
    for (let hour = 0; hour < 24; hour++) {
      expect(clockTimeOf(onRaceDay(2027, { hour, minute: 30 }))).toEqual({ hour, minute: 30 })
    }
  })
})
