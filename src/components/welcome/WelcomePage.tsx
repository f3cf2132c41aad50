import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import {
  Card,
  Column,
  GroupedCard,
  IconTile,
  Row,
  Screen,
  ScreenHeader,
  Text,
  Wordmark,
} from '@/components/shared'
import { PAGE_TAB_INDEX } from '@/constants/platform'
import { radius, space } from '@/constants/theme'
import { themedStyles } from '@/hooks/useColors'

/** Any wider, and the picture would push the words off a laptop's screen. */
const WIDTH = 408

export interface WelcomeFlow {
  index: number
  count: number
  next: () => void
  back?: () => void
}

interface WelcomePageProps {
  flow: WelcomeFlow
  picture: ReactNode
  title: string
  message: string
  points: readonly { icon: LucideIcon; text: string }[]
  /** The buttons that lead on. */
  children: ReactNode
}

/** One page of the first launch: a picture, a promise and its reasons. */
export function WelcomePage({
  flow,
  picture,
  title,
  message,
  points,
  children,
}: WelcomePageProps): ReactNode {
  const styles = useStyles()
  const progress = (
    <Row accessible role="img" aria-label={`Step ${flow.index + 1} of ${flow.count}`} gap="xs">
      {Array.from({ length: flow.count }, (_, index) => (
        <View key={index} style={[styles.dot, index === flow.index && styles.currentDot]} />
      ))}
    </Row>
  )
  return (
    <Screen
      header={
        <View style={[styles.narrow, styles.header]}>
          <ScreenHeader title={<Wordmark />} onBack={flow.back} actions={progress} />
        </View>
      }
      footer={
        <Column gap="sm" style={styles.narrow}>
          {children}
        </Column>
      }
    >
      {/* Nothing else here takes focus, and a keyboard needs it to scroll. */}
      <Column tabIndex={PAGE_TAB_INDEX} gap="lg" style={[styles.narrow, styles.body]}>
        <Card flush>{picture}</Card>
        <Column gap="sm">
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text tone="quiet">{message}</Text>
        </Column>
        <GroupedCard>
          {points.map(({ icon, text }) => (
            <Row key={text} gap="md" style={styles.point}>
              <IconTile icon={icon} />
              <Text>{text}</Text>
            </Row>
          ))}
        </GroupedCard>
      </Column>
    </Screen>
  )
}

const useStyles = themedStyles((colors) => ({
  narrow: { width: '100%', maxWidth: WIDTH, alignSelf: 'center' },
  header: { maxWidth: WIDTH + 2 * space.lg },
  body: { outlineColor: colors.accentText, outlineOffset: space.xs },
  point: { paddingVertical: space.md },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.quiet,
    opacity: 0.4,
  },
  currentDot: { width: space.xl, backgroundColor: colors.accentText, opacity: 1 },
}))
