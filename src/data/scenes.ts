// The app's four kinds of map, made from the bundled race.
import type { Spot } from '@/domain/atlas'
import type { LatLng } from '@/domain/geo'
import { bronxScene } from '@/domain/map/bronxScene'
import { courseScene } from '@/domain/map/courseScene'
import { finishScene } from '@/domain/map/finishScene'
import type { Scene } from '@/domain/map/scene'
import { spotScene } from '@/domain/map/spotScene'
import type { BibColor } from '@/domain/records'
import { present } from '@/utils/lists'
import { courseFor } from './course'
import { finishArea } from './finishArea'
import packedExits from './generated/westExits.json'
import { spotById, spots } from './spots'
import { stationById } from './stations'

const BRONX_CHANGE_YEAR = 2026

const westExits: Readonly<Record<string, LatLng>> = packedExits

export function sceneOfSpot(spot: Spot, raceYear: number, bibColor: BibColor | null): Scene {
  return spotScene({
    spot,
    bibColor,
    finishArea,
    course: courseFor(raceYear),
    station: present(stationById(spot.stationId), `station of ${spot.id}`),
    westExit: westExits[spot.id],
  })
}

export function sceneOfCourse(raceYear: number): Scene {
  return courseScene(courseFor(raceYear), spots)
}

export function sceneOfFinish(): Scene {
  return finishScene(finishArea, courseFor(finishArea.year))
}

export function sceneOfBronxChange(): Scene {
  const spot = present(spotById('mott-haven'), 'Bronx spot')
  return bronxScene(courseFor(BRONX_CHANGE_YEAR - 1), courseFor(BRONX_CHANGE_YEAR), spot)
}
