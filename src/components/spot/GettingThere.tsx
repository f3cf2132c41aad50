import ExternalLink from 'lucide-react-native/icons/external-link'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import { useState, type ReactNode } from 'react'
import { StationSheet } from '@/components/origin/StationSheet'
import { Card, Column, Divider, Notice, SectionLabel, Text, TextLink } from '@/components/shared'
import { StepList } from '@/components/trip/StepList'
import { WayThere } from '@/components/trip/WayThere'
import { LINKS } from '@/data/links'
import type { Station } from '@/domain/atlas'
import { stepsFromStation } from '@/domain/directions/steps'
import type { BibColor } from '@/domain/records'
import { isMove, type SpotPlan } from '@/domain/spotPlan'
import { useOutside } from '@/hooks/useOutside'

interface GettingThereProps {
  spotPlan: SpotPlan
  station: Station
  bibColor: BibColor | null
}

/** The whole way to the curb or, with no trip to plan, the part from the spot's station. */
export function GettingThere({ spotPlan, station, bibColor }: GettingThereProps): ReactNode {
  const { open } = useOutside()
  const [isPicking, setPicking] = useState(false)
  const { spot, passing, journey, presence } = spotPlan
  const pickOrigin = {
    label: journey ? 'Change' : 'Pick a station',
    onPress: () => setPicking(true),
  }
  return (
    <>
      <SectionLabel>Getting there</SectionLabel>
      <Card gap="xs">
        {passing && (
          <Notice
            icon={LocateFixed}
            variant={journey ? 'info' : 'accent'}
            message={
              journey
                ? `From ${journey.origin.name}`
                : "Say where you're starting, to get your trains and the time to leave."
            }
            // A trip under way keeps the origin that it set off from.
            action={presence === 'heading' ? undefined : pickOrigin}
          />
        )}
        {isMove(spotPlan) ? (
          <WayThere move={spotPlan} bibColor={bibColor} />
        ) : (
          <StepList steps={stepsFromStation(station, spot, bibColor)} />
        )}
        <Column gap="md">
          <Divider />
          <Column gap="xs" align="start">
            <Text variant="caption" tone="quiet">
              Based on a usual Sunday&apos;s service.
            </Text>
            <TextLink
              tight
              role="link"
              icon={ExternalLink}
              label="Check for weekend changes"
              onPress={() => open(LINKS.serviceChanges)}
            />
          </Column>
        </Column>
      </Card>
      <StationSheet open={isPicking} onClose={() => setPicking(false)} />
    </>
  )
}
