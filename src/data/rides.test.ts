import { describe, expect, it } from 'vitest'
import { metersBetween } from '@/domain/geo'
import { rideLegs, rideTime } from './rides'
import { spots } from './spots'
import { stationById, stations } from './stations'

const pairs = stations.flatMap((from) => spots.map(({ stationId }) => ({ from, to: stationId })))
const station = (id: string) => stationById(id)!

describe('the bundled rides', () => {
  it('reach every spot from everywhere but Staten Island', () => {
    for (const { from, to } of pairs) {
      expect(rideTime(from.id, to) === undefined).toBe(from.borough === 'Staten Island')
    }
  })

  it('join up, by short walks and by lines that stop at both ends', () => {
    for (const { from, to } of pairs.filter((pair) => rideTime(pair.from.id, pair.to))) {
      let here = from
      for (const leg of rideLegs(from.id, to)) {
        const start = station(leg.fromStationId)
        expect(metersBetween(here, start)).toBeLessThan(500)
        here = station(leg.toStationId)
        expect(start.routes.filter((line) => here.routes.includes(line))).toEqual(
          expect.arrayContaining([...leg.routes]),
        )
      }
      expect(here.complexId).toBe(station(to).complexId)
    }
  })

  it('take no time from a station to itself, and a walk within a complex', () => {
    for (const { stationId } of spots) {
      expect(rideTime(stationId, stationId)).toMatchObject({ minutes: 0, waitMinutes: 0 })
      expect(rideLegs(stationId, stationId)).toEqual([])
    }
    expect(rideTime('235', 'R31')).toMatchObject({ minutes: 3, waitMinutes: 0 })
    expect(rideLegs('235', 'R31')).toEqual([])
  })

  it('describe a leg as its signs do', () => {
    expect(rideLegs('626', '623')).toEqual([
      {
        routes: ['6'],
        direction: 'N',
        heading: 'Uptown',
        destinations: ['Pelham Bay Park'],
        fromStationId: '626',
        toStationId: '623',
        stops: 3,
      },
    ])
  })

  it.each([
    ['R36', 'R31', 'D,N Manhattan'],
    ['R31', 'Q03', 'Q Manhattan'],
    ['L08', 'F09', 'L Canarsie, G Queens'],
    ['L08', 'Q03', 'L Manhattan, Q Uptown'],
    ['G35', 'A24', 'G Church Av, A Manhattan'],
    ['142', 'R42', 'R Downtown'],
    // Not back from 50 St on the C, which would mean leaving the station and paying again.
    ['F09', 'A24', 'E Manhattan, D The Bronx'],
  ])('go from %s to %s by the %s', (from, to, way) => {
    const legs = rideLegs(from, to).map(({ routes, heading }) => `${routes} ${heading}`)
    expect(legs.join(', ')).toBe(way)
  })

  it.each([
    ['S31', 'R42'],
    ['unknown', 'R42'],
    ['R42', '101'],
  ])('have nothing from %s to %s', (from, to) => {
    expect(rideTime(from, to)).toBeUndefined()
    expect(rideLegs(from, to)).toEqual([])
  })
})
