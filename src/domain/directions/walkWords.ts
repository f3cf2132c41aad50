// Walks for which no street route is bundled are given as a bearing and a distance.
import type { CoursePath, Instruction } from '../atlas'
import { formatMinutes, type Format } from '../format'
import { countCrossings, metersBetween, movedBy, offsetMeters, type LatLng } from '../geo'
import { MANHATTAN_GRID_DEG } from '../map/finishScene'
import { walkingMinutes } from '../origin'

const WINDS = 'north northeast east southeast south southwest west northwest'.split(' ')
/** A station's stairs lie about this far from its center, on either side of the street. */
const STAIRS_METERS = 60

export interface Walk {
  from: LatLng
  to: LatLng
  /** Reads after "to". */
  name: string
  land: string | undefined
}

export function walkWords(
  { from, to, name, land }: Walk,
  course: CoursePath,
  format: Format,
): Instruction {
  const meters = metersBetween(from, to)
  const { east, north } = offsetMeters(from, to)
  const bearingDeg = (Math.atan2(east, north) * 180) / Math.PI
  // In Manhattan, north means up the avenues.
  const localDeg = 360 + bearingDeg - (land === 'Manhattan' ? MANHATTAN_GRID_DEG : 0)
  const wind = WINDS[Math.round(localDeg / 45) % WINDS.length]

  const title = `Walk to ${name}`
  if (meters <= STAIRS_METERS) return { title, detail: "It's right by you." }
  const stairs = movedBy(from, meters - STAIRS_METERS, bearingDeg)
  const way = `${format.length(meters)} ${wind}, about ${formatMinutes(Math.ceil(walkingMinutes(meters)))}.`
  return countCrossings(from, stairs, course.points) > 0
    ? { title, detail: `${way} The course may be in the way: allow extra time to cross.` }
    : { title, detail: way }
}
