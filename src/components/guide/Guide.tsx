import { useEffect, type ReactElement, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { ScreenHeader } from '@/components/shared'
import { space } from '@/constants/theme'
import { SECTIONS, type SectionId } from '@/data/guide/sections'
import { useStagedCount } from '@/hooks/useAfterPaint'
import { useContentStyle } from '@/hooks/useContentStyle'
import { useSectionScroll } from '@/hooks/useSectionScroll'
import { NextRaceCard } from './NextRaceCard'
import { SectionChips } from './SectionChips'
import { BibSection } from './sections/BibSection'
import { BronxSection } from './sections/BronxSection'
import { FinishSection } from './sections/FinishSection'
import { GettingAroundSection } from './sections/GettingAroundSection'
import { PackingSection } from './sections/PackingSection'
import { TrackerSection } from './sections/TrackerSection'
import { WavesSection } from './sections/WavesSection'

// Made once, so that React skips the sections as the current chip changes.
const CONTENT: Record<SectionId, ReactElement> = {
  waves: <WavesSection />,
  bib: <BibSection />,
  finish: <FinishSection />,
  bronx: <BronxSection />,
  'getting-around': <GettingAroundSection />,
  packing: <PackingSection />,
  tracker: <TrackerSection />,
}

/** The whole guide on one page. Each new `link` jumps to the section that it names. */
export function Guide({ link }: { link?: { section?: string } }): ReactNode {
  const { paddingBottom } = useContentStyle()
  const { current, jumpTo, measureBefore, scrollProps } = useSectionScroll(SECTIONS.length)
  const mounted = useStagedCount(SECTIONS.length)

  useEffect(() => {
    const section = SECTIONS.findIndex(({ id }) => id === link?.section)
    if (section >= 0) jumpTo(section, { animated: false })
  }, [link, jumpTo])

  return (
    <ScrollView
      {...scrollProps}
      testID="guide"
      stickyHeaderIndices={[1]}
      contentContainerStyle={{ paddingBottom }}
    >
      <View
        testID="guide-block"
        onLayout={({ nativeEvent }) => measureBefore(0, nativeEvent.layout.height)}
      >
        <ScreenHeader large title="Race info" />
        <View style={styles.countdown}>
          <NextRaceCard />
        </View>
      </View>
      <SectionChips current={current} onChoose={jumpTo} />
      {SECTIONS.slice(0, mounted).map(({ id }, index) => (
        <View
          key={id}
          testID="guide-block"
          onLayout={({ nativeEvent }) => measureBefore(index + 1, nativeEvent.layout.height)}
          style={styles.section}
        >
          {CONTENT[id]}
        </View>
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  countdown: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  section: { gap: space.xl, padding: space.lg, paddingTop: space.sm },
})
