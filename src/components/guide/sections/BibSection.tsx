import { useState, type ReactNode } from 'react'
import { Card, Text } from '@/components/shared'
import { BIB_NOTE, FOURTH_AVENUE, FOURTH_AVENUE_FACTS } from '@/data/guide/bib'
import { GUIDE_YEAR } from '@/data/guide/sections'
import type { Runner } from '@/domain/records'
import { useEntrants } from '@/hooks/useNextRace'
import { BibDrawing } from '../BibDrawing'
import { FourthAvenuePicture } from '../drawings/FourthAvenuePicture'
import { Answer, EntrantList } from '../EntrantList'
import { FactCard } from '../FactCard'
import { Pager } from '../Pager'
import { Topic } from '../Topic'

function sideFor({ bibColor }: Runner): string | undefined {
  const side = Object.values(FOURTH_AVENUE).find(
    ({ colors }) => bibColor && colors.includes(bibColor),
  )
  return side && `${side.title}, ${side.hand.toLowerCase()}`
}

export function BibSection(): ReactNode {
  const withColor = useEntrants().filter(({ runner }) => runner.bibColor)
  return (
    <>
      <Topic title="How to read a bib">
        <OwnBib />
      </Topic>
      <Topic title="Sides of Fourth Avenue" edition={{ year: GUIDE_YEAR, of: 'map' }}>
        <FactCard
          picture={<FourthAvenuePicture />}
          facts={FOURTH_AVENUE_FACTS}
          footer={
            withColor.length > 0 && (
              <EntrantList
                title="Where to stand"
                entrants={withColor}
                rowOf={({ runner }) => ({
                  children: <Answer>{sideFor(runner)}</Answer>,
                })}
              />
            )
          }
        />
      </Topic>
    </>
  )
}

function OwnBib(): ReactNode {
  const entrants = useEntrants()
  const [chosenId, setChosenId] = useState<string>()
  const pages = entrants.map(({ runner, waveId }) => ({
    id: runner.id,
    title: runner.name,
    subtitle: `Wave ${waveId}`,
  }))
  const chosen = pages.findIndex(({ id }) => id === chosenId)
  const place = chosen < 0 ? 0 : chosen
  const shown = entrants[place]
  return (
    <Card gap="lg">
      {pages.length > 1 ? (
        <Pager
          noun="runner"
          pages={pages}
          place={place}
          onChange={(next) => setChosenId(pages[next]?.id)}
        />
      ) : (
        shown && <Text variant="strong" align="center">{`${shown.runner.name}'s bib`}</Text>
      )}
      <BibDrawing
        bib={shown?.runner.bib ?? null}
        waveId={shown?.waveId ?? null}
        bibColor={shown?.runner.bibColor ?? null}
      />
      <Text variant="caption" tone="quiet">
        {BIB_NOTE}
      </Text>
    </Card>
  )
}
