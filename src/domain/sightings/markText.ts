// Reads a timing mark, however it was typed.
import { minBy } from '@/utils/lists'
import { plainFigure } from '@/utils/typedText'
import { METERS_PER_MILE } from '../pace'
import { FINISH_MARK, HALF_MARK, METRIC_MARKS, TIMING_MARKS, type TimingMark } from './timingMarks'

export type MarkReading =
  | { kind: 'mark'; mark: TimingMark }
  /** A bare number that is a mark in miles and another in kilometers. */
  | { kind: 'either'; marks: TimingMark[]; message: string }
  | { kind: 'problem'; message: string }

const MILES = 'miles?|mi|m'
const KILOMETERS = 'kilomet(?:er|re)s?|kms?|k'
const UNIT = `(${MILES}|${KILOMETERS})\\.?`
const DISTANCE = new RegExp(
  `^(?:${UNIT} ?#?)?(\\d{1,3}(?:[.,]\\d{1,4})?)(?:st|nd|rd|th|\\.)?(?:[ -]?${UNIT})?$`,
)
const HALF = /^(?:half(?:[ -]?(?:way|marathon))?|hm|1[/⁄]2)$/
const FINISH = /^(?:finish(?:ed| line)?|fin|end|(?:full )?marathon|full|mar)$/

const problem = (message: string): MarkReading => ({ kind: 'problem', message })

/** The mark that the figure names as people round it: 6.2 miles is 10K, and 42K is the finish. */
function markNear(marks: readonly TimingMark[], figure: number, unitMeters: number): TimingMark[] {
  const decimals = Number.isInteger(figure) ? 0 : 1
  const nearest = minBy(marks, ({ courseMeters }) => Math.abs(courseMeters - figure * unitMeters))
  return nearest &&
    (nearest.courseMeters / unitMeters).toFixed(decimals) === figure.toFixed(decimals)
    ? [nearest]
    : []
}

export function readMark(typed: string): MarkReading {
  const text = plainFigure(typed).replace(/^the | (?:mark|marker|split)$/g, '')
  if (!text) return problem('Pick a mark, or type one such as mile 13, 10K or half.')
  if (HALF.test(text)) return { kind: 'mark', mark: HALF_MARK }
  if (FINISH.test(text)) return { kind: 'mark', mark: FINISH_MARK }

  const [, unitBefore, digits, unitAfter] = DISTANCE.exec(text) ?? []
  if (!digits || (unitBefore && unitAfter)) {
    return problem("That doesn't read as a mark. Try mile 13, 10K, half or finish.")
  }
  const unit = (unitBefore ?? unitAfter)?.[0]
  const figure = Number(digits.replace(',', '.'))
  const marks = [
    ...(unit === 'k' ? [] : markNear(TIMING_MARKS, figure, METERS_PER_MILE)),
    ...(unit === 'm' ? [] : markNear(METRIC_MARKS, figure, 1000)),
  ]
  const [mark, other] = marks
  if (!mark)
    return problem('No split is taken there. Use a mile from 1 to 26, a 5K mark, half or finish.')
  return other
    ? { kind: 'either', marks, message: `Miles or kilometers? Pick ${mark.name} or ${other.name}.` }
    : { kind: 'mark', mark }
}
