import type { Borough } from '@/domain/atlas'
import type { Fact } from './types'

export const FARES = {
  figures: [
    { label: 'One subway ride', value: '$3.00' },
    { label: '7-day fare cap', value: '$35' },
  ],
  facts: [
    {
      symbol: 'card',
      title: 'Tap to pay',
      text: 'Use a bank card, phone or OMNY card. Up to three children under 44 inches ride free with a paying adult.',
    },
    {
      symbol: 'bus',
      title: 'Skip the bus',
      text: 'In past years, buses were diverted and did not cross Fifth Avenue.',
    },
    {
      symbol: 'stairs',
      title: 'Stairs may be one-way',
      text: 'At busy stations, such as Columbus Circle and those on Central Park West.',
    },
    {
      symbol: 'works',
      title: 'Look up weekend changes',
      text: "Cheerstop plans on an ordinary Sunday, and doesn't know of track work.",
    },
  ] satisfies Fact[],
}

/** The course from land to land. The start and every bridge are closed to spectators. */
export const LANDS: readonly { name: Borough; note?: string; bridgeOut?: string }[] = [
  { name: 'Staten Island', note: 'Start', bridgeOut: 'Verrazzano' },
  { name: 'Brooklyn', bridgeOut: 'Pulaski' },
  { name: 'Queens', bridgeOut: 'Queensboro' },
  { name: 'Manhattan', note: 'First Avenue', bridgeOut: 'Willis Ave' },
  { name: 'Bronx', bridgeOut: 'Madison Ave' },
  { name: 'Manhattan', note: 'Finish' },
]

export const CLOSED_FACTS: readonly Fact[] = [
  {
    symbol: 'closed',
    title: 'The start and all five bridges',
    text: 'They are closed to spectators. Watching begins in Brooklyn, around mile 3.',
    keepAway: true,
  },
]

/** The pedestrian crossings on the organizer's map. */
export const CROSSINGS: readonly { corner: string; mile: number }[] = [
  { corner: 'Lafayette Ave at Fulton St', mile: 8.1 },
  { corner: 'Bedford Ave at Broadway', mile: 10.8 },
  { corner: 'First Ave at East 69th St', mile: 16.6 },
  { corner: 'First Ave at East 72nd St', mile: 16.7 },
  { corner: 'First Ave at East 83rd St', mile: 17.3 },
  { corner: 'First Ave at East 86th St', mile: 17.4 },
]

export const CROSSING_FACTS: readonly Fact[] = [
  {
    symbol: 'stairs',
    title: 'Pick your side underground',
    text: 'A station with stairs on both sides can be a way under. On the street, expect to be turned back.',
  },
  {
    symbol: 'walk',
    title: 'First to Fifth needs no crossing',
    text: "Walk from First Avenue's west side to Fifth's east side, between about 90th and 120th Streets.",
  },
  {
    symbol: 'eye',
    title: 'Tell them your corner and side',
    text: 'It is easier for a runner to find you than for you to find them.',
  },
]

/** What "partly step-free" means at a spot's station, by the spot's id. */
export const STEP_FREE_NOTES: Readonly<Record<string, string>> = {
  'long-island-city': 'G and 7: yes. E: only toward Manhattan, by an elevator north of 44th Drive.',
}

export const ACCESS_FACT: Fact = {
  symbol: 'accessibility',
  title: 'Check the whole trip',
  text: "Cheerstop's routes don't account for stairs or elevator outages. The race takes requests at accessibility@nyrr.org.",
}
