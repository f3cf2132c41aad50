import ExternalLink from 'lucide-react-native/icons/external-link'
import type { ReactNode } from 'react'
import { Button, Icon, Text } from '@/components/shared'
import { GUIDE_YEAR } from '@/data/guide/sections'
import { TRACKER_FACTS } from '@/data/guide/tracker'
import { LINKS } from '@/data/links'
import { useEntrants } from '@/hooks/useNextRace'
import { useOutside } from '@/hooks/useOutside'
import { present } from '@/utils/lists'
import { EntrantList } from '../EntrantList'
import { FactCard } from '../FactCard'
import { Topic } from '../Topic'

export function TrackerSection(): ReactNode {
  const { open, openTracker } = useOutside()
  const withBib = useEntrants().filter(({ runner }) => runner.bib)
  return (
    <>
      <Topic title="The official tracker">
        <FactCard
          facts={TRACKER_FACTS}
          footer={
            <>
              <EntrantList
                title="Copy a bib and track"
                entrants={withBib}
                rowOf={({ runner: { name, bib } }) => ({
                  role: 'link',
                  'aria-label': `Track ${name}, bib ${bib}`,
                  subtitle: `Bib ${bib}`,
                  trailing: <Icon icon={ExternalLink} tone="quiet" />,
                  onPress: () => openTracker(present(bib, 'bib')),
                })}
              />
              <Button
                role="link"
                label="Open the tracker"
                trailingIcon={ExternalLink}
                onPress={() => open(LINKS.tracker)}
              />
            </>
          }
        />
      </Topic>
      <Text variant="caption" tone="quiet" align="center">
        This guide describes the {GUIDE_YEAR} race. Details can change, so check with the organizer
        in race week.
      </Text>
    </>
  )
}
