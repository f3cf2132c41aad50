import { atlas } from '@/data/atlas'
import { raceMorning, rewoundTo, whyNoRehearsal } from '@/domain/rehearsal'
import type { Instant } from '@/domain/time'
import { clamp } from '@/utils/numbers'
import { isRehearsing, tick, useClockStore } from './clockStore'
import { clearFeedback } from './feedbackStore'
import { latestSnapshot } from './snapshot'
import { currentData, keeper, useData } from './userDataStore'

export function startRehearsal(): void {
  tick()
  const { situation } = latestSnapshot()
  if (whyNoRehearsal(currentData().runners, situation.now)) return
  const { data, span } = raceMorning(atlas, currentData(), situation)
  // An Undo or a question left over from one side must not act on the other's data.
  clearFeedback()
  useClockStore.setState({ now: span.from, rehearsal: { ...span, playing: false } })
  useData.setState(data, true)
}

export function endRehearsal(): void {
  if (!isRehearsing()) return
  clearFeedback()
  useData.setState(keeper.store.getState().data, true)
  useClockStore.setState({ now: Date.now(), rehearsal: null })
}

export function setRehearsalTime(at: Instant, playing: boolean): void {
  const { now: before, rehearsal } = useClockStore.getState()
  if (!rehearsal) return
  const now = clamp(at, { min: rehearsal.from, max: rehearsal.until })
  useClockStore.setState({
    now,
    rehearsal: { ...rehearsal, playing: playing && now < rehearsal.until },
  })
  if (now < before) useData.setState((data) => rewoundTo(data, now), true)
}
