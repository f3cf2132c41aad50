export { SightingBar } from './SightingBar'
export { SightingSheet } from './SightingSheet'
export { SplitsCard } from './SplitsCard'
export type { SightingRequest } from './types'
