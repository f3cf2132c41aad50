// The bundled facts that plans are made from. src/data holds the real ones; tests make their own.
import type { LatLng } from './geo'
import type { Instant } from './time'
import type { WindowModel } from './watchWindow'

export type Borough = 'Staten Island' | 'Brooklyn' | 'Queens' | 'Manhattan' | 'Bronx'

/** The timetable's two directions. They are not compass points: on the L, N is west. */
export type Direction = 'N' | 'S'

export interface Instruction {
  title: string
  detail: string
}

/** What a visitor is told about a spot. None of it names a side that the bib's color decides. */
export interface SpotGuide {
  /** The way up to the street. Reads after "Exit at". */
  exit: string
  /** From there on. Empty where the course is at the top of the stairs. */
  walkSteps: readonly Instruction[]
  /** The corner where everyone goes in, at a spot with screening. */
  gate?: string
  tips: readonly string[]
}

export interface Spot extends LatLng, SpotGuide {
  id: string
  order: number
  name: string
  corner: string
  borough: Borough
  courseMeters: number
  /** Where runners are heading as they arrive, clockwise from true north. */
  runnerBearingDeg: number
  standSide: string
  standCompass: 'north' | 'east' | 'south' | 'west'
  standRunnerSide: 'left' | 'right'
  /** Only on Fourth Avenue, where orange bibs take the other roadway. */
  orangeStandSide?: string
  stationId: string
  walkMeters: number
  /** From the platform to the curb, screening included. */
  walkMinutes: number
  screeningMinutes: number
  /** From a station entrance to where one stands. */
  walkPath: readonly LatLng[]
}

export interface Wave {
  id: string
  label: string
  startTime: Instant
}

export interface Station extends LatLng {
  id: string
  name: string
  borough: Borough
  /** The lines that stop here on a Sunday, as their signs name them. */
  routes: readonly string[]
  directions: Record<Direction, string>
  stepFree: 'yes' | 'partly' | 'no'
  /** Stations that share it are joined indoors. A walk between two complexes is by the street. */
  complexId: string
}

export interface RideTime {
  fromStationId: string
  toStationId: string
  /** Scheduled time on trains, plus 5 minutes for each change. */
  minutes: number
  /** The extra minutes that cover 90% of Sunday departures on the route shown. */
  waitMinutes: number
}

/** One train of a ride. Where a leg starts at another station than the last ended, one walks. */
export interface RideLeg {
  /** Any of these lines will do. */
  routes: readonly string[]
  direction: Direction
  /** That direction's name for these lines alone, such as "Uptown" or "Coney Island". */
  heading: string
  fromStationId: string
  toStationId: string
  stops: number
  /** What the trains' signs say. */
  destinations: readonly string[]
}

export interface CoursePoint extends LatLng {
  meters: number
}

export interface CoursePath {
  year: number
  points: readonly CoursePoint[]
}

/** A piece of dry land. Brooklyn and Queens are two pieces of one island. */
export interface Land {
  name: string
  island: string
  shore: readonly LatLng[]
}

export interface Atlas {
  /** In course order. The last is the finish. */
  spots: readonly Spot[]
  stations: readonly Station[]
  lands: readonly Land[]
  windowModel: WindowModel
  station: (id: string) => Station | undefined
  rideTime: (fromStationId: string, toStationId: string) => RideTime | undefined
  rideLegs: (fromStationId: string, toStationId: string) => readonly RideLeg[]
  waves: (raceYear: number) => readonly Wave[]
  course: (raceYear: number) => CoursePath
}
