// The feed's transfers ignore direction. These rules cover the changes that reverse it.
import type { RideLeg } from '@/domain/atlas'
import { groupBy } from './collections'
import { USUAL_CHANGE_SECONDS } from './timetable'
import type { Timetable } from './timetable'

/** Stations outside a complex where both directions are behind the same turnstiles. */
const CROSSOVERS = [
  '120', // 96 St (1 2 3)
  '137', // Chambers St (1 2 3)
  '227', // 110 St-Malcolm X Plaza
  '621', // 125 St (4 5 6)
  'A42', // Hoyt-Schermerhorn Sts
  'B08', // Lexington Av/63 St
  'D14', // 7 Av (D E)
  'D15', // 47-50 Sts-Rockefeller Ctr
  'D26', // Prospect Park
  'D42', // W 8 St-NY Aquarium
  'D43', // Coney Island-Stillwell Av
  'G06', // Sutphin Blvd-Archer Av-JFK Airport
  'G08', // Forest Hills-71 Av
  'M11', // Myrtle Av (J M)
  'R36', // 36 St (D N R)
  'R41', // 59 St (N R)
]

/** Where a rider can cross to the other direction without leaving and paying again. */
export function crossoverIds({ stops }: Timetable): Set<string> {
  const complexes = [...groupBy(stops.values(), ({ complexId }) => complexId).values()]
  const joined = complexes.filter((complex) => complex.length > 1).flat()
  return new Set([...CROSSOVERS, ...joined.map(({ id }) => id)])
}

export function turnsBack(off: RideLeg, on: RideLeg | undefined): boolean {
  return off.toStationId === on?.fromStationId && off.direction !== on.direction
}

export function changeSeconds({ transfers }: Timetable, off: RideLeg, on: RideLeg): number {
  const listed = transfers.get(off.toStationId)?.get(on.fromStationId) ?? Infinity
  return turnsBack(off, on) ? Math.max(listed, USUAL_CHANGE_SECONDS) : listed
}
