// A table of whole numbers as one string. Every row is as long as the next, so any of them can be
// read without parsing the rest.

const RADIX = 36

export type Row<Column extends string> = Record<Column, number>

export interface RowFormat<Column extends string> {
  pack: (rows: readonly Row<Column>[]) => string
  read: (table: string, index: number, column: Column) => number
}

/** `widths` gives the base-36 digits of each column. */
export function rowFormat<Column extends string>(widths: Row<Column>): RowFormat<Column> {
  const columns = Object.keys(widths) as Column[]
  const offsets = { ...widths }
  let rowWidth = 0
  for (const column of columns) {
    offsets[column] = rowWidth
    rowWidth += widths[column]
  }

  function packCell(value: number, column: Column): string {
    const digits = value.toString(RADIX).padStart(widths[column])
    if (Number.isInteger(value) && digits.length === widths[column]) return digits
    throw new RangeError(`${value} does not fit the column "${column}"`)
  }

  return {
    pack: (rows) =>
      rows.flatMap((row) => columns.map((name) => packCell(row[name], name))).join(''),
    read: (table, index, column) => {
      const start = index * rowWidth + offsets[column]
      return parseInt(table.slice(start, start + widths[column]), RADIX)
    },
  }
}
