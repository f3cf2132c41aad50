import { describe, expect, it } from 'vitest'
import { courseFor } from '@/data/course'
import { sceneOfSpot } from '@/data/scenes'
import { spotById, spots } from '@/data/spots'
import { stationById } from '@/data/stations'
import { metersFromPath, spotCases } from '../../../test/support/mapCases'
import { pointAt } from '../course'
import { countCrossings, metersBetween, movedBy, type LatLng } from '../geo'
import { standingSide, standPoint } from '../sides'
import { turnedMeters } from './projection'
import type { Arrow, LineKind, Path, PinKind, Scene } from './scene'

const linesOf = (scene: Scene, kind: LineKind) =>
  scene.lines.filter((line) => line.kind === kind).map(({ path }) => path)
const pinsOf = (scene: Scene, kind: PinKind) => scene.pins.filter((pin) => pin.kind === kind)

function follows({ at, bearingDeg }: Arrow, path: Path): boolean {
  const ahead = movedBy(at, 1, bearingDeg)
  return path.slice(1).some((to, index) => {
    const from = path[index]!
    return (
      metersFromPath(at, [from, to]) < 0.5 &&
      metersBetween(from, ahead) - metersBetween(from, at) > 0.99
    )
  })
}

describe.each(spotCases)('$name', ({ spot, year, bibColor, scene }) => {
  const roadways = linesOf(scene, 'course')
  const walks = linesOf(scene, 'walk')
  const stands = pinsOf(scene, 'stand').map(({ at }) => at)

  it('lies on the course', () => {
    expect(metersBetween(spot, pointAt(courseFor(year), spot.courseMeters))).toBeLessThan(3)
    const allowed = spot.orangeStandSide ? 15 : 3
    for (const roadway of roadways) expect(metersFromPath(spot, roadway)).toBeLessThan(allowed)
  })

  it('has arrows that follow the course', () => {
    expect(scene.arrows.length).toBeGreaterThan(3)
    expect(scene.arrows.filter((arrow) => !roadways.some((path) => follows(arrow, path)))).toEqual(
      [],
    )
  })

  it('walks from the station to the curb without crossing the course', () => {
    const station = stationById(spot.stationId)!
    const exits = pinsOf(scene, 'station')
    expect(walks.map((walk) => walk[0])).toEqual(exits.map(({ at }) => at))
    expect(walks.map((walk) => walk.at(-1))).toEqual(stands)
    for (const exit of exits) {
      // A station's position is one point of a platform that is two or three blocks long.
      expect(metersBetween(exit.at, station)).toBeLessThan(250)
      expect(exit.callout?.routes).toEqual(station.routes)
    }
    const crossings = walks.flatMap((walk) =>
      walk
        .slice(1)
        .flatMap((to, index) =>
          [...roadways, courseFor(year).points].map((path) =>
            countCrossings(walk[index]!, to, path),
          ),
        ),
    )
    expect(Math.max(...crossings)).toBe(0)
  })

  it('stands on the side that the rest of the app names', () => {
    const side = standingSide(spot, bibColor)
    const sides = side.kind === 'known' ? [side] : [side.others, side.orange]
    const hand = (at: LatLng) =>
      turnedMeters(spot, at, spot.runnerBearingDeg).x > 0 ? 'right' : 'left'
    expect(stands.map(hand)).toEqual(sides.map(({ runnerSide }) => runnerSide))
    expect(metersBetween(stands[0]!, standPoint(spot, bibColor))).toBeLessThan(15)
    for (const { compass } of sides) expect(scene.description).toContain(`${compass} side`)
  })
})

describe.each(spots.filter((spot) => spot.orangeStandSide))('Fourth Avenue at $name', (spot) => {
  it('runs orange bibs west of the others', () => {
    const [orange] = linesOf(sceneOfSpot(spot, 2026, 'orange'), 'course')[0]!
    const [blue] = linesOf(sceneOfSpot(spot, 2026, 'blue'), 'course')[0]!
    expect(turnedMeters(blue!, orange!, spot.runnerBearingDeg).x).toBeLessThan(-8)
  })

  it('names both sides when the color is unknown', () => {
    const stands = pinsOf(sceneOfSpot(spot, 2026, null), 'stand')
    expect(stands.map(({ callout }) => callout?.text)).toEqual(['Blue or pink', 'Orange bib'])
  })
})

it('turns at the Bronx spot up to 2025, and runs straight on from 2026', () => {
  const spot = spotById('mott-haven')!
  const ahead = movedBy(spot, 40, spot.runnerBearingDeg)
  const runsOn = (year: number) =>
    metersFromPath(ahead, linesOf(sceneOfSpot(spot, year, null), 'course')[0]!) < 3
  expect([2025, 2026, 2027].map(runsOn)).toEqual([false, true, true])
})
