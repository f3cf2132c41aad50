import type { Atlas } from '@/domain/atlas'
import { unpackPath } from '@/utils/polyline'
import { courseFor } from './course'
import lands from './generated/lands.json'
import { rideLegs, rideTime } from './rides'
import { spots } from './spots'
import { wavesFor } from './starts'
import { stationById, stations } from './stations'
import { windowModel } from './windowModel'

/** The real course and the real subway. */
export const atlas: Atlas = {
  spots,
  stations,
  lands: lands.map((land) => ({ ...land, shore: unpackPath(land.shore) })),
  windowModel,
  station: stationById,
  rideTime,
  rideLegs,
  waves: wavesFor,
  course: courseFor,
}
