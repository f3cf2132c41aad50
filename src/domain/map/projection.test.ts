import { describe, expect, it } from 'vitest'
import { metersBetween, movedBy } from '../geo'
import { cameraHeight } from './camera'
import { fitProjection, project, unproject } from './projection'

const corner = { lat: 40.77, lng: -73.96 }
const uptown = movedBy(corner, 100, 29)
const projection = fitProjection(
  { upDeg: 29, focus: [corner, uptown], margin: { x: 20, y: 20 }, heights: [240, 240] },
  300,
)
const near = (x: number, y: number) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) })

describe('a projection', () => {
  it('turns the avenue upright and fits it between the margins', () => {
    expect(project(projection, corner)).toEqual(near(150, 220))
    expect(project(projection, uptown)).toEqual(near(150, 20))
  })

  it('puts east on the right, at the same scale', () => {
    expect(project(projection, movedBy(corner, 50, 119))).toEqual(near(250, 220))
  })

  it('can be undone', () => {
    const place = movedBy(corner, 300, 200)
    expect(metersBetween(unproject(projection, project(projection, place)), place)).toBeLessThan(
      0.1,
    )
  })

  it('gives zoom 17 for the 1.194 m per point that Google shows at the equator', () => {
    const equator = { ...projection, center: { lat: 0, lng: 0 }, pointsPerMeter: 1 / 1.194 }
    expect(cameraHeight(equator).zoom).toBeCloseTo(17)
  })
})
