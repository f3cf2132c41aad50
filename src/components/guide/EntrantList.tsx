import { useState, type ComponentProps, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Avatar, ListRow, Text, TextLink, Well } from '@/components/shared'
import type { Entrant } from '@/domain/entrants'
import { useIsCramped } from '@/hooks/useTextRoom'

const SHOWN_AT_FIRST = 3

interface EntrantListProps {
  title: string
  entrants: readonly Entrant[]
  rowOf: (entrant: Entrant) => Omit<ComponentProps<typeof ListRow>, 'title'>
}

/** What a topic means for each of the user's runners. A long list starts folded. */
export function EntrantList({ title, entrants, rowOf }: EntrantListProps): ReactNode {
  const [expanded, setExpanded] = useState(false)
  const isCramped = useIsCramped()
  if (entrants.length === 0) return null
  const toggle = expanded ? 'Show fewer' : `Show all ${entrants.length}`
  return (
    <Well style={styles.well}>
      <Text variant="label">{title}</Text>
      {(expanded ? entrants : entrants.slice(0, SHOWN_AT_FIRST)).map((entrant) => (
        <ListRow
          key={entrant.runner.id}
          accessible
          title={entrant.runner.name}
          leading={
            !isCramped && <Avatar name={entrant.runner.name} index={entrant.index} size={28} />
          }
          {...rowOf(entrant)}
        />
      ))}
      {entrants.length > SHOWN_AT_FIRST && (
        <TextLink
          label={toggle}
          aria-label={`${toggle}: ${title}`}
          aria-expanded={expanded}
          onPress={() => setExpanded(!expanded)}
        />
      )}
    </Well>
  )
}

/** The figure that a row is there to give. */
export function Answer({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="control" tone="accent">
      {children}
    </Text>
  )
}

const styles = StyleSheet.create({ well: { paddingBottom: 2 } })
