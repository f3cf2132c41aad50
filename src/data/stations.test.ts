import { describe, expect, it } from 'vitest'
import { FERRY_STATION_IDS, stationById, stations } from './stations'

describe('the bundled stations', () => {
  it('can each be told apart by name, lines and borough', () => {
    const labels = stations.map(({ name, routes, borough }) => `${name} ${routes} ${borough}`)
    expect(new Set(labels).size).toBe(496)
  })

  it('all have a line, and directions that name a place', () => {
    for (const { routes, directions } of stations) {
      expect(routes).not.toEqual([])
      expect(`${directions.N} ${directions.S}`).not.toMatch(/bound|Last Stop/)
      expect(directions.N).not.toBe(directions.S)
    }
  })

  it.each([
    ['F09', 'E'],
    ['B06', 'F'],
    ['623', '6'],
    ['621', '4,5,6'],
    ['M18', 'J,M'],
    ['901', 'S'],
    ['S31', 'SIR'],
  ])('has Sunday daytime lines at %s', (id, routes) => {
    expect(stationById(id)?.routes.join()).toBe(routes)
  })

  it('describes a station in full', () => {
    expect(stationById('L08')).toEqual({
      id: 'L08',
      name: 'Bedford Av',
      lat: expect.closeTo(40.7173, 4),
      lng: expect.closeTo(-73.9569, 4),
      borough: 'Brooklyn',
      routes: ['L'],
      directions: { N: 'Manhattan', S: 'Canarsie' },
      stepFree: 'yes',
      complexId: '120',
    })
    expect(stationById('L08N')).toBeUndefined()
  })

  it('knows Staten Island, and the Manhattan end of its ferry', () => {
    expect(stations.filter(({ borough }) => borough === 'Staten Island')).toHaveLength(21)
    expect(FERRY_STATION_IDS.map((id) => stationById(id)?.name)).toEqual([
      'South Ferry',
      'Whitehall St-South Ferry',
      'Bowling Green',
    ])
  })
})
