import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Column, Icon, IconTile, Row, Text, TextLink, Touchable } from '@/components/shared'
import { MAX_CONTENT_WIDTH, radius, space } from '@/constants/theme'
import { scaleLimits } from '@/constants/typeScale'
import type { RunnerAlert } from '@/domain/alerts/types'
import { NOBODY } from '@/domain/alerts/wanted'
import { someNames } from '@/domain/alerts/words'
import { useAlertBanners } from '@/hooks/useAlerts'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { themedStyles } from '@/hooks/useColors'
import { useRunners } from '@/hooks/usePlan'
import { useIsCramped } from '@/hooks/useTextRoom'
import { ALERT_ICONS } from './icons'

// The banner does not scroll away, so it must leave room for the screen at any text size.
const BOUNDED = { maxFontSizeMultiplier: scaleLimits.title }

/** "2 more for Ben and Ana". */
function useMoreWords(waiting: readonly RunnerAlert[]): string {
  const runners = useRunners().filter(({ id }) => waiting.some(({ runnerId }) => runnerId === id))
  if (waiting.length === 0) return ''
  return `${waiting.length} more${runners.length > 0 ? ` for ${someNames(runners)}` : ''}`
}

/** Stands above every screen with the alerts that the system did not show, one at a time. */
export function AlertBanner({ onOpen }: { onOpen: (runnerId: string) => void }): ReactNode {
  const styles = useStyles()
  const isCramped = useIsCramped()
  const { banners, dismiss } = useAlertBanners()
  // A finish can wait, and a train cannot.
  const alert = banners.find(({ kind }) => kind === 'leave') ?? banners[0]
  const more = useMoreWords(banners.filter((other) => other !== alert))
  useAnnouncement(alert && `${alert.title}. ${alert.body} ${more}`)
  if (!alert) return null

  const open = (): void => {
    dismiss([alert])
    if (alert.runnerId !== NOBODY) onOpen(alert.runnerId)
  }
  return (
    <View role="alert" style={[styles.region, isCramped && styles.short]}>
      <ScrollView
        style={styles.card}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
      >
        <Row align="start">
          <Touchable
            aria-label={`${alert.title}. ${alert.body}`}
            style={styles.alert}
            onPress={open}
          >
            <Row gap="sm">
              {!isCramped && <IconTile icon={ALERT_ICONS[alert.kind]} variant="accent" size={28} />}
              <Text variant="strong" tone="onGlass" style={styles.title} {...BOUNDED}>
                {alert.title}
              </Text>
            </Row>
            <Text variant="caption" tone="onGlass" {...BOUNDED}>
              {alert.body}
            </Text>
          </Touchable>
          <Touchable
            aria-label="Dismiss alert"
            style={styles.close}
            onPress={() => dismiss([alert])}
          >
            <Icon icon={X} tone="onGlass" />
          </Touchable>
        </Row>
        {!!more && (
          <Row wrap style={styles.more}>
            <Column style={styles.moreWords}>
              <Text variant="control" tone="onGlass" {...BOUNDED}>
                {more}
              </Text>
            </Column>
            <TextLink tone="accentOnGlass" label="Dismiss all" onPress={() => dismiss(banners)} />
          </Row>
        )}
      </ScrollView>
    </View>
  )
}

const useStyles = themedStyles((colors) => {
  const focusRing = { outlineColor: colors.accentOnGlass, outlineOffset: -space.xs }
  return {
    region: {
      alignSelf: 'center',
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      // With large text the banner scrolls, and leaves the screen its room.
      maxHeight: '40%',
      paddingHorizontal: space.lg,
      paddingTop: space.sm,
    },
    // Very large text makes the header, the footer and the rehearsal's bar taller too.
    short: { maxHeight: '25%' },
    card: {
      flexGrow: 0,
      borderRadius: radius.lg,
      borderWidth: 1,
      borderColor: colors.glassBorder,
      backgroundColor: colors.solidGlass,
    },
    alert: { ...focusRing, flex: 1, gap: 6, padding: space.md },
    title: { minWidth: 0, marginRight: space.xxl },
    close: {
      ...focusRing,
      position: 'absolute',
      top: space.xs,
      right: 0,
      alignItems: 'center',
      justifyContent: 'center',
    },
    more: { columnGap: space.md, paddingHorizontal: space.md, backgroundColor: colors.scrim },
    moreWords: { flexGrow: 1, flexBasis: '55%', paddingVertical: space.xs },
  }
})
