import { WALK_OFF_MINUTES } from '@/domain/forecast'
import type { Format } from '@/domain/format'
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
    text: "West Drive at 67th Street. You can't meet here.",
    measure: () => '0 min',
  },
  {
    symbol: 'medal',
    title: 'Keeps walking north',
    text: 'Gets a medal, food, drink and a poncho.',
    measure: (format) => format.length(PARK_EXIT_METERS),
  },
  {
    symbol: 'exit',
    title: 'Leaves the park',
    text: 'At West 77th Street, still among runners only.',
    measure: () => `About ${least} min`,
  },
  {
    symbol: 'meeting',
    title: 'You meet',
    text: 'Outside the closed zone. The hour is our estimate.',
    measure: () => `${least}–${most} min`,
  },
]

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
  {
    symbol: 'signs',
    title: 'Family reunion',
    text: 'West 63rd to 66th Street, between Central Park West and Broadway. Follow the signs.',
  },
  {
    symbol: 'noSignal',
    title: 'Agree on a place beforehand',
    text: 'Phone networks can be overloaded near the finish.',
  },
]

export const LATE_FACTS: readonly Fact[] = [
  {
    symbol: 'bus',
    title: 'Streets reopen behind the race',
    text: 'They stay closed for a pace of 16 minutes a mile from wave 5. Slower runners may be sent to the sidewalk.',
  },
  {
    symbol: 'night',
    title: 'Finishes count until 10 PM',
    text: 'The last finishers are celebrated from 8 PM. After 10, there is a medal but no official result.',
  },
]
