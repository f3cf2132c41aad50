import { Children, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Card } from './Card'
import { Divider } from './Divider'
import type { LayoutProps } from './Layout'

/** A card of rows, with a divider between each child and the next. */
export function GroupedCard({ children, style, ...rest }: LayoutProps): ReactNode {
  return (
    <Card style={[styles.card, style]} {...rest}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({ card: { paddingVertical: 2 } })
