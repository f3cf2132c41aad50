// Random race days on the real course, against a notifier that is slow and sometimes fails.
import * as fc from 'fast-check'
import { afterAll, expect, it, vi } from 'vitest'
import { atlas } from '@/data/atlas'
import { NEW_TRIP_GAP } from '@/domain/alerts/ledger'
import { withoutRunner, withRunner } from '@/domain/edits/runners'
import { withSightings } from '@/domain/edits/sightings'
import { withStopChosen } from '@/domain/edits/stops'
import { withCheckIn, withHeading, withPickedStation } from '@/domain/edits/whereabouts'
import { MINUTE, SECOND } from '@/domain/time'
import { AlertPhone } from '../../test/support/alertPhone'
import { aRunner, at, planOf, someData } from '../../test/support/raceDay'

const runnerId = fc.constantFrom('maya', 'ben', 'cy')
const spotId = fc.constantFrom(...atlas.spots.map(({ id }) => id))
const move = (name, members = {}) => fc.record({ move: fc.constant(name), ...members })

const anyMove = fc.oneof(
  move('save', {
    id: runnerId,
    name: fc.constantFrom('Maya', 'Ben', '陽菜'),
    waveId: fc.constantFrom('1', '2', '3'),
    goalSeconds: fc.integer({ min: 180, max: 300 }).map((minutes) => minutes * 60),
  }),
  move('remove', { runnerId }),
  move('see', { runnerId }),
  move('setOff', { runnerId }),
  move('choose', { runnerId, spotId }),
  move('arrive', { spotId }),
  move('pick', { stationId: fc.constantFrom('127', '631', '635', '229') }),
  move('adjust', { leadMinutes: fc.nat(30), finishAlert: fc.boolean() }),
  move('pause', { milliseconds: fc.nat(3 * SECOND) }),
  move('pocket', { minutes: fc.nat(45) }),
  { weight: 3, arbitrary: move('nearAlert', { seconds: fc.integer({ min: -9, max: 9 }) }) },
  move('allow', { permission: fc.constantFrom('granted', 'granted', 'denied') }),
  move('restart'),
)

/** Changes the data by what the runner's plan shows, if they still exist. */
const byPlan = (edit) => (phone, params) => {
  const runner = phone.data.runners.find(({ id }) => id === params.runnerId)
  if (runner) phone.change((data) => edit(data, planOf(data, Date.now(), { runner })) || data)
}

async function skipTo(phone, time) {
  await phone.idle()
  vi.setSystemTime(Math.max(Date.now(), time()))
  void phone.reconciler.renew()
}

const MOVES = {
  save: (phone, runner) => phone.change((data) => withRunner(data, aRunner(runner))),
  remove: (phone, { runnerId }) => phone.change((data) => withoutRunner(data, runnerId)),
  see: byPlan((data, { runner, spots, now }) => {
    const spot = spots.findLast(({ passing }) => passing && passing.watchFrom <= now)?.spot
    if (!spot) return data
    const place = { spotId: spot.id, courseMeters: spot.courseMeters }
    const id = `${runner.id}-${spot.id}`
    return withSightings(data, [{ ...place, id, runnerId: runner.id, seenAt: now }])
  }),
  setOff: byPlan(
    (data, { runner, hero, now }) =>
      hero.kind === 'leave' && withHeading(data, runner.id, hero.target, now),
  ),
  choose: (phone, stop) => phone.change((data) => withStopChosen(data, stop, true)),
  arrive: (phone, { spotId }) => phone.change((data) => withCheckIn(data, spotId, Date.now())),
  pick: (phone, { stationId }) =>
    phone.change((data) => withPickedStation(data, atlas, stationId, Date.now(), 'off')),
  adjust: (phone, changes) =>
    phone.change((data) => ({ ...data, settings: { ...data.settings, ...changes } })),
  pause: (_, { milliseconds }) => vi.advanceTimersByTimeAsync(milliseconds),
  pocket: (phone, { minutes }) => skipTo(phone, () => Date.now() + minutes * MINUTE),
  nearAlert: (phone, { seconds }) =>
    skipTo(phone, () => (phone.state.upcoming[0]?.fireAt ?? 0) + seconds * SECOND),
  async allow(phone, { permission }) {
    await phone.idle()
    phone.notifier.allow(permission)
    void phone.reconciler.renew()
  },
  async restart(phone) {
    await phone.idle()
    await phone.start()
  },
}

