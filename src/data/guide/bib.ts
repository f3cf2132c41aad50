/** The parts of a bib, in the order of the drawing's numbers. */
export const BIB_PARTS = [
  { id: 'number', title: 'Number', text: 'Finds them in the official tracker.' },
  { id: 'color', title: 'Color', text: 'Blue, orange or pink. Sets their side of Fourth Avenue.' },
  { id: 'wave', title: 'Wave', text: '1 to 5. Sets their start time.' },
  { id: 'corral', title: 'Corral', text: 'A to F. Their starting pen within the wave.' },
] as const

export type BibPartId = (typeof BIB_PARTS)[number]['id']

/** Drawn in place of what the app was not told. */
export const BLANK_BIB = { number: '00000', wave: '1–5', corral: 'A–F' } as const
