import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { GroupedCard, SectionLabel, Text } from '@/components/shared'
import { space } from '@/constants/theme'
import type { Spot } from '@/domain/atlas'
import { tipsFor } from '@/domain/directions/sideWords'
import type { BibColor } from '@/domain/records'

export function Tips({ spot, bibColor }: { spot: Spot; bibColor: BibColor | null }): ReactNode {
  return (
    <>
      <SectionLabel>Good to know</SectionLabel>
      <GroupedCard>
        {tipsFor(spot, bibColor).map((tip) => (
          <Text key={tip} style={styles.tip}>
            {tip}
          </Text>
        ))}
      </GroupedCard>
    </>
  )
}

const styles = StyleSheet.create({ tip: { paddingVertical: space.md } })
