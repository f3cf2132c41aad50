import { afterEach, describe, expect, it, vi } from 'vitest'
import { testAlert } from '@/domain/alerts/wanted'
import { withoutRunner, withRunner } from '@/domain/edits/runners'
import { withSightings } from '@/domain/edits/sightings'
import { withHeading, withLocationPreferred, withoutHeading } from '@/domain/edits/whereabouts'
import { HOUR, MINUTE } from '@/domain/time'
import { AlertPhone } from '../../test/support/alertPhone'
import {
  aRunner,
  aSighting,
  at,
  format,
  planOf,
  someData,
  startingAt,
  straightCourse,
} from '../../test/support/raceDay'

// Ana passes the one spot at 10:46–10:54, so the spectator leaves by 10:06.
const world = { ...straightCourse([16_878]), rideLegs: () => [] }
const ana = aRunner({ id: 'ana', name: 'Ana', waveId: '1', goalSeconds: 15_000 })
const ben = { ...ana, id: 'ben', name: 'Ben', waveId: '2' }
const LEAVE = '10:01 Leave by 10:06 for Ana'
const FINISH = '13:10 Ana should be finishing'

const lines = (alerts) => alerts.map(({ fireAt, title }) => `${format.clock(fireAt)} ${title}`)
const startingLater = (minutes) => (data) =>
  withRunner(data, { ...ana, startOverride: at('9:10') + minutes * MINUTE })

async function phoneAt(now, runners = [ana], settings = {}) {
  vi.useFakeTimers({ now })
  const data = someData({ runners, settings, whereabouts: startingAt('home') })
  const phone = new AlertPhone(world, data)
  await phone.restart()
  return phone
}

async function save(phone, edit) {
  phone.change(edit)
  await phone.idle()
}

afterEach(() => {
  vi.useRealTimers()
  vi.unstubAllEnvs()
})

describe('the time of an alert', () => {
  it.each(['UTC', 'America/Los_Angeles', 'Asia/Tokyo'])('is the same in %s', async (zone) => {
    vi.stubEnv('TZ', zone)
    const { notifier } = await phoneAt(at('9:00'))
    expect(notifier.scheduled[0].fireAt).toBe(Date.parse('2027-11-07T15:01Z'))
    expect(lines(notifier.scheduled)).toEqual([LEAVE, FINISH])
  })

  it('allows for the clocks going back overnight', async () => {
    const { notifier } = await phoneAt(Date.parse('2027-11-06T21:00-04:00'))
    expect(notifier.scheduled[0].fireAt - Date.now()).toBe(14 * HOUR + MINUTE)
  })

  it('is the leave time itself when the only stored setting is a lead of 0', async () => {
    const phone = await phoneAt(at('9:00'))
    const settings = { leadMinutes: 0, onboarded: true }
    phone.stored = JSON.stringify({ ...JSON.parse(phone.stored), settings })
    await phone.restart()
    expect(lines(phone.notifier.scheduled)).toEqual(['10:06 Leave by 10:06 for Ana', FINISH])
  })

  it('moves 6 minutes when a sighting moves the leave time by 6 (acceptance check 12)', async () => {
    const phone = await phoneAt(at('10:03:01'), [ana], { allowances: false, leadMinutes: 1 })
    expect(lines(phone.notifier.scheduled)[0]).toBe('10:05 Leave by 10:06 for Ana')
    const sighting = aSighting('8439', '10:02:05', { runnerId: 'ana' })
    await save(phone, (data) => withSightings(data, [sighting]))
    expect(lines(phone.notifier.scheduled)).toEqual([
      '10:11 Leave by 10:12 for Ana',
      '13:22 Ana should be finishing',
    ])
  })
})

describe('once only', () => {
  async function saveLate(fails) {
    const phone = await phoneAt(at('10:03'), [])
    phone.notifier.fails = fails
    await save(phone, (data) => withRunner(data, ana))
    return phone
  }

  it('tells the spectator at once when the alert time has gone, and not again', async () => {
    const phone = await saveLate(() => false)
    await phone.recalculateAt(at('10:04'))
    await phone.restart()
    await phone.recalculateAt(at('10:05'))
    expect(lines(phone.notifier.fired)).toEqual(['10:03 Leave by 10:06 for Ana'])
    expect(phone.state.banners).toEqual([])
  })

  it('shows a banner for a due alert that is rejected, and still sets the finish', async () => {
    const phone = await saveLate((_, id) => id?.includes('leave'))
    expect(lines(phone.state.banners)).toEqual([LEAVE])
    phone.reconciler.dismiss([phone.state.banners[0].id])
    await phone.recalculateAt(at('10:04'))
    expect(phone.state.banners).toEqual([])
    expect(lines(phone.notifier.scheduled)).toEqual([FINISH])
  })

  it('keeps one of each through overlapping passes, a rename and restarts', async () => {
    const phone = await phoneAt(at('9:00'))
    phone.notifier.delay = () => 400
    for (let count = 0; count < 30; count++) {
      void phone.reconciler.renew()
      await vi.advanceTimersByTimeAsync(500)
    }
    await save(phone, (data) => withRunner(data, { ...ana, name: 'Anita' }))
    const renamed = [LEAVE, FINISH].map((line) => line.replace('Ana', 'Anita'))
    expect(lines(phone.notifier.scheduled)).toEqual(renamed)
    await phone.restart()
    await phone.restart()
    expect(lines(phone.notifier.scheduled)).toEqual(renamed)
  })

  it('announces two runners who are due together, each by name', async () => {
    const phone = await phoneAt(at('9:00'), [ana, { ...ben, waveId: '1' }])
    vi.setSystemTime(at('13:10'))
    expect(lines(phone.notifier.tray)).toEqual(
      [LEAVE, FINISH].flatMap((line) => [line, line.replace('Ana', 'Ben')]),
    )
  })

  it('ignores jitter after an alert, but not a leave time 15 minutes later', async () => {
    const phone = await phoneAt(at('9:00'))
    await phone.recalculateAt(at('10:02'))
    for (const minutes of [3, -2, 14, 0]) {
      await save(phone, startingLater(minutes))
      expect(phone.notifier.scheduled.map(({ id }) => id)).toEqual(['ana:finish'])
    }
    expect(lines(phone.notifier.fired)).toEqual([LEAVE])
    await save(phone, startingLater(15))
    expect(lines(phone.notifier.scheduled)[0]).toBe('10:16 Leave by 10:21 for Ana')

    await save(phone, startingLater(0))
    await phone.recalculateAt(at('10:30'))
    expect(lines(phone.notifier.fired)).toEqual([LEAVE])
  })

  it('does not count an alert that was canceled first', async () => {
    const phone = await phoneAt(at('9:55'))
    const { target } = planOf(phone.data, at('9:55'), { world }).hero
    await save(phone, (data) => withHeading(data, 'ana', target, at('9:55')))
    await phone.recalculateAt(at('10:02'))
    expect(phone.notifier.fired).toEqual([])
    await save(phone, withoutHeading)
    expect(lines(phone.notifier.fired)).toEqual(['10:02 Leave by 10:06 for Ana'])
  })

  it('does not count an alert that was rejected, and says that it is stuck', async () => {
    const phone = await phoneAt(at('9:00'), [])
    phone.notifier.fails = (_, id) => id?.includes('leave')
    await save(phone, (data) => withRunner(data, ana))
    expect(phone.state.isStuck).toBe(true)
    phone.notifier.fails = () => false
    await phone.recalculateAt(at('10:02'))
    expect(phone.notifier.fired).toHaveLength(1)
    expect(phone.state.isStuck).toBe(false)
  })
})

