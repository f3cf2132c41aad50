import { expect, it } from 'vitest'
import { lineSwatch, runnerSwatch } from './swatches'

function luminance(hex) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    )
  }, 0)
}

// axe does not judge the contrast of a single letter, so this does.
it.each([
  ...[...'1234567ABCDEFGJLMNQRWZS', 'SIR'].map(lineSwatch),
  ...['light', 'dark'].flatMap((scheme) =>
    [0, 1, 2, 3, 4, 5].map((index) => runnerSwatch(index, scheme)),
  ),
])('keeps $text legible on $fill', ({ fill, text }) => {
  const levels = [fill, text].map((color) => luminance(color) + 0.05)
  expect(Math.max(...levels) / Math.min(...levels)).toBeGreaterThanOrEqual(4.5)
})
