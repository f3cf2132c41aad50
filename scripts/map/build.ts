// Derives the ground under every drawn map, and the west exits on Fourth Avenue.
import { courseFor } from '@/data/course'
import { finishArea } from '@/data/finishArea'
import { spotById, spots } from '@/data/spots'
import { bronxScene } from '@/domain/map/bronxScene'
import { courseScene } from '@/domain/map/courseScene'
import { finishScene } from '@/domain/map/finishScene'
import { spotScene } from '@/domain/map/spotScene'
import { present } from '@/utils/lists'
import { readJson, sourceFolder, writeGenerated } from '../lib/files'
import { cutBaseMap, type Polygons, type Streets } from './cut'
import { findWestExits } from './exits'

const source = sourceFolder()
const city = {
  land: readJson(source, 'map/land.geojson') as Polygons,
  parks: readJson(source, 'map/parks.geojson') as Polygons,
  lakes: readJson(source, 'map/water.geojson') as Polygons,
  streets: readJson(source, 'map/streets.geojson') as Streets,
}
const westExits = findWestExits(source, spots)
const course = courseFor(Infinity)

// Only each scene's framing is used here, and a station's name and lines do not change it.
const station = { name: '', routes: [] }
const scenes = [
  courseScene(course, spots),
  finishScene(finishArea, course),
  bronxScene(courseFor(2025), courseFor(2026), present(spotById('mott-haven'), 'Bronx spot')),
  ...spots.map((spot) =>
    spotScene({ spot, course, station, finishArea, bibColor: null, westExit: westExits[spot.id] }),
  ),
]

writeGenerated('westExits.json', westExits)
writeGenerated(
  'baseMaps.json',
  Object.fromEntries(
    scenes.map(({ baseMapId, framing }) => [baseMapId, cutBaseMap(city, framing)]),
  ),
)
