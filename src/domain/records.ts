// What the spectator enters. These schemas are the types, and check every record read from storage.
import * as v from '@badrap/valita'
import { RACE_METERS } from './pace'

export const LIMITS = {
  runners: 50,
  plannedRunners: 8,
  nameCharacters: 40,
  lookForCharacters: 80,
  bibDigits: 6,
  goalSeconds: { min: 2 * 3600, max: 10 * 3600 },
  leadMinutes: { min: 0, max: 30 },
  bufferMinutes: { min: 0, max: 20 },
} as const

export const BIB_COLORS = ['blue', 'orange', 'pink'] as const

const between = ({ min, max }: { min: number; max: number }): v.Type<number> =>
  v.number().assert((value) => value >= min && value <= max)

const wholeBetween = (limits: { min: number; max: number }): v.Type<number> =>
  between(limits).assert(Number.isInteger)

const oneOf = <const T extends string>(values: readonly T[]): v.Type<T> =>
  v.string().assert((value): value is T => values.includes(value as T))

const text = v.string().assert((value) => value !== '')
const id = text
const instant = between({ min: 0, max: Date.UTC(3000, 0) })
const latLng = { lat: between({ min: -90, max: 90 }), lng: between({ min: -180, max: 180 }) }

export const runnerSchema = v.object({
  id,
  name: text,
  waveId: id,
  startOverride: instant.nullable(),
  goalSeconds: wholeBetween(LIMITS.goalSeconds),
  bib: v.string().nullable(),
  createdAt: instant,
  /** The race that was next when they were added. It does not move when the year turns. */
  raceYear: wholeBetween({ min: 1970, max: 3000 }),
  bibColor: oneOf(BIB_COLORS).nullable(),
  /** What they wear. Empty when not given. */
  lookFor: v.string(),
})

export const sightingSchema = v.object({
  id,
  runnerId: id,
  /** A spot's id or, for an official split, a timing mark's. */
  spotId: id,
  courseMeters: between({ min: 1, max: RACE_METERS }),
  seenAt: instant,
  /** Set on a split that was typed as time since the start, and so moves with the start. */
  elapsed: v.literal(true).optional(),
})

export const settingsSchema = v.object({
  leadMinutes: wholeBetween(LIMITS.leadMinutes),
  bufferMinutes: wholeBetween(LIMITS.bufferMinutes),
  finishAlert: v.boolean(),
  onboarded: v.boolean(),
  /** "Allow for train waits and early runners". */
  allowances: v.boolean(),
  units: oneOf(['mi', 'km']),
})

/** One runner at one spot. */
export const stopSchema = v.object({ runnerId: id, spotId: id })

/** "I missed them". It lapses if a new start or split shows that they pass after `passedBy`. */
export const missSchema = stopSchema.extend({ passedBy: instant })

const placeSchema = v.union(
  v.object({ kind: v.literal('station'), stationId: id }),
  v.object({ kind: v.literal('spot'), spotId: id }),
  v.object({ kind: v.literal('location'), ...latLng }),
)

/** The latest clue of each kind to where the one spectator is. */
export const whereaboutsSchema = v.object({
  /** The phone's position, and when it first came within 200 m of there. */
  fix: v.object({ ...latLng, at: instant }).nullable(),
  /** The spot where they last tapped "I'm here". */
  checkIn: v.object({ spotId: id, at: instant }).nullable(),
  /** The trip on which they last tapped "On my way". */
  heading: v
    .object({ spotId: id, runnerId: id, from: placeSchema, leftAt: instant, dueAt: instant })
    .nullable(),
  /** The starting station. One picked while location works holds for that day only. */
  pick: v.object({ stationId: id, at: instant, thatDayOnly: v.boolean() }).nullable(),
})

export const notificationSchema = v.object({
  id,
  runnerId: id,
  kind: oneOf(['leave', 'finish']),
  fireAt: instant,
  /** The leave time, or the start of the finish range, that it announces. */
  dueAt: instant.optional(),
})

/** What the spectator asks of "Plan my day". Kept, so that a repaired plan honors it too. */
export const dayChoicesSchema = v.object({
  /** Whom to plan for, when there are too many runners to plan for all. */
  runnerIds: v.array(id),
  maxStops: wholeBetween({ min: 1, max: Infinity }).nullable(),
  endAtFinish: v.boolean(),
  stepFree: v.boolean(),
  /** By spot id. */
  spots: v.record(oneOf(['pin', 'skip'])),
})

export type BibColor = (typeof BIB_COLORS)[number]
export type Runner = v.Infer<typeof runnerSchema>
export type Sighting = v.Infer<typeof sightingSchema>
export type Settings = v.Infer<typeof settingsSchema>
export type Units = Settings['units']
export type Stop = v.Infer<typeof stopSchema>
export type Place = v.Infer<typeof placeSchema>
export type Whereabouts = v.Infer<typeof whereaboutsSchema>
export type Fix = NonNullable<Whereabouts['fix']>
export type Heading = NonNullable<Whereabouts['heading']>
export type ScheduledNotification = v.Infer<typeof notificationSchema>
export type DayChoices = v.Infer<typeof dayChoicesSchema>

/** Everything that the app keeps. */
export interface UserData {
  runners: readonly Runner[]
  sightings: readonly Sighting[]
  /** The chosen stops. Their order in time follows from the runners' paces. */
  stops: readonly Stop[]
  /** Where the spectator tapped "I missed them". */
  misses: readonly v.Infer<typeof missSchema>[]
  /** Alerts that were set or have fired, kept so that none fires twice. */
  notifications: readonly ScheduledNotification[]
  settings: Settings
  whereabouts: Whereabouts
  dayChoices: DayChoices
}

export const FRESH_DATA: UserData = {
  runners: [],
  sightings: [],
  stops: [],
  misses: [],
  notifications: [],
  settings: {
    leadMinutes: 5,
    bufferMinutes: 5,
    finishAlert: true,
    onboarded: false,
    allowances: true,
    units: 'mi',
  },
  whereabouts: { fix: null, checkIn: null, heading: null, pick: null },
  dayChoices: { runnerIds: [], maxStops: null, endAtFinish: false, stepFree: false, spots: {} },
}
