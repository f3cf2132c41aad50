// Made-up runners, for screenshots and benchmarks.
import { BIB_COLORS, FRESH_DATA, type Runner, type UserData } from '@/domain/records'

const ADDED_AT = Date.parse('2027-01-07T12:00-05:00')
const NAMES = ['Maya', 'Jonas', 'Priya', 'Luis', 'Hana', 'Tomás', 'Amara', 'Noor', 'Wei', 'Ingrid']
const OUTFITS = ['Yellow cap, black top', 'Green singlet', '']

function sampleRunner(index: number): Runner {
  const round = Math.floor(index / NAMES.length)
  return {
    id: `sample-${index}`,
    name: `${NAMES[index % NAMES.length]}${round ? ` ${round + 1}` : ''}`,
    waveId: String(((index + 1) % 5) + 1),
    startOverride: null,
    goalSeconds: (180 + ((60 + index * 40) % 170)) * 60,
    bib: String(24_817 + index * 731),
    createdAt: ADDED_AT,
    raceYear: 2027,
    bibColor: BIB_COLORS[(index + 1) % BIB_COLORS.length] ?? null,
    lookFor: OUTFITS[index % OUTFITS.length] ?? '',
  }
}

/** Someone who starts from 14 St-Union Sq and follows that many runners. */
export function sampleData(runnerCount: number): UserData {
  return {
    ...FRESH_DATA,
    runners: Array.from({ length: runnerCount }, (_, index) => sampleRunner(index)),
    settings: { ...FRESH_DATA.settings, onboarded: true },
    whereabouts: {
      ...FRESH_DATA.whereabouts,
      pick: { stationId: '635', at: ADDED_AT, thatDayOnly: false },
    },
  }
}
