import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button, Metric, Row, TextLink } from '@/components/shared'
import { space } from '@/constants/theme'
import { shortSide } from '@/domain/directions/sideWords'
import { NextMoveRow } from './NextMoveRow'
import type { HeroProps } from './types'

export function AtSpot({ plan, hero: { target }, actions }: HeroProps<'at-spot'>): ReactNode {
  const { bibColor, lookFor, bib } = plan.runner
  const { spot } = target
  const marks = [lookFor, bib && `Bib ${bib}`].filter(Boolean).join('\n')
  return (
    <>
      <Row wrap align="start" style={styles.facts}>
        <Metric label="Stand on" value={shortSide(spot, bibColor)} />
        {!!marks && <Metric label="Look for" value={marks} />}
      </Row>
      <Button
        icon={Eye}
        label="I saw them pass here"
        aria-label={`I saw them pass here, ${spot.name}`}
        onPress={() => actions.sawThemAt(spot)}
      />
    </>
  )
}

export function AtSpotDetails({
  hero: { target, nextMove },
  actions,
}: HeroProps<'at-spot'>): ReactNode {
  return (
    <>
      <Row wrap justify="between" style={styles.links}>
        <TextLink
          icon={EyeOff}
          label="I missed them"
          onPress={() => actions.missedThemAt(target)}
        />
        <TextLink
          tone="quiet"
          icon={MapPin}
          label="Not here?"
          aria-label="Not here? Change starting station"
          onPress={actions.changeOrigin}
        />
      </Row>
      {nextMove && <NextMoveRow move={nextMove} onOpen={actions.openSpot} />}
    </>
  )
}

const styles = StyleSheet.create({
  facts: { columnGap: space.xxl, rowGap: space.sm },
  links: { marginVertical: -space.sm, columnGap: space.md },
})
