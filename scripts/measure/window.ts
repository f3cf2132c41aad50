// Scores the shipped watch window, and the plain range, on runners that it was not fitted on.
import { windowModel } from '@/data/windowModel'
import { percent, tenths } from '../lib/figures'
import { sourceFolder } from '../lib/files'
import { readField } from '../window/finishers'
import { SCENARIOS } from '../window/scenarios'
import { rangeRule, score, windowRule } from '../window/score'

const TARGET_YEAR = 2021
const LEAST_INSIDE = 0.92
const MOST_WIDTH_MINUTES: Record<string, number> = { A: 38, B: 24, C: 35, D: 34 }

const source = sourceFolder()

for (const year of [TARGET_YEAR, 2014] as const) {
  const { heldOut } = readField(source, year)
  const rows = Object.entries(SCENARIOS).map(([name, scenario]) => {
    const window = score(windowRule(windowModel), scenario, heldOut)
    const range = score(rangeRule, scenario, heldOut)
    const mostWidth = year === TARGET_YEAR ? MOST_WIDTH_MINUTES[name] : undefined
    if (mostWidth && (window.inside < LEAST_INSIDE || window.widthMinutes > mostWidth)) {
      console.error(`${name} must hold ${percent(LEAST_INSIDE)}% within ${mostWidth} minutes.`)
      process.exitCode = 1
    }
    const row = {
      'inside %': percent(window.inside),
      'std error': percent(window.standardError),
      'before %': percent(window.before),
      'after %': percent(window.after),
      'width min': tenths(window.widthMinutes),
      'range inside %': percent(range.inside),
      'range width min': tenths(range.widthMinutes),
    }
    return [name, row] as const
  })
  console.log(`${year}: ${heldOut.length} runners not used for fitting`)
  console.table(Object.fromEntries(rows))
}
