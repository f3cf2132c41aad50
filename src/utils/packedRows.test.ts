import fc from 'fast-check'
import { expect, it } from 'vitest'
import { rowFormat } from './packedRows'

const format = rowFormat({ small: 1, large: 3 })

it('reads back any cell that it packed', () => {
  const row = fc.record({ small: fc.nat(35), large: fc.integer({ min: -1, max: 36 ** 3 - 1 }) })
  fc.assert(
    fc.property(fc.array(row), (rows) => {
      const table = format.pack(rows)
      rows.forEach(({ small, large }, i) => {
        expect([format.read(table, i, 'small'), format.read(table, i, 'large')]).toEqual([
          small,
          large,
        ])
      })
    }),
  )
})

it.each([36, 0.5, NaN])('refuses %d in a column of one digit', (small) => {
  expect(() => format.pack([{ small, large: 0 }])).toThrow('does not fit the column "small"')
})
