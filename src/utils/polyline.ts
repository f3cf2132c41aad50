import { decode, encode } from '@mapbox/polyline'

interface Point {
  lat: number
  lng: number
}

/** Packs a path as an encoded polyline, exact to about a meter. */
export function packPath(path: readonly Point[]): string {
  return encode(path.map(({ lat, lng }) => [lat, lng]))
}

export function unpackPath(packed: string): Point[] {
  return decode(packed).map(([lat, lng]) => ({ lat, lng }))
}