/** Notes everything that the spectator is told, by the system or by a banner. */
class WatchedPhone extends AlertPhone {
  raised = []

  async start() {
    await super.start()
    this.reconciler.store.subscribe(({ banners }, before) => {
      this.raised.push(...banners.filter(({ id }) => !before.banners.some((old) => old.id === id)))
    })
  }

  get told() {
    return [...this.notifier.fired, ...this.raised].sort((a, b) => a.fireAt - b.fireAt)
  }
}

/** A deleted runner's id is never used again. */
function withFreshIds(moves) {
  const deletions = {}
  return moves.map((step) => {
    const key = 'id' in step ? 'id' : 'runnerId'
    const id = step[key]
    if (!id) return step
    const fresh = id + (deletions[id] ?? '')
    if (step.move === 'remove') deletions[id] = (deletions[id] ?? 0) + 1
    return { ...step, [key]: fresh }
  })
}

const timeAnnounced = ({ title, body }) => at(/\d\d:\d\d/.exec(title + body)[0])
const essentials = (alerts) =>
  alerts.map(({ id, fireAt, title, body }) => `${id} ${fireAt} ${title} ${body}`).sort()

vi.setConfig({ testTimeout: 5 * MINUTE })
afterAll(() => void vi.useRealTimers())

it('ends with the wanted alerts pending, and fires none twice, in 1,000 sequences', async () => {
  vi.useFakeTimers()
  let toldInAll = 0
  const day = fc.asyncProperty(
    fc.array(anyMove, { minLength: 8, maxLength: 30, size: 'max' }),
    fc.infiniteStream(fc.nat(1.5 * SECOND)),
    fc.infiniteStream(fc.noBias(fc.nat(6))),
    async (moves, delays, dice) => {
      vi.setSystemTime(at('8:45'))
      const phone = new WatchedPhone(atlas, someData())
      phone.notifier.delay = () => delays.next().value
      phone.notifier.fails = () => dice.next().value === 6
      await phone.start()
      for (const { move, ...params } of withFreshIds(moves)) await MOVES[move](phone, params)
      await phone.idle()

      // Only a pass that gave up, or that ended within seconds of an alert, needs another.
      const second = (Date.now() % MINUTE) / SECOND
      if (phone.state.isStuck || second < 10 || second > 50) {
        Object.assign(phone.notifier, { delay: () => 0, fails: () => false })
        await phone.recalculateAt(Date.now() + (90 - second) * SECOND)
      }

      const { told } = phone
      const repeats = (alert, earlier) =>
        earlier.id === alert.id && timeAnnounced(alert) - timeAnnounced(earlier) < NEW_TRIP_GAP
      const isAmong = (alerts, alert) => alerts.some((earlier) => repeats(alert, earlier))
      expect(told.filter((alert, index) => isAmong(told.slice(0, index), alert))).toEqual([])

      const owed = phone.wanted().alerts.filter((alert) => !isAmong(told, alert))
      const ahead = owed.filter(({ fireAt }) => fireAt > Date.now())
      const isAllowed = phone.notifier.allowed === 'granted'
      expect(essentials(phone.notifier.scheduled)).toEqual(essentials(isAllowed ? ahead : []))
      if (moves.every(({ permission }) => permission !== 'denied')) expect(owed).toEqual(ahead)
      toldInAll += told.length
    },
  )
  await fc.assert(day, { numRuns: 1000 })
  expect(toldInAll).toBeGreaterThan(1000)
})
