import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { stations } from '@/data/stations'
import { searchStations } from './stationSearch'

const search = (query: string) => searchStations(stations, query)
const ids = (query: string) => search(query).map(({ id }) => id)
const anyStation = fc.constantFrom(...stations)

describe('searchStations', () => {
  it.each([
    ['86th street', '86 St'],
    ['East 86th Street station', '86 St'],
    ['eighty-sixth', '86 St'],
    ['times square', 'Times Sq-42 St'],
    ['time sq', 'Times Sq-42 St'],
    ['W 4th', 'W 4 St-Wash Sq'],
    ['west fourth', 'W 4 St-Wash Sq'],
    ['w4', 'W 4 St-Wash Sq'],
    ['fifth avenue', '5 Av'],
    ['1st ave', '1 Av'],
    ['lex 59', 'Lexington Av/59 St'],
    ['grand centrl', 'Grand Central-42 St'],
    ['Grand Central Terminal', 'Grand Central-42 St'],
    ['penn station', '34 St-Penn Station'],
    ['barclays', 'Atlantic Av-Barclays Ctr'],
    ['Barclay’s Centre', 'Atlantic Av-Barclays Ctr'],
    ['Saint George', 'St George'],
    ['  UNIÓN   sq. ', '14 St-Union Sq'],
    ['unoin square', '14 St-Union Sq'],
    ['bleeker', 'Bleecker St'],
    ['bayridge', 'Bay Ridge Av'],
    ['de kalb', 'DeKalb Av'],
    ['colum circ', '59 St-Columbus Circle'],
    ['avenue n', 'Avenue N'],
    ['149 grand concourse', '149 St-Hostos'],
  ])('finds "%s"', (query, name) => {
    expect(search(query)[0]?.name).toBe(name)
  })

  it.each([
    ['86 st Q', 'Q04'],
    ['6 train 86th', '626'],
    ['86th and Lexington', '626'],
    ['72nd & 2nd ave', 'Q03'],
    ['36 st queens', 'G20'],
  ])('tells same-name stations apart by "%s"', (query, id) => {
    expect(ids(query)[0]).toBe(id)
  })

  it('lists all six stations named 86 St, the busiest first', () => {
    expect(search('86th street').map(({ name }) => name)).toEqual(Array(6).fill('86 St'))
    expect(ids('86th street')[0]).toBe('626')
  })

  it('completes a number only while it is being typed', () => {
    expect(ids('12')).toContain('621')
    expect(ids('12th')).toEqual([])
    expect(ids('12 st')).toEqual([])
  })

  it('guesses at no slip when the words fit as typed', () => {
    expect(ids('columbus').sort()).toEqual(['125', 'A24'])
  })

  it('gives every station for an empty query and none for nonsense', () => {
    expect(search(' ')).toEqual(stations)
    for (const query of ['zzzz', '87 st', '?!', 'станция', 'constructor']) {
      expect(search(query)).toEqual([])
    }
  })

  it('puts the name that was typed in full first, for every station', () => {
    const spelledAlike = (name = '') => name.replace('Place', 'Pl')
    for (const { name } of stations) {
      expect(spelledAlike(search(name)[0]?.name)).toBe(spelledAlike(name))
    }
  })

  it('keeps a station in the list at every keystroke of its name', () => {
    fc.assert(
      fc.property(anyStation, ({ id, name }) => {
        for (let typed = 1; typed <= name.length; typed++) {
          expect(ids(name.slice(0, typed)), name.slice(0, typed)).toContain(id)
        }
      }),
    )
  })

  it('ignores case, accents and punctuation', () => {
    const separator = fc.constantFrom('  ', '-', ', ', '. ', ' / ', '\u00a0')
    fc.assert(
      fc.property(anyStation, separator, ({ name }, gap) => {
        const messy = name.toUpperCase().replaceAll('E', 'É').replace(/[ -]/g, gap)
        expect(ids(messy)).toEqual(ids(name))
      }),
    )
  })

  it('lists no station twice, whatever is typed', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
        expect(new Set(ids(query)).size).toBe(ids(query).length)
      }),
    )
  })
})
