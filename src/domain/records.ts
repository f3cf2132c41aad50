// What the spectator enters. These schemas are the types, and check every record read from storage.
import * as z from 'zod/mini'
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

const between = ({ min, max }: { min: number; max: number }): z.ZodMiniNumber<number> =>
  z.number().check(z.gte(min), z.lte(max))

const wholeBetween = (limits: { min: number; max: number }): z.ZodMiniNumber<number> =>
  between(limits).check(z.multipleOf(1))

const id = z.string().check(z.minLength(1))
const instant = between({ min: 0, max: Date.UTC(3000, 0) })
const latLng = { lat: between({ min: -90, max: 90 }), lng: between({ min: -180, max: 180 }) }

export const runnerSchema = z.object({
  id,
  name: z.string().check(z.minLength(1)),
  waveId: id,
  startOverride: z.nullable(instant),
  goalSeconds: wholeBetween(LIMITS.goalSeconds),
  bib: z.nullable(z.string()),
  createdAt: instant,
  /** The race that was next when they were added. It does not move when the year turns. */
  raceYear: wholeBetween({ min: 1970, max: 3000 }),
  bibColor: z.nullable(z.enum(BIB_COLORS)),
  /** What they wear. Empty when not given. */
  lookFor: z.string(),
})

export const sightingSchema = z.object({
  id,
  runnerId: id,
  /** A spot's id or, for an official split, a timing mark's. */
  spotId: id,
  courseMeters: between({ min: 1, max: RACE_METERS }),
  seenAt: instant,
  /** Set on a split that was typed as time since the start, and so moves with the start. */
  elapsed: z.optional(z.literal(true)),
})

export const settingsSchema = z.object({
  leadMinutes: wholeBetween(LIMITS.leadMinutes),
  bufferMinutes: wholeBetween(LIMITS.bufferMinutes),
  finishAlert: z.boolean(),
  onboarded: z.boolean(),
  /** "Allow for train waits and early runners". */
  allowances: z.boolean(),
  units: z.enum(['mi', 'km']),
})

/** One runner at one spot. */
export const stopSchema = z.object({ runnerId: id, spotId: id })

/** "I missed them". It lapses if a new start or split shows that they pass after `passedBy`. */
export const missSchema = z.extend(stopSchema, { passedBy: instant })

const placeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('station'), stationId: id }),
  z.object({ kind: z.literal('spot'), spotId: id }),
  z.object({ kind: z.literal('location'), ...latLng }),
])

/** The latest clue of each kind to where the one spectator is. */
export const whereaboutsSchema = z.object({
  /** The phone's position, and when it first came within 200 m of there. */
  fix: z.nullable(z.object({ ...latLng, at: instant })),
  /** The spot where they last tapped "I'm here". */
  checkIn: z.nullable(z.object({ spotId: id, at: instant })),
  /** The trip on which they last tapped "On my way". */
  heading: z.nullable(
    z.object({ spotId: id, runnerId: id, from: placeSchema, leftAt: instant, dueAt: instant }),
  ),
  /** The starting station. One picked while location works holds for that day only. */
  pick: z.nullable(z.object({ stationId: id, at: instant, thatDayOnly: z.boolean() })),
})

export const notificationSchema = z.object({
  id,
  runnerId: id,
  kind: z.enum(['leave', 'finish']),
  fireAt: instant,
  /** The leave time, or the start of the finish range, that it announces. */
  dueAt: z.optional(instant),
})

/** What the spectator asks of "Plan my day". Kept, so that a repaired plan honors it too. */
export const dayChoicesSchema = z.object({
  /** Whom to plan for, when there are too many runners to plan for all. */
  runnerIds: z.array(id),
  maxStops: z.nullable(z.int().check(z.gte(1))),
  endAtFinish: z.boolean(),
  stepFree: z.boolean(),
  /** By spot id. */
  spots: z.record(id, z.enum(['pin', 'skip'])),
})

export type BibColor = (typeof BIB_COLORS)[number]
export type Runner = z.infer<typeof runnerSchema>
export type Sighting = z.infer<typeof sightingSchema>
export type Settings = z.infer<typeof settingsSchema>
export type Units = Settings['units']
export type Stop = z.infer<typeof stopSchema>
export type Place = z.infer<typeof placeSchema>
export type Whereabouts = z.infer<typeof whereaboutsSchema>
export type Fix = NonNullable<Whereabouts['fix']>
export type Heading = NonNullable<Whereabouts['heading']>
export type ScheduledNotification = z.infer<typeof notificationSchema>
export type DayChoices = z.infer<typeof dayChoicesSchema>

/** Everything that the app keeps. */
export interface UserData {
  runners: readonly Runner[]
  sightings: readonly Sighting[]
  /** The chosen stops. Their order in time follows from the runners' paces. */
  stops: readonly Stop[]
  /** Where the spectator tapped "I missed them". */
  misses: readonly z.infer<typeof missSchema>[]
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
