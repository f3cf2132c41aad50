/** The race that this folder's facts describe. docs/race-facts.md gives the source of each. */
export const GUIDE_YEAR = 2026

/** In the order of the page. A link opens one by its id. */
export const SECTIONS = [
  { id: 'waves', label: 'Waves' },
  { id: 'bib', label: 'Bib' },
  { id: 'finish', label: 'Finish' },
  { id: 'bronx', label: 'Bronx' },
  { id: 'getting-around', label: 'Getting around' },
  { id: 'packing', label: 'What to bring' },
  { id: 'tracker', label: 'Tracker' },
] as const

export type SectionId = (typeof SECTIONS)[number]['id']
