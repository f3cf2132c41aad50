import Accessibility from 'lucide-react-native/icons/accessibility'
import type { ReactNode } from 'react'
import { Card, Divider, Icon, LineBadges, Row, SectionLabel, Text } from '@/components/shared'
import { sundayService } from '@/data/service'
import type { Station } from '@/domain/atlas'
import { LiveTrainsList } from './LiveTrainsList'
import { ScheduledLine } from './ScheduledLine'

const STEP_FREE: Record<Station['stepFree'], string> = {
  yes: 'Step-free',
  partly: 'Partly step-free',
  no: 'Not step-free',
}

/** A spot's station: its lines, its access, and its trains both live and scheduled. */
export function StationCard({ station }: { station: Station }): ReactNode {
  const service = sundayService(station.id)
  const routes = [...new Set(service.map(({ route }) => route))]
  return (
    <>
      <SectionLabel>Trains at {station.name}</SectionLabel>
      <Card gap="md">
        <Row justify="between" gap="sm" wrap>
          <LineBadges lines={routes} />
          <Row gap="xs">
            {station.stepFree !== 'no' && <Icon icon={Accessibility} tone="quiet" size={15} />}
            <Text variant="caption" tone="quiet">
              {STEP_FREE[station.stepFree]}
            </Text>
          </Row>
        </Row>
        <LiveTrainsList station={station} />
        <Divider />
        <Text variant="label">Scheduled on Sundays</Text>
        {routes.map((route) => (
          <ScheduledLine
            key={route}
            route={route}
            directions={service.filter((line) => line.route === route)}
          />
        ))}
      </Card>
    </>
  )
}
