import ExternalLink from 'lucide-react-native/icons/external-link'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button, Metric, Row } from '@/components/shared'
import { space } from '@/constants/theme'
import { CLOSED_FACTS, CROSSING_FACTS, CROSSINGS, FARES } from '@/data/guide/gettingAround'
import { GUIDE_YEAR } from '@/data/guide/sections'
import { LINKS } from '@/data/links'
import { METERS_PER_MILE } from '@/domain/pace'
import { useFormat } from '@/hooks/useFormat'
import { useOutside } from '@/hooks/useOutside'
import { BridgesPicture } from '../drawings/BridgesPicture'
import { UnderpassPicture } from '../drawings/UnderpassPicture'
import { FactCard } from '../FactCard'
import { FigureTable } from '../FigureTable'
import { StepFreeSpots } from '../StepFreeSpots'
import { Topic } from '../Topic'

export function GettingAroundSection(): ReactNode {
  const format = useFormat()
  const { open } = useOutside()
  const crossings = CROSSINGS.map(({ corner, mile }) => ({
    name: corner,
    figure: format.courseMark(mile * METERS_PER_MILE),
  }))
  return (
    <>
      <Topic title="Getting around" edition={{ year: GUIDE_YEAR, of: 'fares' }}>
        <FactCard
          picture={
            <Row gap="lg" align="end" style={styles.fares}>
              {FARES.figures.map((figure) => (
                <Metric key={figure.label} grow variant="figure" {...figure} />
              ))}
            </Row>
          }
          facts={FARES.facts}
          footer={
            <Button
              role="link"
              variant="outline"
              label="Check service changes"
              trailingIcon={ExternalLink}
              onPress={() => open(LINKS.serviceChanges)}
            />
          }
        />
      </Topic>
      <Topic title="Where you can't go">
        <FactCard picture={<BridgesPicture />} facts={CLOSED_FACTS} />
      </Topic>
      <Topic title="Crossing the course" edition={{ year: GUIDE_YEAR, of: 'map' }}>
        <FactCard
          picture={<UnderpassPicture />}
          facts={CROSSING_FACTS}
          footer={<FigureTable title="Official crossings" rows={crossings} />}
        />
      </Topic>
      <Topic title="Step-free stations" edition={{ year: GUIDE_YEAR, of: 'list' }}>
        <StepFreeSpots />
      </Topic>
    </>
  )
}

const styles = StyleSheet.create({ fares: { padding: space.lg } })
