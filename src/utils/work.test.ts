import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { runInSlices } from './work'

let steps = 0

function* tenSteps() {
  for (steps = 0; steps < 10; steps++) yield
  return 'done'
}

const nextTurn = async () => void vi.runOnlyPendingTimers()

beforeEach(() => {
  steps = 0
  vi.useFakeTimers({ toFake: ['setTimeout'] })
  vi.spyOn(performance, 'now').mockImplementation(() => steps * 3)
})

afterEach(() => {
  vi.useRealTimers()
  vi.restoreAllMocks()
})

it('starts in a later turn, and pauses between slices', async () => {
  const result = runInSlices(tenSteps(), new AbortController().signal)
  expect(steps).toBe(0)
  await nextTurn()
  expect(steps).toBe(3)
  await vi.runAllTimersAsync()
  expect(await result).toBe('done')
})

it('does no more once it is called off', async () => {
  const controller = new AbortController()
  const result = runInSlices(tenSteps(), controller.signal).catch(() => 'called off')
  await nextTurn()
  controller.abort()
  await vi.runAllTimersAsync()
  expect([await result, steps]).toEqual(['called off', 3])
})
