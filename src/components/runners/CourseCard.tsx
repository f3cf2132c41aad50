import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { CourseMap } from '@/components/map'
import { Badge, Card, Row } from '@/components/shared'
import { space } from '@/constants/theme'
import { formatCount } from '@/domain/format'
import { estimatedMeters } from '@/domain/pace'
import type { RunnerPlan } from '@/domain/plan'
import { daysUntilRace, nextRaceYear } from '@/domain/time'
import { useNow } from '@/hooks/useClock'

interface CourseCardProps {
  plans: readonly RunnerPlan[]
  /** Rows under the map. */
  children?: ReactNode
}

/** The next race's course, with everyone who has started where they should be by now. */
export function CourseCard({ plans, children }: CourseCardProps): ReactNode {
  const now = useNow()
  const raceYear = nextRaceYear(now)
  const started = plans.flatMap(({ runner, progress }, colorIndex) =>
    runner.raceYear === raceYear && now >= progress.start
      ? { id: runner.id, name: runner.name, colorIndex, meters: estimatedMeters(progress, now) }
      : [],
  )
  const days = daysUntilRace(raceYear, now)
  const countdown = days > 0 ? `${formatCount(days, 'day')} to go` : 'Race day'
  return (
    <Card flush>
      <CourseMap raceYear={raceYear} runners={started} />
      <Row style={styles.caption}>
        <Badge variant="outline" label={started.length > 0 ? 'Estimated positions' : countdown} />
      </Row>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  caption: { position: 'absolute', top: space.sm, left: space.sm },
})
