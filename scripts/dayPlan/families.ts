// Seeded spectators and their runners, for the day plan's benchmark and tests.
import { atlas } from '@/data/atlas'
import { dayOf, type Day } from '@/domain/dayPlan/day'
import { needsFerry } from '@/domain/origin'
import { BIB_COLORS, FRESH_DATA, type Runner, type UserData } from '@/domain/records'
import { situationOf } from '@/domain/situation'
import { onRaceDay, type Instant } from '@/domain/time'
import type { Random } from '../lib/random'

const RACE_YEAR = 2027
const WAVES = atlas.waves(RACE_YEAR).length

export const RACE_MORNING = onRaceDay(RACE_YEAR, { hour: 7, minute: 0 })

type Entry = (random: Random, index: number) => { wave: number; goalMinutes: number }

/** An ordinary family, then those that are hard on the search. */
export const FAMILIES = {
  mixed: ({ between }) => ({ wave: between(1, WAVES), goalMinutes: between(180, 360) }),
  identical: () => ({ wave: 3, goalMinutes: 270 }),
  'close together': ({ between }) => ({ wave: 3, goalMinutes: between(255, 285) }),
  'all waves': ({ between }, index) => ({
    wave: (index % WAVES) + 1,
    goalMinutes: between(120, 600),
  }),
  walkers: ({ between }) => ({ wave: between(1, WAVES), goalMinutes: between(420, 600) }),
} satisfies Record<string, Entry>

/** Someone who follows that many runners, and starts from any station. */
export function seededFamily(
  random: Random,
  size: number,
  entry: Entry = FAMILIES.mixed,
): UserData {
  const runners = Array.from({ length: size }, (_, index): Runner => {
    const { wave, goalMinutes } = entry(random, index)
    return {
      id: `runner-${index}`,
      name: `Runner ${index + 1}`,
      waveId: String(wave),
      startOverride: null,
      goalSeconds: goalMinutes * 60,
      bib: null,
      createdAt: RACE_MORNING,
      raceYear: RACE_YEAR,
      // Half of spectators do not know the color.
      bibColor: BIB_COLORS[random.between(0, 2 * BIB_COLORS.length - 1)] ?? null,
      lookFor: '',
    }
  })
  const station = random.pick(atlas.stations.filter((each) => !needsFerry(each)))
  const pick = { stationId: station.id, at: RACE_MORNING, thatDayOnly: false }
  return { ...FRESH_DATA, runners, whereabouts: { ...FRESH_DATA.whereabouts, pick } }
}

export function dayAt(data: UserData, now: Instant, world = atlas): Day {
  return dayOf(world, situationOf(world, data, now, 'off'), data.runners)
}
