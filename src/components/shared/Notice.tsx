import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, space } from '@/constants/theme'
import { scaleLimits } from '@/constants/typeScale'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import type { Action } from '@/hooks/useFeedback'
import { Icon } from './Icon'
import { Row } from './Layout'
import { useSurface } from './surfaces'
import { Text } from './Text'
import { TextLink } from './TextLink'

const VARIANTS = {
  info: { surface: 'quiet', icon: Info },
  accent: { surface: 'tint', icon: Info },
  warning: { surface: 'warning', icon: TriangleAlert },
  danger: { surface: 'danger', icon: CircleAlert },
} as const

interface NoticeProps {
  message: string
  title?: string
  variant?: keyof typeof VARIANTS
  icon?: LucideIcon
  action?: Action
  /** Screen readers speak it as it appears. */
  alert?: boolean
  /** Runs from edge to edge, for the bars above all screens. */
  bar?: boolean
}

/** A tinted message with an icon and, at most, one action. */
export function Notice({
  message,
  title,
  variant = 'info',
  icon = VARIANTS[variant].icon,
  action,
  alert,
  bar,
}: NoticeProps): ReactNode {
  const { fill, tone } = useSurface(VARIANTS[variant].surface)
  useAnnouncement(alert ? [title, message].filter(Boolean).join('. ') : undefined)
  const scaleLimit = bar ? scaleLimits.title : undefined
  return (
    <Row role={alert ? 'alert' : undefined} style={[styles.notice, fill, bar && styles.bar]}>
      <Icon icon={icon} tone={tone} />
      <Row grow wrap gap="sm">
        <View style={styles.words}>
          {!!title && (
            <Text variant="control" tone={tone} maxFontSizeMultiplier={scaleLimit}>
              {title}
            </Text>
          )}
          <Text variant="caption" tone={tone} maxFontSizeMultiplier={scaleLimit}>
            {message}
          </Text>
        </View>
        {action && <TextLink tight tone={variant === 'info' ? 'accent' : tone} {...action} />}
      </Row>
    </Row>
  )
}

const styles = StyleSheet.create({
  notice: { gap: 10, padding: 11, borderRadius: radius.sm },
  bar: { borderRadius: 0, paddingHorizontal: space.lg },
  words: { flexGrow: 1, flexBasis: '65%' },
})
