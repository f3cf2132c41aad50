import type { ReactNode } from 'react'
import { View } from 'react-native'
import { themedStyles } from '@/hooks/useColors'

/** A thin line across its parent. */
export function Divider(): ReactNode {
  return <View style={useStyles().line} />
}

const useStyles = themedStyles((colors) => ({
  line: { height: 1, backgroundColor: colors.border },
}))
