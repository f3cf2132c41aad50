import type { ReactNode } from 'react'
import { Sheet, SheetList, ToggleRow } from '@/components/shared'
import { LIMITS } from '@/domain/records'
import { useDayChoices } from '@/hooks/useDayChoices'
import { RunnerAvatar } from './RunnerAvatar'

/** Picks whom to plan for, when there are too many to plan for all. */
export function RunnersSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { entrants, planned, choose } = useDayChoices()
  const picked = planned.map(({ id }) => id)
  const isFull = picked.length === LIMITS.plannedRunners
  const pick = (runnerId: string, isWanted: boolean): void => {
    if (!isWanted) choose({ runnerIds: picked.filter((id) => id !== runnerId) })
    else if (!isFull) choose({ runnerIds: [...picked, runnerId] })
  }
  const count = `${picked.length} of ${LIMITS.plannedRunners} picked`
  return (
    <Sheet
      open
      tall
      title="Runners to see"
      subtitle={isFull ? `${count}. Turn one off to add another.` : count}
      onClose={onClose}
    >
      <SheetList
        data={entrants}
        keyExtractor={({ id }) => id}
        renderItem={({ item: runner }) => (
          <ToggleRow
            title={runner.name}
            leading={<RunnerAvatar runner={runner} size={32} />}
            value={picked.includes(runner.id)}
            onChange={(isWanted) => pick(runner.id, isWanted)}
          />
        )}
      />
    </Sheet>
  )
}
