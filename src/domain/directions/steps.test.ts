import { describe, expect, it } from 'vitest'
import { atlas } from '@/data/atlas'
import { spotById } from '@/data/spots'
import { aRunner, at, format } from '../../../test/support/raceDay'
import { journeyFor, tripTo } from '../journey'
import { needsFerry, originAt } from '../origin'
import { FRESH_DATA } from '../records'
import { firstTrain, legsOf, stepsFromStation, stepsOf } from './steps'

const station = (stationId) => ({ kind: 'station', stationId })
const atSpot = (spotId) => ({ kind: 'spot', spotId })
const location = (lat, lng) => ({ kind: 'location', lat, lng })

function moveOf(place, spotId, bibColor = null) {
  const [origin, spot, { settings }] = [originAt(atlas, place), spotById(spotId), FRESH_DATA]
  const passing = { earliest: at('12:00'), watchFrom: at('12:00') }
  const trip = tripTo(atlas, origin, spot, aRunner({ bibColor }), settings)
  return { spot, passing, journey: journeyFor(origin, trip, passing, settings) }
}
const stepsFor = (move, bibColor = null) => stepsOf(atlas, move, bibColor, format)
const words = (place, spotId, bibColor) =>
  stepsFor(moveOf(place, spotId, bibColor), bibColor).map((step) => `${step.title}: ${step.detail}`)

describe('by subway', () => {
  it('names each train, change, exit and block', () => {
    expect(words(atSpot('williamsburg'), 'harlem')).toEqual([
      'Start at Bedford Av station: Follow the signs to the L.',
      'L train toward Manhattan: Ride 3 stops. Its sign says 8 Av.',
      'Change at 14 St-Union Sq: Stay inside, and follow the signs to the 4 or 5.',
      'Uptown 4 or 5 train: Ride 4 stops. Its sign says Woodlawn or Eastchester-Dyre Av.',
      'Get off at 125 St: Exit at Lexington Avenue and East 125th Street.',
      'Walk three blocks west: East 125th Street, past Park and Madison, to Fifth Avenue.',
      "East side, runner's left: Fifth Avenue & 125th Street. Runners come from the north.",
    ])
  })

  it("walks back to the train by Manhattan's own compass", () => {
    expect(words(atSpot('east-harlem'), 'mott-haven')[0]).toMatch(
      /^Walk to 110 St station: \d+ m west,/,
    )
  })

  it('says when a change is by the street', () => {
    const [, , change, walk] = words(atSpot('first-ave-72'), 'east-harlem')
    expect(change).toMatch(/^Change at Lexington Av\/63 St: This change is by the street/)
    expect(walk).toMatch(/^Walk to 59 St station: \d+ m south,/)
  })

  it('leads through a station whose parts have different names', () => {
    expect(words(atSpot('clinton-hill'), 'long-island-city')[2]).toMatch(
      /^Get off at Court Sq: Follow the signs to the E, where the station is called Court Sq-23 St/,
    )
  })

  it('leads from every station to every curb, with a way onto each train', () => {
    const starts = atlas.stations.filter((each) => !needsFerry(each)).map(({ id }) => station(id))
    for (const place of [...starts, ...atlas.spots.map(({ id }) => atSpot(id))]) {
      for (const spot of atlas.spots) {
        const move = moveOf(place, spot.id)
        const steps = stepsFor(move)
        const legs = legsOf(atlas, move)
        expect(steps.map(({ kind }) => kind).join(' ')).toMatch(
          /^(((enter|walk) ride (change (walk )?ride )*)?exit )?(walk )?(screening )?stand$/,
        )
        expect(steps.filter(({ kind }) => kind === 'ride')).toHaveLength(legs.length)
        expect(JSON.stringify(steps)).not.toMatch(/undefined|NaN|the \.|says \./)
        // The last step indoors says "follow the signs", which holds only within one complex.
        expect(atlas.station(legs.at(-1)?.toStationId ?? spot.stationId).complexId).toBe(
          atlas.station(spot.stationId).complexId,
        )
      }
    }
  }, 60_000)
})

describe('without a train', () => {
  it('walks straight there', () => {
    expect(words(atSpot('east-harlem'), 'harlem')[0]).toBe(
      'Walk to Fifth Avenue & 125th Street: 1.6 km northwest, about 26 min.',
    )
  })

  it('walks to the finish by way of security', () => {
    const [walk, screening] = words(location(40.777, -73.982), 'finish')
    expect(walk).toMatch(/^Walk to Central Park West & West 63rd Street/)
    expect(screening).toMatch(/^Go through security.*Allow 10 min/)
  })

  it('warns someone who is across the course', () => {
    const [walk, onward] = words(location(40.7665, -73.951), 'first-ave-72')
    expect(walk).toContain('The course may be in the way')
    expect(onward).toMatch(/^No train needed/)
  })

  it('gives only the side to someone who is there', () => {
    expect(words(atSpot('harlem'), 'harlem')).toEqual([expect.stringMatching(/^East side/)])
  })

  it("gives the exit to someone on any platform of the spot's station", () => {
    expect(words(station('235'), 'atlantic', 'orange')[0]).toMatch(/Pacific Street.*west side/)
  })

  it('gives the way from the station when there is no origin', () => {
    const steps = stepsFromStation(atlas.station('623'), spotById('east-harlem'), null)
    expect(steps.map(({ title }) => title)).toEqual([
      'From 110 St station',
      'Walk three long blocks east',
      "West side, runner's left",
    ])
  })
})

it('puts the first train in a phrase', () => {
  expect(firstTrain(atlas, moveOf(station('635'), 'williamsburg'))).toBe('L train toward Brooklyn')
  expect(firstTrain(atlas, moveOf(atSpot('east-harlem'), 'harlem'))).toBeNull()
})
