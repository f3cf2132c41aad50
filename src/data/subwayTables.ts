// The format of the subway tables, shared by the script that writes them and the code that reads.
import type { Borough, Direction, Station } from '@/domain/atlas'
import { rowFormat } from '@/utils/packedRows'

/** What neighbors along a line have in common, stored once. */
export type Stretch = [borough: Borough, routes: readonly string[], north: string, south: string]

export interface StationTable {
  stretches: Stretch[]
  /** Where each row's station is, as an encoded polyline. */
  points: string
  rows: [
    id: string,
    name: string,
    stretch: number,
    stepFree: Station['stepFree'],
    complexId: string,
  ][]
}

/** What a rider looks for on the platform. */
export type Sign = [
  routes: readonly string[],
  direction: Direction,
  heading: string,
  destinations: readonly string[],
]

export interface RideTable {
  /** The spots' stations. `rides` has a block for each, with a row for every station. */
  toStationIds: string[]
  rides: string
  onward: string
  legs: string
  signs: Sign[]
}

/** In place of a ride's minutes, a leg or an onward row, where there is none. */
export const NONE = -1

/** A ride names its first leg, and the row of `onward` that holds the next. */
export const RIDE_ROW = rowFormat({ minutes: 2, waitMinutes: 1, leg: 3, onward: 2 })
export const ONWARD_ROW = rowFormat({ leg: 3, onward: 2 })
export const LEG_ROW = rowFormat({ sign: 2, from: 2, to: 2, stops: 2 })

/** One line in one direction, by the Sunday timetable from 8:00 to 18:00. */
export interface LineService {
  /** The station of the complex that it leaves from. */
  stationId: string
  route: string
  direction: Direction
  destinations: readonly string[]
  /** The average time between trains, whatever their destination. */
  everyMinutes: number
}

export interface ServiceTable {
  /** The feed's own version, and the Sunday (YYYY-MM-DD) whose timetable was taken. */
  vintage: { feedVersion: string; sunday: string }
  lines: Record<string, LineService[]>
}
