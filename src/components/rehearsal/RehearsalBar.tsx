import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Button, Column, IconButton, Row, Text } from '@/components/shared'
import { MAX_CONTENT_WIDTH, space } from '@/constants/theme'
import { scaleLimits } from '@/constants/typeScale'
import { MINUTE, minutesUntil } from '@/domain/time'
import { themedStyles } from '@/hooks/useColors'
import { useFormat } from '@/hooks/useFormat'
import { useRehearsalClock } from '@/hooks/useRehearsal'
import { Scrubber } from './Scrubber'

// The bar does not scroll away, so it must leave room for the screen at any text size.
const BOUNDED = { maxFontSizeMultiplier: scaleLimits.title }

/** Marks every screen of a rehearsal, and holds its clock. */
export function RehearsalBar(): ReactNode {
  const styles = useStyles()
  const format = useFormat()
  const clock = useRehearsalClock()
  if (!clock) return null
  const { now, from, until, playing } = clock
  return (
    <View style={styles.bar}>
      <Column gap="xs" style={styles.column}>
        <Row wrap justify="between" align="baseline">
          <Text variant="strong" tone="warning" {...BOUNDED}>
            Rehearsal · {format.clock(now)}
          </Text>
          <Text variant="caption" tone="warning" {...BOUNDED}>
            Nothing is saved
          </Text>
        </Row>
        <Row gap="md">
          <IconButton
            variant="ink"
            icon={playing ? Pause : Play}
            label={playing ? 'Pause' : 'Play'}
            onPress={clock.playOrPause}
          />
          <Scrubber
            label="Rehearsal time"
            spoken={format.clock(now)}
            value={minutesUntil(now, from)}
            max={minutesUntil(until, from)}
            onChange={(minutes) => clock.scrubTo(from + minutes * MINUTE)}
          />
          <Button
            compact
            variant="outline"
            label="End"
            aria-label="End rehearsal"
            onPress={clock.end}
          />
        </Row>
      </Column>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  bar: { alignItems: 'center', backgroundColor: colors.warningTint },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
}))
