// Every screen, hero state, sheet, dialog and bar, with the longest names that the form accepts.
import { expect, type Page } from '@playwright/test'
import type { UserData } from '@/domain/records'
import { aRunner, aSighting, at, JANUARY, someData, startingAt } from '../../test/support/raceDay'
import { brokenDashboard, fullStorage, lockedStorage, newerData } from './faults'
import { seed } from './seed'

interface Scene {
  path: string
  /** On race day. Without it, the race is ten months away. */
  clock?: string
  data?: Partial<Record<keyof UserData, unknown>>
  /** Runs in the page before the app does, to break something. */
  fault?: () => void
  /** The buttons that lead there. */
  taps?: (string | RegExp)[]
  /** Text that proves the scene was reached. */
  shows: string | RegExp
  /** Another spec runs axe on it in both themes. */
  audited?: boolean
}

export const LONG_NAMES = [
  'Maximiliana Wolfeschlegel-Montgomery III',
  'Wolfeschlegelsteinhausenbergerdorffsmith',
] as const

const runners = [
  aRunner({
    name: LONG_NAMES[0],
    bib: '248170',
    bibColor: 'orange',
    lookFor: 'Yellow cap, purple singlet with a white stripe, green socks and a Brazilian flag',
  }),
  aRunner({ id: 'jonas', name: LONG_NAMES[1], waveId: '3' }),
]
const crowd = [...runners, ...[...'ABCDEFG'].map((name) => aRunner({ id: name, name }))]
const stops = runners.map(({ id }) => ({ runnerId: id, spotId: 'bay-ridge' }))
const sightings = [aSighting('bay-ridge', '10:53', { runnerId: 'jonas' })]
const finish = [aSighting('finish', '14:25', { runnerId: 'jonas' })]
const from = { kind: 'station', stationId: '635' }
const heading = { ...stops[1], from, leftAt: at('9:50'), dueAt: at('10:45') }
const underWay = { whereabouts: { ...startingAt('635'), heading } }
const checkedIn = { whereabouts: { checkIn: { spotId: 'bay-ridge', at: at('10:00') } } }
const fresh = { runners: [], settings: { onboarded: false } }
const nowhere = { whereabouts: {} }

const MAYA = '/runner/maya'
const JONAS = '/runner/jonas'
const SAW = 'I saw them pass here'
const seen = { path: JONAS, clock: '11:00', data: { sightings } }
const planning = { path: '/plan', clock: '9:00' }

