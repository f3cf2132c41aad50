import { describe, expect, it } from 'vitest'
import { at } from '../../../test/support/raceDay'
import { nextSteps } from './steps'

const alert = {
  id: 'maya:leave:atlantic',
  runnerId: 'maya',
  kind: 'leave',
  fireAt: at('10:01'),
  leaveBy: at('10:06'),
  title: 'Leave by 10:06 for Maya',
  body: 'Take the Q.',
}

function kindsAt(clock, { wanted = [alert], pending = [alert], ledger = [alert], ...rest } = {}) {
  const { listedAt = at(clock), capacity = 64, renew = false } = rest
  const system = { pending, listedAt, capacity }
  const steps = nextSteps(
    { alerts: wanted, awaitsLocation: false },
    system,
    ledger,
    at(clock),
    renew,
  )
  return steps.map(({ kind }) => kind)
}

describe('the next steps', () => {
  it('leave a right alert alone, unless all are being renewed', () => {
    expect(kindsAt('9:00')).toEqual([])
    expect(kindsAt('9:00', { renew: true })).toEqual(['schedule'])
  })

  it('replace an alert whose first train changed', () => {
    expect(kindsAt('9:00', { wanted: [{ ...alert, body: 'Take the 4.' }] })).toEqual(['schedule'])
  })

  it('do not race an alert that is about to fire', () => {
    const moved = [{ ...alert, fireAt: at('10:03') }]
    expect(kindsAt('10:00:57', { wanted: moved, renew: true })).toEqual([])
    expect(kindsAt('10:01:01', { wanted: moved })).toEqual([])
  })

  it('take back an alarm that Android is late with, and only then show it', () => {
    expect(kindsAt('10:02')).toEqual(['cancel'])
    expect(kindsAt('10:02', { pending: [], ledger: [] })).toEqual(['show'])
  })

  it('do not take a list from before the app was suspended for a late alarm', () => {
    expect(kindsAt('10:02', { listedAt: at('9:40') })).toEqual([])
  })

  it('make room before adding to a full list', () => {
    const sooner = { ...alert, id: 'ben:leave:atlantic', fireAt: at('9:50') }
    expect(kindsAt('9:00', { wanted: [sooner, alert], capacity: 1 })).toEqual(['cancel'])
  })
})
