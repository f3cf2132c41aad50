import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ListRow, Row } from '@/components/shared'
import { space } from '@/constants/theme'

export interface RowWords {
  icon: LucideIcon
  title: string
  subtitle: string
}

/** A setting whose control sits beside its words where there is room, and else beneath them. */
export function ControlRow({
  icon,
  title,
  subtitle,
  children,
}: RowWords & { children: ReactNode }): ReactNode {
  return (
    <Row wrap gap="md" style={styles.row}>
      <View style={styles.words}>
        <ListRow icon={icon} title={title} subtitle={subtitle} />
      </View>
      <View style={styles.control}>{children}</View>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  // The margin takes back the list row's own padding.
  words: { flexGrow: 3, flexBasis: 240, marginVertical: -space.md },
  control: { flexGrow: 1, flexBasis: 200 },
})
