import { Drawing, type MapCanvas } from './Drawing'

/** react-native-maps has no web version. */
export function useSpotCanvas(): MapCanvas {
  return Drawing
}
