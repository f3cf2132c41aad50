import { Fragment, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Badge, Card, Divider, ListRow, NumberDot, Row } from '@/components/shared'
import { LATER_START } from '@/data/guide/waves'
import { startScheduleFor, wavesFor } from '@/data/starts'
import type { Entrant } from '@/domain/entrants'
import { onRaceDay } from '@/domain/time'
import { useFormat } from '@/hooks/useFormat'
import { useEntrants, useNextRace } from '@/hooks/useNextRace'
import { FactRow } from './FactCard'
import { FigureTable } from './FigureTable'
import { Topic } from './Topic'

const MOST_BADGES = 2

export function StartTimes(): ReactNode {
  const format = useFormat()
  const { raceYear } = useNextRace()
  const entrants = useEntrants()
  const { year, elite } = startScheduleFor(raceYear)

  function badgesOf(inWave: readonly Entrant[]): string[] {
    if (inWave.length > MOST_BADGES) return [`${inWave.length} runners`]
    return inWave.map(({ runner: { name, startOverride } }) =>
      startOverride === null ? name : `${name} · ${format.clock(startOverride)}`,
    )
  }

  return (
    <Topic title="Wave start times" edition={{ year, of: 'times' }}>
      <Card style={styles.card}>
        {wavesFor(raceYear).map(({ id, label, startTime }) => {
          const badges = badgesOf(entrants.filter(({ waveId }) => waveId === id))
          const time = format.clock(startTime)
          return (
            <Fragment key={id}>
              <ListRow
                accessible
                role="group"
                aria-label={[label, time, ...badges].join(', ')}
                title={time}
                leading={<NumberDot number={id} variant={badges.length > 0 ? 'ink' : 'outline'} />}
                trailing={
                  <Row wrap gap="xs">
                    {badges.map((badge, index) => (
                      <Badge key={index} label={badge} />
                    ))}
                  </Row>
                }
              />
              <Divider />
            </Fragment>
          )
        })}
        <FactRow {...LATER_START} />
        <FigureTable
          title="Before the waves"
          rows={elite.map(({ label, time }) => ({
            name: label,
            figure: format.clock(onRaceDay(raceYear, time)),
          }))}
        />
      </Card>
    </Topic>
  )
}

const styles = StyleSheet.create({ card: { paddingTop: 2 } })
