// When each wave's crowd passes a point of the course, laid out on one time axis.
import type { Wave } from '../atlas'
import type { Entrant } from '../entrants'
import { passedAt, passRange, progressOf, type PassRange, type Progress } from '../pace'
import { HOUR, SECOND, type Instant } from '../time'

type Hours = readonly [fastest: number, slowest: number]
export type FinishSpans = Record<'whole' | 'middle', Hours>
export type TimeSpan = Omit<PassRange, 'center'>

export interface WaveCrowd extends Record<keyof FinishSpans, TimeSpan> {
  wave: Wave
  marks: { entrant: Entrant; at: Instant }[]
}

export interface WaveCrowds {
  crowds: WaveCrowd[]
  /** Runs between whole hours, and holds every crowd and mark. */
  axis: TimeSpan
  /** Whole hours, evenly spaced. */
  ticks: Instant[]
}

/** The narrowest phone has room for five labels. */
const MOST_STEPS = 4

/** When a runner should pass a distance, or about when they did. */
export function timeAt(progress: Progress, courseMeters: number): Instant {
  return courseMeters > progress.anchor.courseMeters
    ? passRange(progress, courseMeters).center
    : passedAt(progress, courseMeters)
}

function axisAround(times: readonly Instant[]): Omit<WaveCrowds, 'crowds'> {
  const earliest = Math.floor(Math.min(...times) / HOUR) * HOUR
  const latest = Math.ceil(Math.max(...times) / HOUR) * HOUR
  const length = latest - earliest
  const step = Math.ceil(length / HOUR / MOST_STEPS) * HOUR
  const steps = Math.floor(length / step)
  return {
    axis: { earliest, latest },
    ticks: Array.from({ length: steps + 1 }, (_, index) => earliest + index * step),
  }
}

export function waveCrowds(
  waves: readonly Wave[],
  spans: FinishSpans,
  entrants: readonly Entrant[],
  courseMeters: number,
): WaveCrowds {
  const crowds = waves.map((wave): WaveCrowd => {
    const passing = (hours: number): Instant =>
      timeAt(progressOf(wave.startTime, (hours * HOUR) / SECOND, []), courseMeters)
    const spanOf = ([fastest, slowest]: Hours): TimeSpan => ({
      earliest: passing(fastest),
      latest: passing(slowest),
    })
    const marks = entrants
      .filter(({ waveId }) => waveId === wave.id)
      .map((entrant) => ({ entrant, at: timeAt(entrant.progress, courseMeters) }))
    return { wave, whole: spanOf(spans.whole), middle: spanOf(spans.middle), marks }
  })
  const times = crowds.flatMap(({ whole, marks }) => [
    whole.earliest,
    whole.latest,
    ...marks.map(({ at }) => at),
  ])
  return { crowds, ...axisAround(times) }
}
