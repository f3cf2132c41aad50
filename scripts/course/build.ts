// Derives the spots, each year's course line and the shorelines.
import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import type { CoursePath, Spot, SpotGuide } from '@/domain/atlas'
import { RACE_METERS } from '@/domain/pace'
import { packPath } from '@/utils/polyline'
import { readJson, sourceFolder, writeGenerated } from '../lib/files'
import { packLands } from './lands'

/** The part of the finish's `walkMinutes` that is spent in the security line. */
const FINISH_SCREENING_MINUTES = 10

/** The source's own notes are left out: the app's wording is in src/data/spotGuides.ts. */
type SourceSpot = Omit<Spot, 'screeningMinutes' | keyof SpotGuide> &
  Record<'stationName' | 'longWalk' | 'walkSteps' | 'facts', unknown>

const source = sourceFolder()

writeGenerated(
  'spots.json',
  (readJson(source, 'course/spots.json') as SourceSpot[]).map(
    ({
      stationName: _name,
      longWalk: _long,
      walkSteps: _steps,
      facts: _facts,
      walkPath,
      ...spot
    }) => ({
      ...spot,
      screeningMinutes: spot.courseMeters === RACE_METERS ? FINISH_SCREENING_MINUTES : 0,
      walkPath: packPath(walkPath),
    }),
  ),
)

writeGenerated(
  'courses.json',
  readdirSync(join(source, 'course'))
    .filter((file) => /^course-\d{4}\.json$/.test(file))
    .sort()
    .map((file) => {
      const { year, points } = readJson(source, 'course', file) as CoursePath
      return { year, path: packPath(points), meters: points.map(({ meters }) => meters) }
    }),
)

writeGenerated(
  'lands.json',
  packLands(readJson(source, 'map/land.geojson') as Parameters<typeof packLands>[0]),
)
