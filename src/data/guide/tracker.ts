import type { Fact } from './types'

export const TRACKER_FACTS: readonly Fact[] = [
  {
    symbol: 'phone',
    title: 'Search by name or bib',
    text: 'The New York Road Runners app finds them by either. Tracking needs a signal.',
  },
  {
    symbol: 'walk',
    title: 'It updates at timing mats',
    text: 'The start, each mile from 3, every 5 km, halfway, mile 25.2 and the finish.',
  },
  {
    symbol: 'clock',
    title: 'Their time begins at the start line',
    text: 'The clocks beside the course count from the start of wave 1.',
  },
]
