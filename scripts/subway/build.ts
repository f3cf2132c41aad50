// Derives the stations, the ride from each to every spot, and the Sunday service at the spots.
import { spots } from '@/data/spots'
import { sourceFolder, writeGenerated } from '../lib/files'
import { readTimetable } from './feed'
import { rideTable, serviceTable, stationTable } from './tables'

const timetable = readTimetable(sourceFolder(), process.argv[3])
const spotStationIds = [...new Set(spots.map(({ stationId }) => stationId))]

// Rides refer to stations by their place, so nothing is written until all of it is derived.
const tables = {
  'stations.json': stationTable(timetable),
  'service.json': serviceTable(timetable, spotStationIds),
  'rides.json': rideTable(timetable, spotStationIds),
}
for (const [name, table] of Object.entries(tables)) writeGenerated(name, table)
