// The stored form of the user's data. Each record is checked alone, so a bad one costs only itself.
import * as v from '@badrap/valita'
import { parse as parsePartial, Allow } from 'partial-json'
import {
  dayChoicesSchema,
  FRESH_DATA,
  missSchema,
  notificationSchema,
  runnerSchema,
  settingsSchema,
  sightingSchema,
  stopSchema,
  whereaboutsSchema,
  type UserData,
} from './records'

const STORAGE_VERSION = 1

export interface StoredReading {
  data: UserData
  /** Set when the text holds more than `data` does, so it must not be overwritten. */
  flaw: 'damaged' | 'newer' | null
}

const anyObject = v.record()
const anyList = v.array()

export function toStoredText({ settings, ...records }: UserData): string {
  return JSON.stringify({ version: STORAGE_VERSION, settings, ...records })
}

/** Stops after the last whole record, since half of one could pass for a whole one. */
function parseCutShort(text: string): unknown {
  return parsePartial(text.slice(0, text.lastIndexOf('}') + 1), Allow.COLLECTION)
}

/** Reads what it can of a stored document, and remembers whether it had to leave anything out. */
class Salvage {
  lostSomething = false

  document(text: string): Record<string, unknown> {
    for (const parse of [JSON.parse, parseCutShort]) {
      try {
        return anyObject.parse(parse(text))
      } catch {
        this.lostSomething = true
      }
    }
    return {}
  }

  /** Gives the value in a list, or an empty list. What is absent is not lost. */
  value<T>(schema: v.Type<T>, stored: unknown): T[] {
    const result = schema.try(stored, { mode: 'strip' })
    if (!result.ok && stored !== undefined) this.lostSomething = true
    return result.ok ? [result.value] : []
  }

  list<T>(schema: v.Type<T>, stored: unknown): T[] {
    const [items = []] = this.value(anyList, stored)
    return items.flatMap((item) => this.value(schema, item))
  }

  members<T extends object>(
    shape: { [Key in keyof T]: v.Type<T[Key]> },
    defaults: T,
    stored: unknown,
  ): T {
    const [members = {}] = this.value(anyObject, stored)
    const read = { ...defaults }
    for (const key in shape) [read[key] = defaults[key]] = this.value(shape[key], members[key])
    return read
  }
}

export function fromStoredText(text: string): StoredReading {
  const salvage = new Salvage()
  const stored = salvage.document(text)
  const data: UserData = {
    runners: salvage.list(runnerSchema, stored.runners),
    sightings: salvage.list(sightingSchema, stored.sightings),
    stops: salvage.list(stopSchema, stored.stops),
    misses: salvage.list(missSchema, stored.misses),
    notifications: salvage.list(notificationSchema, stored.notifications),
    settings: salvage.members(settingsSchema.shape, FRESH_DATA.settings, stored.settings),
    whereabouts: salvage.members(
      whereaboutsSchema.shape,
      FRESH_DATA.whereabouts,
      stored.whereabouts,
    ),
    dayChoices: salvage.members(dayChoicesSchema.shape, FRESH_DATA.dayChoices, stored.dayChoices),
  }
  if (stored.version === STORAGE_VERSION && !salvage.lostSomething) return { data, flaw: null }

  const isNewer = typeof stored.version === 'number' && stored.version > STORAGE_VERSION
  // Whoever stored this has been here before, so they skip the welcome.
  const settings = { ...data.settings, onboarded: true }
  return { data: { ...data, settings }, flaw: isNewer ? 'newer' : 'damaged' }
}
