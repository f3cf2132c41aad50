import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { Metric, Row, Well } from '@/components/shared'
import { atlas } from '@/data/atlas'
import { finishRange, startOf } from '@/domain/forecast'
import { goalPace, progressOf } from '@/domain/pace'
import { useFormat } from '@/hooks/useFormat'
import type { RunnerControl } from '@/hooks/useRunnerForm'

interface GoalPreviewProps {
  control: RunnerControl
  raceYear: number
  goalSeconds: number
}

/** The pace that a goal takes and, once the start is known, when it ends. */
export function GoalPreview({ control, raceYear, goalSeconds }: GoalPreviewProps): ReactNode {
  const format = useFormat()
  const [waveId, startOverride] = useWatch({ control, name: ['waveId', 'startOverride'] })
  const start = waveId ? startOf(atlas, { waveId, startOverride, raceYear }) : startOverride
  const finish = start === null ? null : finishRange(progressOf(start, goalSeconds, []))
  return (
    <Well>
      <Row wrap gap="sm" justify="between">
        <Metric label="Pace" value={format.pace(goalPace(goalSeconds))} />
        <Metric
          label="Finishes"
          value={finish ? format.range(finish) : 'Choose a wave'}
          tone={finish ? 'text' : 'quiet'}
        />
      </Row>
    </Well>
  )
}
