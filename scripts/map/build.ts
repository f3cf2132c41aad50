// Derives the west exits on Fourth Avenue, and the ground under every drawn map.
import { spots } from '@/data/spots'
import { readJson, sourceFolder, writeGenerated } from '../lib/files'
import { cutBaseMap, type Polygons, type Streets } from './cut'
import { findWestExits } from './exits'

const NEWEST_YEAR = Infinity

async function build(source: string): Promise<void> {
  writeGenerated('westExits.json', findWestExits(source, spots))

  // The scenes read the exits, so they load only after those are written.
  const { sceneOfBronxChange, sceneOfCourse, sceneOfFinish, sceneOfSpot } =
    await import('@/data/scenes')
  const scenes = [
    sceneOfCourse(NEWEST_YEAR),
    sceneOfFinish(),
    sceneOfBronxChange(),
    ...spots.map((spot) => sceneOfSpot(spot, NEWEST_YEAR, null)),
  ]
  const city = {
    land: readJson(source, 'map/land.geojson') as Polygons,
    parks: readJson(source, 'map/parks.geojson') as Polygons,
    lakes: readJson(source, 'map/water.geojson') as Polygons,
    streets: readJson(source, 'map/streets.geojson') as Streets,
  }
  const baseMaps = scenes.map(({ baseMapId, framing }) => [baseMapId, cutBaseMap(city, framing)])
  writeGenerated('baseMaps.json', Object.fromEntries(baseMaps))
}

void build(sourceFolder())