describe('canceling', () => {
  it('leaves nothing of a runner who is deleted while the notifier is still at work', async () => {
    const phone = await phoneAt(at('9:30'), [ben])
    phone.notifier.delay = () => 1000
    phone.change((data) => withRunner(data, ana))
    await vi.advanceTimersByTimeAsync(2500)
    await save(phone, (data) => withoutRunner(data, 'ana'))
    const bens = ['10:36 Leave by 10:41 for Ben', '13:45 Ben should be finishing']
    expect(phone.notifier.mostHeld).toBe(4)
    expect(lines(phone.notifier.scheduled)).toEqual(bens)
    expect(phone.stored).not.toContain('ana')
    await phone.restart()
    expect(lines(phone.notifier.scheduled)).toEqual(bens)
  })

  it('leaves nothing pending, in the tray or in storage after all data is deleted', async () => {
    const phone = await phoneAt(at('10:03'))
    await phone.reconciler.show(testAlert(Date.now()))
    phone.notifier.delay = () => 1000
    phone.change((data) => withRunner(data, ben))
    await vi.advanceTimersByTimeAsync(2500)
    expect(phone.notifier.tray).toHaveLength(2)
    await phone.keeper.erase()
    await phone.recalculateAt(Date.now())
    expect([phone.notifier.scheduled, phone.notifier.tray, phone.stored]).toEqual([[], [], null])
  })

  it('spares everything when storage cannot be read', async () => {
    const phone = await phoneAt(at('9:00'))
    phone.canRead = false
    await phone.restart()
    expect(lines(phone.notifier.scheduled)).toEqual([LEAVE, FINISH])
  })

  it('spares the leave alert while location is being found', async () => {
    const phone = await phoneAt(at('9:00'))
    phone.locationStatus = 'searching'
    await save(phone, (data) => withLocationPreferred(data, at('9:00')))
    expect(lines(phone.notifier.scheduled)).toEqual([LEAVE, FINISH])
    phone.locationStatus = 'off'
    await phone.recalculateAt(at('9:01'))
    expect(lines(phone.notifier.scheduled)).toEqual([FINISH])
  })
})

it('holds the soonest 64 of 100, and tops them up as they fire', async () => {
  const field = Array.from({ length: 50 }, (_, index) => ({ ...ana, id: `runner-${index}` }))
  const phone = await phoneAt(at('9:00'), field)
  expect(lines(phone.notifier.scheduled).filter((line) => line === LEAVE)).toHaveLength(50)
  await phone.recalculateAt(at('10:02'))
  expect(lines(phone.notifier.scheduled)).toEqual(Array(50).fill(FINISH))
  expect(phone.notifier.mostHeld).toBe(64)
})

it('holds a due leave alert until an old position has been checked', async () => {
  vi.useFakeTimers({ now: at('10:03') })
  const whereabouts = { fix: { ...world.station('home'), at: at('8:00') } }
  const phone = new AlertPhone(world, someData({ runners: [ana], whereabouts }))
  phone.locationStatus = 'searching'
  await phone.restart()
  const leaveAlerts = () => phone.data.notifications.filter(({ kind }) => kind === 'leave')
  expect(leaveAlerts()).toEqual([])
  phone.locationStatus = 'on'
  await phone.recalculateAt(at('10:03:02'))
  expect(leaveAlerts()).toMatchObject([{ fireAt: at('10:03:02') }])
})

it('announces the finish again for a runner who turns out to be far behind', async () => {
  const phone = await phoneAt(at('13:09'))
  await phone.recalculateAt(at('13:12'))
  expect(phone.notifier.scheduled).toEqual([])
  await save(phone, (data) =>
    withSightings(data, [aSighting('35000', '13:12', { runnerId: 'ana' })]),
  )
  expect(lines(phone.notifier.scheduled)).toContain('14:00 Ana should be finishing')
})
