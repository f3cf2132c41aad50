import fc from 'fast-check'
import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { withRunner } from '@/domain/edits/runners'
import { FRESH_DATA } from '@/domain/records'
import { fromStoredText, toStoredText } from '@/domain/storedData'
import { aRunner, aSighting, someData } from '../../test/support/raceDay'
import { DataKeeper } from './dataKeeper'

const saved = someData({ sightings: [aSighting('bay-ridge', '10:19')] })
const adding = (id) => (data) => withRunner(data, aRunner({ id }))
const idsIn = ({ runners }) => runners.map(({ id }) => id)

/** A keeper over a disk on which every call takes half a second, and the named ones fail. */
function slowDisk(text, failing = []) {
  const disk = { text, failing, asides: [] }
  const call = (name, act) => async (given) => {
    await new Promise((resolve) => setTimeout(resolve, 500))
    if (disk.failing.includes(name)) throw new Error('The disk is full')
    return act(given)
  }
  const keeper = new DataKeeper({
    read: call('read', () => disk.text),
    write: call('write', (written) => (disk.text = written)),
    setAside: call('setAside', (aside) => disk.asides.push(aside)),
    erase: call('erase', () => Object.assign(disk, { text: null, asides: [] })),
  })
  void keeper.load()
  const recover = () => {
    disk.failing = []
    void keeper.retry()
    return vi.runAllTimersAsync()
  }
  return {
    disk,
    keeper,
    recover,
    state: keeper.store.getState,
    stored: () => fromStoredText(disk.text).data,
  }
}

beforeEach(() => vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

it('keeps both the stored data and a change made before it loaded', async () => {
  const { keeper, state, stored } = slowDisk(toStoredText(saved))
  await vi.advanceTimersByTimeAsync(10)
  keeper.change(adding('jonas'))
  expect(state().loaded).toBe(false)
  await vi.runAllTimersAsync()
  expect(state()).toEqual({ data: adding('jonas')(saved), loaded: true, problem: null })
  expect(stored()).toEqual(state().data)
})

it('writes nothing after a failed read, until a read works', async () => {
  const { keeper, state, stored, recover } = slowDisk(toStoredText(saved), ['read'])
  await vi.runAllTimersAsync()
  keeper.change(adding('jonas'))
  await vi.runAllTimersAsync()
  expect(state()).toMatchObject({ loaded: true, problem: 'read-failed' })
  expect(stored()).toEqual(saved)
  await recover()
  expect([idsIn(stored()), state().problem]).toEqual([['maya', 'jonas'], null])
})

it('shows a failed save, and keeps the change for the next one', async () => {
  const { keeper, state, stored, recover } = slowDisk(toStoredText(saved), ['write'])
  keeper.change(adding('jonas'))
  await vi.runAllTimersAsync()
  expect(state().problem).toBe('save-failed')
  await recover()
  expect([idsIn(stored()), state().problem]).toEqual([['maya', 'jonas'], null])
})

it('sets damaged text aside once, and says so', async () => {
  const { disk, keeper, state } = slowDisk('{"runners": [oops')
  keeper.change(adding('jonas'))
  await vi.runAllTimersAsync()
  expect([disk.asides, state().problem]).toEqual([['{"runners": [oops'], 'damaged'])
})

it('does not write over damaged text that it could not set aside', async () => {
  const { disk, keeper, state } = slowDisk('oops', ['setAside'])
  keeper.change(adding('jonas'))
  await vi.runAllTimersAsync()
  expect([disk.text, state().problem]).toEqual(['oops', 'save-failed'])
})

it('erases everything, even with a save under way', async () => {
  const { disk, keeper, state } = slowDisk('oops')
  keeper.change(adding('jonas'))
  void keeper.erase()
  await vi.runAllTimersAsync()
  expect(disk).toMatchObject({ text: null, asides: [] })
  expect(state()).toEqual({ data: FRESH_DATA, loaded: true, problem: null })
})

it('loses no change through any run of faults', async () => {
  const faults = fc.subarray(['read', 'write', 'setAside'])
  const steps = fc.array(fc.tuple(faults, fc.nat(1200), fc.boolean()), { maxLength: 12 })
  await fc.assert(
    fc.asyncProperty(fc.boolean(), steps, async (isCut, run) => {
      const text = toStoredText(saved).slice(0, isCut ? -10 : undefined)
      const { disk, keeper, stored, recover } = slowDisk(text)
      for (const [index, [failing, wait, retries]] of run.entries()) {
        disk.failing = failing
        keeper.change(adding(String(index)))
        if (retries) void keeper.retry()
        await vi.advanceTimersByTimeAsync(wait)
      }
      await recover()
      expect(idsIn(stored())).toEqual(['maya', ...run.map((_step, index) => String(index))])
      expect([...new Set(disk.asides)]).toEqual(isCut ? [text] : [])
    }),
    { numRuns: 300 },
  )
})
