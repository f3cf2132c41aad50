import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { parse } from 'csv-parse/sync'

/** The folder of source data, which every data script takes as its first argument. */
export function sourceFolder(): string {
  const folder = process.argv[2]
  if (folder) return folder
  console.error('Name the folder of source data after "--". docs/data.md gives its layout.')
  process.exit(2)
}

export function readJson(...path: string[]): unknown {
  return JSON.parse(readFileSync(join(...path), 'utf8'))
}

export function readCsv<Column extends string>(...path: string[]): Record<Column, string>[] {
  return parse(readFileSync(join(...path)), { columns: true, bom: true, skip_empty_lines: true })
}

/** Writes a derived table to src/data/generated. */
export function writeGenerated(name: string, table: unknown): void {
  const text = `${JSON.stringify(table)}\n`
  writeFileSync(join('src/data/generated', name), text)
  console.log(`${name}: ${Buffer.byteLength(text)} bytes`)
}
