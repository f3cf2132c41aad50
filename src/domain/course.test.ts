import { describe, expect, it } from 'vitest'
import { bearingAt, pointAt, sliceCourse } from './course'

// North, then west. The distances are the race's own, not the segments' lengths.
const start = { lat: 40, lng: -74, meters: 0 }
const corner = { lat: 40.01, lng: -74, meters: 1000 }
const finish = { lat: 40.01, lng: -74.01, meters: 3000 }
const course = { year: 2026, points: [start, corner, finish] }

describe('pointAt', () => {
  it('goes by the race distance between two points', () => {
    expect(pointAt(course, 250).lat).toBeCloseTo(40.0025, 8)
    expect(pointAt(course, 2000).lng).toBeCloseTo(-74.005, 8)
  })

  it('stops at both ends', () => {
    expect(pointAt(course, -5)).toEqual(start)
    expect(pointAt(course, 9000)).toEqual(finish)
  })
})

describe('bearingAt', () => {
  it.each([
    [0, 0],
    [1000, 0],
    [1001, 270],
    [9000, 270],
  ])('at %i m is %i°', (meters, bearing) => {
    expect(bearingAt(course, meters)).toBeCloseTo(bearing)
  })
})

describe('sliceCourse', () => {
  it('keeps the corners between its ends', () => {
    expect(sliceCourse(course, 500, 2000).map(({ meters }) => meters)).toEqual([500, 1000, 2000])
  })

  it('repeats no point when an end is a corner or lies past the finish', () => {
    expect(sliceCourse(course, 1000, 9000)).toEqual([corner, finish])
  })
})
