import { describe, expect, it } from 'vitest'
import { at } from '../../test/support/raceDay'
import { fetchReport, liveTrainsOf } from './arrivals'

const NOON = at('12:00')
const train = (clock, changes) => ({
  stationId: '623',
  route: '6',
  direction: 'N',
  destination: 'Pelham Bay Park',
  arrivalTime: at(clock),
  fetchedAt: NOON,
  ...changes,
})
const alert = (changes) => ({ routes: ['6'], header: 'No 6 trains', activePeriods: [], ...changes })

async function panel(arrivals, getAlerts = async () => [alert()], now = NOON) {
  const source = { available: true, getArrivals: async () => arrivals, getAlerts }
  return liveTrainsOf(await fetchReport(source, { id: '623', routes: ['6'] }, NOON), now)
}
const panelAt = (clock, arrivals) => panel(arrivals, undefined, at(clock))

it("lists this station's next 30 minutes, soonest first", async () => {
  const elsewhere = train('12:05', { stationId: '621' })
  const arrivals = ['12:30:01', '12:30', '11:59:59', '12:00'].map((clock) => train(clock))
  expect(await panel([elsewhere, ...arrivals])).toEqual({
    kind: 'trains',
    arrivals: [train('12:00'), train('12:30')],
    asOf: null,
  })
})

describe('old data', () => {
  it('is dated once it is over two minutes old', async () => {
    expect((await panelAt('12:02:00', [train('12:10')])).asOf).toBeNull()
    expect((await panelAt('12:02:01', [train('12:10')])).asOf).toBe(NOON)
  })

  it("is dated by the source's own time, however fresh the reply", async () => {
    expect((await panel([train('12:10', { fetchedAt: at('11:55') })])).asOf).toBe(at('11:55'))
  })

  it('never claims that there are no trains', async () => {
    expect(await panelAt('12:11', [train('12:10')])).toEqual({ kind: 'unavailable' })
    expect(await panelAt('12:03', [])).toEqual({ kind: 'unavailable' })
  })
})

describe('an alert', () => {
  const noAlerts = { kind: 'no-trains', alerts: [] }

  it('shows when no train is still to come', async () => {
    const active = alert({ activePeriods: [{ end: at('9:00') }, { start: NOON }] })
    expect(await panel([train('11:58')], async () => [active])).toEqual({
      kind: 'no-trains',
      alerts: [active],
    })
  })

  it('is hidden by a train that is over 30 minutes away', async () => {
    expect(await panel([train('12:40')])).toEqual(noAlerts)
  })

  it.each([
    ['has ended', { activePeriods: [{ start: at('9:00'), end: NOON }] }],
    ['has not begun', { activePeriods: [{ start: at('12:01') }] }],
    ['is about another line', { routes: ['L'] }],
  ])('is hidden when it %s', async (_, changes) => {
    expect(await panel([], async () => [alert(changes)])).toEqual(noAlerts)
  })

  it('that cannot be fetched still leaves the news of no trains', async () => {
    expect(await panel([], () => Promise.reject(new Error('down')))).toEqual(noAlerts)
  })
})
