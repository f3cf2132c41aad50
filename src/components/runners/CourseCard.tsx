import type { ReactNode } from 'react'
import { CourseMap } from '@/components/map'
import { Card, Text } from '@/components/shared'
import { radius, space } from '@/constants/theme'
import { formatCount } from '@/domain/format'
import { estimatedMeters } from '@/domain/pace'
import { useNow } from '@/hooks/useClock'
import { themedStyles } from '@/hooks/useColors'
import { useEntrants, useNextRace } from '@/hooks/useNextRace'

interface CourseCardProps {
  /** Rows under the map. */
  children?: ReactNode
}

/** The next race's course, with everyone who has started where they should be by now. */
export function CourseCard({ children }: CourseCardProps): ReactNode {
  const styles = useStyles()
  const now = useNow()
  const { raceYear, days } = useNextRace()
  const started = useEntrants().flatMap(({ runner, progress, index }) =>
    now >= progress.start
      ? {
          id: runner.id,
          name: runner.name,
          colorIndex: index,
          meters: estimatedMeters(progress, now),
        }
      : [],
  )
  const countdown = days > 0 ? `${formatCount(days, 'day')} to go` : 'Race day'
  return (
    <Card flush>
      <CourseMap raceYear={raceYear} runners={started} />
      <Text variant="small" maxFontSizeMultiplier={1.2} style={styles.caption}>
        {started.length > 0 ? 'Estimated positions' : countdown}
      </Text>
      {children}
    </Card>
  )
}

const useStyles = themedStyles((colors) => ({
  caption: {
    position: 'absolute',
    top: 0,
    left: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderBottomRightRadius: radius.md,
    backgroundColor: colors.card,
  },
}))
