import { describe, expect, it } from 'vitest'
import { courseFor } from '@/data/course'
import { sceneOfCourse } from '@/data/scenes'
import { CARD_WIDTHS, spotCases } from '../../../test/support/mapCases'
import { pointAt } from '../course'
import { countCrossings } from '../geo'
import { fanOut, placeMarks } from './marks'
import { LINE_WIDTHS, PIN_RADII } from './metrics'
import { fitProjection, project, projectPath, unproject } from './projection'
import { disc, distance, fitsIn, isClear, segmentsOf } from './shapes'

describe.each(spotCases)('the marks on $name', ({ scene }) => {
  const roadways = scene.lines.filter(({ kind }) => kind === 'course').map(({ path }) => path)
  const layouts = CARD_WIDTHS.map((width) => {
    const projection = fitProjection(scene.framing, width)
    return { projection, ...placeMarks(scene, projection) }
  })

  it('keep the place to stand and its callout beside the course, on the right side', () => {
    for (const { projection, pins } of layouts) {
      for (const { at, center, callout } of pins.filter(({ kind }) => kind === 'stand')) {
        for (const roadway of roadways) {
          const line = segmentsOf(projectPath(projection, roadway), LINE_WIDTHS.course / 2)
          expect(isClear(disc(center, PIN_RADII.stand), line)).toBe(true)
          expect(countCrossings(at, unproject(projection, center), roadway)).toBe(0)
          expect(countCrossings(at, unproject(projection, callout!.shape.from), roadway)).toBe(0)
        }
      }
    }
  })

  it('show at least two arrows, and some of even the shortest walk', () => {
    for (const { pins, arrows } of layouts) {
      const [stand, exit] = pins
      expect(arrows.length).toBeGreaterThanOrEqual(2)
      expect(
        distance(stand!.center, exit!.center) - PIN_RADII.stand - PIN_RADII.station,
      ).toBeGreaterThan(6)
    }
  })
})

describe('fanOut', () => {
  const projection = fitProjection(sceneOfCourse(2026).framing, 288)
  const pinAt = (meters: number) => ({
    center: project(projection, pointAt(courseFor(2026), meters)),
  })

  it('leaves runners who are far apart where they are', () => {
    const pins = [0, 20_000, 42_195].map(pinAt)
    expect(fanOut(pins, 9.5, projection)).toEqual(pins)
  })

  it.each([0, 21_097, 32_700, 42_195])('shows eight runners who are all at %i m', (meters) => {
    const shapes = fanOut(Array(8).fill(pinAt(meters)), 9.5, projection).map(({ center }) =>
      disc(center, 9.5),
    )
    shapes.forEach((shape, index) => {
      expect(fitsIn(shape, projection) && isClear(shape, shapes.slice(0, index))).toBe(true)
    })
  })
})
