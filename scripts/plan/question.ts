// Turns one line of input into the records that the app would hold.
import { z } from 'zod'
import { atlas } from '@/data/atlas'
import { spotById } from '@/data/spots'
import { readGoal } from '@/domain/form/goalText'
import {
  FRESH_DATA,
  LIMITS,
  type Runner,
  type Sighting,
  type UserData,
  type Whereabouts,
} from '@/domain/records'
import { reviewSighting } from '@/domain/sightings/sightingReview'
import { nextRaceYear, type Instant } from '@/domain/time'
import { present } from '@/utils/lists'

const instant = z
  .union(
    [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
    'Give an ISO instant with its zone, like 2027-11-07T15:43:00Z',
  )
  .transform((text) => Date.parse(text))
const spotId = z.string().refine(spotById, 'No spot has this id')

const questionSchema = z.object({
  now: instant,
  origin: z.union(
    [
      z.object({ stationId: z.string().refine(atlas.station, 'No station has this id') }),
      z.object({ spotId }),
      z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) }),
    ],
    'Give {"stationId": text}, {"spotId": text} or {"lat": number, "lng": number}',
  ),
  wave: z.union([z.number(), z.string()], 'Give the number of the wave').transform(String),
  goal: z.string(),
  sightings: z.array(z.object({ spotId, seenAt: instant })).nullish(),
  start: instant.nullish(),
  bufferMinutes: z.int().min(LIMITS.bufferMinutes.min).max(LIMITS.bufferMinutes.max).nullish(),
  allowances: z.boolean().nullish(),
})

type Question = z.infer<typeof questionSchema>

const REFUSALS = { 'before-start': 'is not after the start', future: 'is in the future' }

function runnerOf({ now, wave, goal, start }: Question): Runner {
  const raceYear = nextRaceYear(now)
  const waves = atlas.waves(raceYear)
  if (!waves.some(({ id }) => id === wave)) throw new Error(`wave: Give 1 to ${waves.length}`)
  const reading = readGoal(goal)
  if (reading.kind !== 'goal') throw new Error(`goal: ${reading.message}`)
  return {
    id: 'runner',
    name: 'Runner',
    waveId: wave,
    startOverride: start ?? null,
    goalSeconds: reading.seconds,
    bib: null,
    createdAt: now,
    raceYear,
    bibColor: null,
    lookFor: '',
  }
}

/** Takes an odd pace as confirmed, and refuses whatever would drop another sighting. */
function sightingsOf({ sightings, now }: Question, runner: Runner): Sighting[] {
  const kept: Sighting[] = []
  for (const [index, given] of (sightings ?? []).entries()) {
    const { courseMeters } = present(spotById(given.spotId), 'spot')
    const sighting = { ...given, id: String(index), runnerId: runner.id, courseMeters }
    const review = reviewSighting(atlas, runner, kept, sighting, now)
    const refusal = (why: string): Error => new Error(`sightings: ${given.spotId} ${why}`)
    if (review.kind === 'repeat') continue
    if (review.kind === 'refused') throw refusal(REFUSALS[review.reason])
    if (review.replaces) throw refusal('is given twice')
    const [conflict] = review.conflicts
    if (conflict) throw refusal(`is out of course order with ${conflict.spotId}`)
    kept.push(sighting)
  }
  return kept
}

function clueOf({ origin, now }: Question): Partial<Whereabouts> {
  if ('stationId' in origin) return { pick: { ...origin, at: now, thatDayOnly: false } }
  if ('spotId' in origin) return { checkIn: { ...origin, at: now } }
  return { fix: { ...origin, at: now } }
}

/** Throws an error whose message names the field that cannot be used. */
export function readQuestion(line: string): { now: Instant; runner: Runner; data: UserData } {
  const parsed = questionSchema.safeParse(JSON.parse(line.trim()))
  if (!parsed.success) {
    const faults = parsed.error.issues.map(
      ({ path, message }) => `${path.join('.') || 'line'}: ${message}`,
    )
    throw new Error(faults.join('; '))
  }
  const question = parsed.data
  const runner = runnerOf(question)
  const { settings, whereabouts } = FRESH_DATA
  const data: UserData = {
    ...FRESH_DATA,
    sightings: sightingsOf(question, runner),
    whereabouts: { ...whereabouts, ...clueOf(question) },
    settings: {
      ...settings,
      bufferMinutes: question.bufferMinutes ?? settings.bufferMinutes,
      allowances: question.allowances ?? settings.allowances,
    },
  }
  return { now: question.now, runner, data }
}
