import type { ReactNode } from 'react'
import { MOVES_WHOLE } from '@/constants/platform'
import { radius, space } from '@/constants/theme'
import { themedStyles } from '@/hooks/useColors'
import { Column, type LayoutProps } from './Layout'

interface CardProps extends LayoutProps {
  /** No padding, and content clipped to the corners, as for a map. */
  flush?: boolean
}

/** A bordered column on the page. */
export function Card({ flush, style, ...rest }: CardProps): ReactNode {
  const styles = useStyles()
  return <Column style={[styles.card, flush ? styles.flush : styles.padded, style]} {...rest} />
}

/** A tinted column inside a card. */
export function Well({ style, ...rest }: LayoutProps): ReactNode {
  const styles = useStyles()
  return <Column style={[styles.well, style]} {...rest} />
}

const useStyles = themedStyles((colors) => ({
  card: {
    ...MOVES_WHOLE,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
  padded: { padding: space.lg },
  flush: { overflow: 'hidden' },
  well: { backgroundColor: colors.well, borderRadius: radius.sm, padding: space.md },
}))
