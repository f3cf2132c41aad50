import { describe, expect, it } from 'vitest'
import { sundayService, timetableVintage } from './service'
import { spots } from './spots'
import { stationById, stations } from './stations'

describe('Sunday service', () => {
  it.each(spots)('covers every line of the complex at $name', ({ stationId }) => {
    const { complexId } = stationById(stationId)!
    const complex = stations.filter((station) => station.complexId === complexId)
    expect(new Set(sundayService(stationId).map(({ route }) => route))).toEqual(
      new Set(complex.flatMap(({ routes }) => routes)),
    )
  })

  it('names both ends of the downtown A', () => {
    const line = sundayService('A24').find(({ route, direction }) => route + direction === 'AS')
    expect(line?.destinations).toEqual(['Far Rockaway-Mott Av', 'Ozone Park-Lefferts Blvd'])
  })

  it('leaves out trains that end at the station', () => {
    const lines = sundayService('F09').filter(({ route }) => route === 'G')
    expect(lines).toMatchObject([{ stationId: 'G22', destinations: ['Church Av'] }])
  })

  it('comes from a Sunday', () => {
    expect(new Date(timetableVintage.sunday).getUTCDay()).toBe(0)
  })
})
