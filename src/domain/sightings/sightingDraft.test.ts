import fc from 'fast-check'
import { expect, it } from 'vitest'
import { atlas } from '@/data/atlas'
import { aRunner, aSighting, at, format, planOf, someData } from '../../../test/support/raceDay'
import { withoutRunner, withRunner } from '../edits/runners'
import { reversed, withSightingChange } from '../edits/sightings'
import { changeOf, draftOf, reviewDraft } from './sightingDraft'
import { nextPrompt } from './sightingPrompts'
import { confirmationOf } from './sightingWords'
import { TIMING_MARKS } from './timingMarks'

const now = at('18:00')

/** Gives every question the first answer that leads on to a save. */
function answered(data, draft) {
  const prompt = nextPrompt({ atlas, format, draft }, reviewDraft(atlas, data, draft, now))
  return prompt ? answered(data, prompt.choices.find(({ value }) => value?.sighting).value) : draft
}

it('keeps sightings in order through any answers, and Undo restores the plan', () => {
  const entry = fc.tuple(
    fc.constantFrom(...atlas.spots, ...TIMING_MARKS),
    fc.integer({ min: at('9:46'), max: now }),
  )
  fc.assert(
    fc.property(fc.array(entry, { minLength: 1, maxLength: 6 }), (entries) => {
      let data = someData()
      entries.forEach(([place, seenAt], index) => {
        const [runner] = data.runners
        const draft = draftOf(runner, `sighting-${index % 4}`, { place, seenAt, entry: 'clock' })
        if (reviewDraft(atlas, data, draft, now).kind === 'refused') return
        const change = changeOf(data, runner, answered(data, draft))
        const changed = withSightingChange(data, change)
        const plan = planOf(changed, now)

        expect(plan.progress.checkpoints).toHaveLength(changed.sightings.length)
        expect(confirmationOf(atlas, format, change, plan)).not.toMatch(/NaN|undefined|object/)
        expect(planOf(withSightingChange(changed, reversed(change)), now)).toEqual(
          planOf(data, now),
        )
        data = changed
      })
    }),
  )
})

const change = {
  runnerId: 'maya',
  added: [aSighting('sunset-park', '11:09')],
  removed: [aSighting('atlantic', '11:00')],
  start: { from: aRunner(), to: aRunner({ waveId: '3' }) },
}
const saved = withSightingChange(someData({ sightings: change.removed }), change)

it('leaves later edits to the runner alone on Undo', () => {
  const undoneAfter = (changes) =>
    withSightingChange(withRunner(saved, aRunner(changes)), reversed(change)).runners
  expect(undoneAfter({ waveId: '3', name: 'May' })).toEqual([aRunner({ name: 'May' })])
  expect(undoneAfter({ waveId: '1' })).toEqual([aRunner({ waveId: '1' })])
})

it('brings back nothing of a runner who was deleted', () => {
  const deleted = withoutRunner(saved, 'maya')
  expect(withSightingChange(deleted, reversed(change))).toBe(deleted)
})
