import { readFileSync } from 'node:fs'
import { gzipSync } from 'node:zlib'
import { describe, expect, it, vi } from 'vitest'
import { isInside } from '@/domain/geo'
import { fitProjection, unproject } from '@/domain/map/projection'
import type { Scene } from '@/domain/map/scene'
import { unpackPath } from '@/utils/polyline'
import { CARD_WIDTHS, metersFromPath, spotCases } from '../../test/support/mapCases'
import { baseMapFor } from './baseMap'
import { finishArea } from './finishArea'
import packed from './generated/baseMaps.json'
import { sceneOfCourse } from './scenes'

vi.mock('@/utils/polyline', { spy: true })

function decodedMaps(): string[] {
  const decoded = new Set(vi.mocked(unpackPath).mock.calls.map(([path]) => path))
  return Object.entries(packed)
    .filter(([, { land }]) => land.split(' ').some((ring) => decoded.has(ring)))
    .map(([id]) => id)
}

const decodedOnImport = decodedMaps()

function cornersInView({ framing }: Scene) {
  return CARD_WIDTHS.flatMap((width) => {
    const view = fitProjection(framing, width)
    return [0, width].flatMap((x) => [0, view.height].map((y) => unproject(view, { x, y })))
  })
}

describe('the base maps', () => {
  it('are at most 120 KB gzipped, with the courses and the exits', () => {
    const sizes = ['baseMaps', 'courses', 'lands', 'westExits'].map(
      (name) => gzipSync(readFileSync(`src/data/generated/${name}.json`)).length,
    )
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(120_000)
  })

  it('are decoded only when asked for, and only once', () => {
    expect(decodedOnImport).toEqual([])
    vi.mocked(unpackPath).mockClear()
    const bronx = baseMapFor('bronx-change')
    expect(decodedMaps()).toEqual(['bronx-change'])
    expect(baseMapFor('bronx-change')).toBe(bronx)
  })

  it.each(spotCases)('fill the frame with land at $name', ({ scene }) => {
    const shores = baseMapFor(scene.baseMapId).land.map((ring) => [...ring, ring[0]!])
    expect(
      cornersInView(scene).filter((corner) => !shores.some((shore) => isInside(corner, shore))),
    ).toEqual([])
  })

  it("keep the whole course's view inside the box where the source's land ends", () => {
    const outside = cornersInView(sceneOfCourse(2026)).filter(
      ({ lat, lng }) => lat < 40.54 || lat > 40.88 || lng < -74.2 || lng > -73.8,
    )
    expect(outside).toEqual([])
  })
})

describe('the finish area', () => {
  const { freeEntrance, runnerExits, runnersOnly, reunion, walkOff } = finishArea

  it.each([
    ['the free entrance', 'Central Park West', 'W 63rd St', freeEntrance],
    ['the way out of the park', 'Central Park West', 'W 77th St', walkOff.at(-2)],
    ['the first runner exit', 'Central Park West', 'W 76th St', runnerExits[0]],
    ['the second', 'Central Park West', 'W 75th St', runnerExits[1]],
    ['the third', 'Central Park West', 'W 74th St', runnerExits[2]],
    ["the closed zone's south end", 'Columbus Ave', 'W 66th St', runnersOnly[0]],
    ['its north end', 'Columbus Ave', 'W 81st St', runnersOnly[1]],
    ["the reunion area's south end", 'Broadway', 'W 63rd St', reunion[1]],
  ])('puts %s at %s and %s', (_place, avenue, street, at) => {
    const streetsHere = baseMapFor('finish-area').streets.filter(({ paths }) =>
      paths.some((path) => metersFromPath(at!, path) < 8),
    )
    expect(streetsHere.map(({ name }) => name)).toEqual(expect.arrayContaining([avenue, street]))
  })
})
