import type { Item } from './types'

export interface PackingList {
  note: string
  items: readonly Item[]
}

export const TO_BRING: PackingList = {
  note: 'Our suggestions. Bags may be searched, and entry is quicker without one.',
  items: [
    { symbol: 'battery', title: 'Charged phone' },
    { symbol: 'card', title: 'A card for the subway' },
    { symbol: 'clothes', title: 'Warm layers' },
    { symbol: 'bib', title: 'Their bib number' },
    { symbol: 'pin', title: 'A place to meet' },
    { symbol: 'bag', title: 'Small bag, or none' },
  ],
}

export const BANNED: PackingList = {
  note: "Not allowed in race venues, such as the finish. Service animals may enter. This is an older list of the organizer's, and police have the last word.",
  items: [
    { symbol: 'backpack', title: 'Backpacks' },
    { symbol: 'stroller', title: 'Strollers' },
    { symbol: 'umbrella', title: 'Umbrellas' },
    { symbol: 'suitcase', title: 'Suitcases' },
    { symbol: 'cooler', title: 'Coolers' },
    { symbol: 'tent', title: 'Tents' },
    { symbol: 'chair', title: 'Folding chairs' },
    { symbol: 'blanket', title: 'Big blankets' },
    { symbol: 'flag', title: 'Poles and sticks' },
    { symbol: 'glass', title: 'Glass' },
    { symbol: 'alcohol', title: 'Alcohol' },
    { symbol: 'spray', title: 'Aerosols' },
    { symbol: 'drone', title: 'Drones' },
    { symbol: 'fireworks', title: 'Fireworks' },
    { symbol: 'weapon', title: 'Weapons' },
    { symbol: 'bottle', title: 'Drinks over one liter' },
    { symbol: 'pet', title: 'Pets' },
  ],
}
