import { useEffect, useState, useRef, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { Chip } from '@/components/shared'
import { TAB_ROLE } from '@/constants/platform'
import { space } from '@/constants/theme'
import { SECTIONS } from '@/data/guide/sections'
import { themedStyles } from '@/hooks/useColors'

/** How much of the row stays in view before the current chip. */
const LEAD_IN = 150

interface SectionChipsProps {
  current: number
  onChoose: (section: number) => void
}

/** A chip for each section, in a row that keeps the current one in view. */
export function SectionChips({ current, onChoose }: SectionChipsProps): ReactNode {
  const styles = useStyles()
  const row = useRef<ScrollView>(null)
  const [lefts, setLefts] = useState<Record<number, number>>({})
  const animated = !useReducedMotion()
  const x = Math.max(0, (lefts[current] ?? 0) - LEAD_IN)

  useEffect(() => {
    row.current?.scrollTo({ x, animated })
  }, [x, animated])

  return (
    <View style={styles.bar}>
      <ScrollView ref={row} horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" aria-label="Sections" style={styles.chips}>
          {SECTIONS.map(({ id, label }, index) => (
            <Chip
              key={id}
              role={TAB_ROLE}
              label={label}
              selected={index === current}
              aria-selected={index === current}
              onPress={() => onChoose(index)}
              onLayout={({ nativeEvent: { layout } }) =>
                setLefts((known) => ({ ...known, [index]: layout.x }))
              }
            />
          ))}
        </View>
      </ScrollView>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.page },
  chips: { flexDirection: 'row', gap: 6, paddingHorizontal: space.lg, paddingVertical: space.sm },
}))
