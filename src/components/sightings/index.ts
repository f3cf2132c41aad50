export { SightingBar } from './SightingBar'
export { SightingSheet, type SightingRequest } from './SightingSheet'
export { SplitsCard } from './SplitsCard'