// prettier-ignore
export const SCENES: Record<string, Scene> = {
  'welcome': { path: '/', data: fresh, shows: 'Get started', audited: true },
  'welcome, location': { path: '/', data: fresh, taps: ['Get started'], shows: 'Not now', audited: true },
  'welcome, alerts': { path: '/', data: fresh, taps: ['Get started', 'Not now'], shows: /alert/i, audited: true },
  'no runners': { path: '/', data: { runners: [] }, shows: 'Add runner' },
  'runners': { path: '/', shows: 'days to go' },
  'runners on race day': { ...seen, path: '/', shows: 'Plan my day' },
  'form with errors': { path: '/add', taps: ['Save runner'], shows: "Enter your runner's name." },
  'form, filled in': { path: JONAS, taps: [/^Edit/], shows: 'Delete runner' },
  'bib sheet': { path: '/add', taps: [/bib/i], shows: 'How to read a bib' },
  'delete question': { path: JONAS, taps: [/^Edit/, 'Delete runner'], shows: 'Cancel' },
  'hero, months ahead': { path: MAYA, shows: 'Leave by' },
  'hero, time to go': { path: JONAS, clock: '9:53', shows: 'Time to go' },
  'hero, no origin': { path: JONAS, data: nowhere, shows: 'Choose a starting station' },
  'hero, on the way': { path: JONAS, clock: '10:00', data: underWay, shows: "I'm here" },
  'hero, at the spot': { path: MAYA, clock: '10:05', data: checkedIn, shows: 'Stay here' },
  'hero, running late': { path: MAYA, clock: '10:24', data: checkedIn, shows: 'I missed them' },
  'hero, finish area': { path: JONAS, clock: '14:05', shows: 'Head to the finish area' },
  'hero, finished': { path: JONAS, clock: '14:30', data: { sightings: finish }, shows: 'After the finish' },
  'station sheet': { path: MAYA, taps: ['change starting station'], shows: 'Starting station' },
  'check-in sheet': { path: MAYA, clock: '9:00', taps: ['change starting station', 'already at a spot'], shows: 'Starting station' },
  'spot sheet': { ...seen, taps: ['Change spot'], shows: 'Where are you watching?' },
  'sighting sheet': { ...seen, taps: [/^Edit.*Bay Ridge/], shows: 'Edit sighting' },
  'split sheet': { ...seen, taps: ['Add a split', 'Save split'], shows: 'Save split' },
  'sighting toast': { path: JONAS, clock: '10:53', taps: [SAW], shows: 'Undo' },
  'wave question': { path: JONAS, clock: '11:28', data: checkedIn, taps: [SAW], shows: 'a later wave?' },
  'start sheet': { path: JONAS, clock: '11:28', data: checkedIn, taps: [SAW, 'Set a custom start'], shows: 'Use this start' },
  'spot': { path: `${JONAS}/spot/east-harlem`, clock: '10:43', shows: 'No live data', audited: true },
  'spot, seen': { ...seen, path: `${JONAS}/spot/bay-ridge`, shows: 'No live data' },
  'unknown spot': { path: `${MAYA}/spot/nowhere`, shows: 'Back to Runners' },
  'day plan': { ...planning, shows: 'Best plan' },
  'day plan, a stop lost': { path: '/plan', clock: '9:40', data: { stops }, shows: 'out of reach' },
  'day plan, no runners': { path: '/plan', data: { runners: [] }, shows: 'No one to plan for yet' },
  'choices sheet': { ...planning, taps: ['Your choices'], shows: 'Most stops' },
  'share sheet': { ...planning, taps: ['Share the plan'], shows: 'Family and friends' },
  'runners sheet': { ...planning, data: { runners: crowd }, taps: ['Pick runners'], shows: LONG_NAMES[0] },
  'race info': { path: '/info', shows: 'Open the tracker', audited: true },
  'crowd sheet': { path: '/info', taps: ['Choose a spot'], shows: 'Choose a spot', audited: true },
  'settings': { path: '/settings', shows: 'Delete all data' },
  'erase question': { path: '/settings', taps: ['Delete all data'], shows: 'Delete everything' },
  'about': { path: '/about', shows: 'Credits', audited: true },
  'rehearsal bar': { path: '/settings', taps: ['Rehearse race day'], shows: 'Rehearsal ·', audited: true },
  'alert banner': { path: '/', clock: '9:16', data: { runners: crowd }, shows: '7 more for' },
  'damaged data': { path: '/', data: { runners: [...runners, { id: 'torn' }] }, shows: 'was damaged' },
  'newer data': { path: '/', fault: newerData, shows: 'from a newer Cheerstop' },
  'failed read': { path: '/', fault: lockedStorage, shows: "Couldn't open your saved data" },
  'failed save': { path: JONAS, clock: '9:53', fault: fullStorage, taps: ['On my way'], shows: "Couldn't save" },
  'crash': { path: MAYA, fault: brokenDashboard, shows: 'Cheerstop stumbled' },
}

export async function enter(
  page: Page,
  { path, clock, data, fault, taps = [], shows }: Scene,
): Promise<void> {
  await page.clock.install({ time: clock ? at(clock) : JANUARY })
  await seed(page, someData({ runners, ...data }))
  if (fault) await page.addInitScript(fault)
  await page.goto(path)
  for (const name of taps) await page.getByRole('button', { name }).last().click()
  await expect(page.getByText(shows).filter({ visible: true }).first()).toBeVisible()
}
