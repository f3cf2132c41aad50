import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { memo, type ReactNode } from 'react'
import { Avatar, Card, Column, Icon, Row, Text } from '@/components/shared'
import { scaleLimits } from '@/constants/typeScale'
import { atlas } from '@/data/atlas'
import { startOf, waveOf } from '@/domain/forecast'
import { formatRaceTime, unbroken } from '@/domain/format'
import type { Runner } from '@/domain/records'
import type { RunnerSummary } from '@/domain/runnerSummary'
import { useDeleteRunner } from '@/hooks/useDeleteRunner'
import { useFormat } from '@/hooks/useFormat'
import { SummaryWell } from './SummaryWell'
import { SwipeToDelete } from './SwipeToDelete'

interface RunnerCardProps extends RunnerSummary {
  runner: Runner
  index: number
  onOpen: (runnerId: string) => void
}

export const RunnerCard = memo(function RunnerCard({
  runner,
  index,
  onOpen,
  ...summary
}: RunnerCardProps): ReactNode {
  const format = useFormat()
  const deleteRunner = useDeleteRunner()
  const facts = [
    waveOf(atlas, runner).label,
    format.clock(startOf(atlas, runner)),
    `goal ${formatRaceTime(runner.goalSeconds)}`,
  ]
  return (
    <SwipeToDelete onPress={() => onOpen(runner.id)} onDelete={() => deleteRunner(runner)}>
      <Card gap="md">
        <Row gap="sm">
          <Avatar name={runner.name} index={index} />
          <Column grow>
            <Text variant="heading" maxFontSizeMultiplier={scaleLimits.title}>
              {runner.name}
            </Text>
            <Text variant="caption" tone="quiet">
              {facts.map(unbroken).join(' · ')}
            </Text>
          </Column>
          <Icon icon={ChevronRight} />
        </Row>
        <SummaryWell {...summary} />
      </Card>
    </SwipeToDelete>
  )
})
