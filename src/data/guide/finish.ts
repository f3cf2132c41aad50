import { WALK_OFF_MINUTES } from '@/domain/forecast'
import type { Format } from '@/domain/format'
import { hourText } from '@/domain/guide/hourText'
import { METERS_PER_MILE } from '@/domain/pace'
import { MINUTE, onRaceDay } from '@/domain/time'
import { GUIDE_YEAR } from './sections'
import type { Fact } from './types'

interface WalkOffStep extends Fact {
  /** How far or how long from the finish line. */
  measure: (format: Format) => string
}

const PARK_EXIT_METERS = 900
const { least, most } = WALK_OFF_MINUTES

export const WALK_OFF: readonly WalkOffStep[] = [
  {
    symbol: 'flag',
    title: 'Crosses the line',
    text: "On West Drive, level with West 67th Street. You can't meet them here.",
    measure: () => '0 min',
  },
  {
    symbol: 'medal',
    title: 'Keeps walking north',
    text: 'Is handed a medal, a bag of food and drink, and a poncho.',
    measure: (format) => format.length(PARK_EXIT_METERS),
  },
  {
    symbol: 'exit',
    title: 'Leaves the park',
    text: 'At West 77th Street, then takes a runner-only exit at 76th, 75th or 74th.',
    measure: () => `About ${least} min`,
  },
  {
    symbol: 'meeting',
    title: 'You meet',
    text: 'Outside the closed zone. Allow up to an hour from the line, by our estimate.',
    measure: () => `${least}–${most} min`,
  },
]

export const REUNION_AREA: Fact = {
  symbol: 'signs',
  title: 'Family reunion',
  text: 'West 63rd to 66th Street, between Central Park West and Broadway. Follow the signs.',
}

export const FINISH_FACTS: readonly Fact[] = [
  {
    symbol: 'eye',
    title: 'Watch for free',
    text: 'Enter at Central Park West and West 63rd Street. Expect screening and limited room.',
  },
  {
    symbol: 'ticket',
    title: 'Grandstands need a ticket',
    text: 'Enter from West 62nd Street.',
  },
  {
    symbol: 'closed',
    title: 'Runners only past the line',
    text: 'About West 66th to 81st Street, as far west as Columbus Avenue.',
    keepAway: true,
  },
  REUNION_AREA,
  {
    symbol: 'noSignal',
    title: 'Agree on a place beforehand',
    text: 'Phone networks can be overloaded near the finish.',
  },
]

const SWEEP_PACE = (16 * MINUTE) / METERS_PER_MILE
const CELEBRATION = onRaceDay(GUIDE_YEAR, { hour: 20, minute: 0 })
const LAST_RESULT = onRaceDay(GUIDE_YEAR, { hour: 22, minute: 0 })

export const lateFacts = (format: Format): Fact[] => [
  {
    symbol: 'bus',
    title: 'Streets reopen behind the race',
    text: `They stay closed for a pace of ${format.pace(SWEEP_PACE)} from wave 5. Slower runners may be sent to the sidewalk.`,
  },
  {
    symbol: 'night',
    title: `Finishes count until ${hourText(format, LAST_RESULT)}`,
    text: `Later ones earn a medal, but no official result. The last finishers are celebrated from ${hourText(format, CELEBRATION)}.`,
  },
]
