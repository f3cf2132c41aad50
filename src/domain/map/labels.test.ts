import { describe, expect, it } from 'vitest'
import { baseMapFor } from '@/data/baseMap'
import { sceneOfBronxChange, sceneOfCourse, sceneOfFinish } from '@/data/scenes'
import { CARD_WIDTHS, spotCases } from '../../../test/support/mapCases'
import { placeLabels } from './labels'
import { placeMarks } from './marks'
import { COMPASS_RADIUS, LINE_WIDTHS, PIN_RADII } from './metrics'
import { fitProjection, projectPath } from './projection'
import type { Scene } from './scene'
import { disc, fitsIn, isClear, segmentsOf } from './shapes'

/** The names that each map is no use without. */
const NEEDED: Record<string, string[]> = {
  'bay-ridge': ['Fourth Ave', 'Bay Ridge Ave'],
  'sunset-park': ['Fourth Ave', '36th St'],
  atlantic: ['Fourth Ave', 'Pacific St'],
  'clinton-hill': ['Lafayette Ave', 'Clinton Ave'],
  williamsburg: ['Bedford Ave', 'N 7th St'],
  'long-island-city': ['44th Dr', '21st St'],
  'first-ave-72': ['First Ave', 'Second Ave', 'E 72nd St'],
  'east-harlem': ['First Ave', 'Lexington Ave', 'E 110th St'],
  'mott-haven': ['Alexander Ave', 'E 138th St'],
  harlem: ['Fifth Ave', 'Lexington Ave', 'E 125th St'],
  'fifth-ave-96': ['Fifth Ave', 'Lexington Ave', 'E 96th St'],
  finish: ['Broadway', 'W 63rd St', 'Central Park West'],
  'whole-course': ['Brooklyn', 'Queens', 'Manhattan', 'Bronx'],
  'finish-area': ['W 63rd St', 'W 66th St', 'W 77th St', 'Central Park West', 'Columbus Ave'],
  'bronx-change': ['Alexander Ave', 'E 138th St', 'E 141st St', 'Third Ave', 'Morris Ave'],
}

function layOut(scene: Scene, width: number) {
  const projection = fitProjection(scene.framing, width)
  const marks = placeMarks(scene, projection)
  const labels = placeLabels(scene, baseMapFor(scene.baseMapId).streets, projection, marks)
  const words = [...labels, ...marks.pins.flatMap(({ callout }) => callout ?? [])]
  const drawn = [
    disc(marks.compass, COMPASS_RADIUS),
    ...marks.pins.map(({ center, kind }) => disc(center, PIN_RADII[kind])),
    ...scene.lines.flatMap(({ kind, path }) =>
      segmentsOf(projectPath(projection, path), LINE_WIDTHS[kind] / 2),
    ),
  ]
  return { projection, words, drawn }
}

describe.each([
  ...spotCases,
  { name: 'the 2025 course', scene: sceneOfCourse(2025) },
  { name: 'the 2026 course', scene: sceneOfCourse(2026) },
  { name: 'the finish area', scene: sceneOfFinish() },
  { name: 'the Bronx change', scene: sceneOfBronxChange() },
])('the words on $name', ({ scene }) => {
  const layouts = CARD_WIDTHS.map((width) => layOut(scene, width))

  it('collide with nothing and are never cut off', () => {
    const faults = layouts.flatMap(({ projection, words, drawn }) =>
      words
        .filter(({ shape }, index) => {
          const others = [...drawn, ...words.slice(0, index).map((word) => word.shape)]
          return !fitsIn(shape, projection) || !isClear(shape, others)
        })
        .map(({ text }) => `${text} at ${projection.width}`),
    )
    expect(faults).toEqual([])
  })

  it('include every callout and the names that matter', () => {
    const callouts = scene.pins.flatMap(({ callout }) => callout?.text ?? [])
    const needed = [...NEEDED[scene.baseMapId]!, ...callouts]
    const count = (texts: string[], text: string) => texts.filter((other) => other === text).length
    const missing = layouts.flatMap(({ projection, words }) => {
      const shown = words.map(({ text }) => text)
      return needed
        .filter((text) => count(shown, text) < count(needed, text))
        .map((text) => `${text} at ${projection.width}`)
    })
    expect(missing).toEqual([])
  })
})
