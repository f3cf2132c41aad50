import { describe, expect, it } from 'vitest'
import { spotById, spots } from '@/data/spots'
import { exitWords, shortSide, tipsFor, whereToStand } from './sideWords'

const allWords = (spot, bibColor) =>
  [exitWords(spot, bibColor), whereToStand(spot, bibColor).title, ...tipsFor(spot, bibColor)].join(
    ' ',
  )

describe.each(['bay-ridge', 'sunset-park', 'atlantic'].map(spotById))('at $name', (spot) => {
  it.each([
    ['orange', 'west', 'east', 'left'],
    ['blue', 'east', 'west', 'right'],
    ['pink', 'east', 'west', 'right'],
  ])('%s bibs are met on the %s side, never the %s', (bibColor, side, otherSide, hand) => {
    expect(exitWords(spot, bibColor)).toContain(`stairs on the ${side} side`)
    expect(allWords(spot, bibColor).toLowerCase()).not.toContain(otherSide)
    expect(shortSide(spot, bibColor)).toBe(`Runner's ${hand}`)
  })

  it('both sides are named when the color is unknown', () => {
    expect(exitWords(spot, null)).toMatch(
      /west side .* orange bib, or the east side for blue or pink/,
    )
    expect(whereToStand(spot, null).title).toBe(
      'West side for an orange bib, east for blue or pink',
    )
  })
})

it('ignores the color beyond Fourth Avenue', () => {
  for (const spot of spots.slice(3)) expect(allWords(spot, 'orange')).toBe(allWords(spot, null))
})

it('names a side, a hand and an approach that agree at every spot', () => {
  const clockwise = ['north', 'east', 'south', 'west']
  for (const spot of spots) {
    const [, from] = /come from the (\w+)/.exec(whereToStand(spot, 'blue').detail)
    const turn = spot.standRunnerSide === 'left' ? 1 : 3
    expect(clockwise[(clockwise.indexOf(from) + turn) % 4], spot.id).toBe(spot.standCompass)
  }
})
