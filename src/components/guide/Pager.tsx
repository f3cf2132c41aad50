import Check from 'lucide-react-native/icons/check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import {
  GroupedCard,
  Icon,
  IconButton,
  ListRow,
  Row,
  Sheet,
  Text,
  Touchable,
} from '@/components/shared'
import { useLiveRegion } from '@/hooks/useAnnouncement'
import { useIsCramped } from '@/hooks/useTextRoom'
import { present } from '@/utils/lists'

interface PagerProps {
  /** What is being chosen, as in "Next spot". */
  noun: string
  pages: readonly { id: string; title: string; subtitle: string }[]
  place: number
  onChange: (place: number) => void
}

/** Steps through a list with two arrows, or opens all of it in a sheet. */
export function Pager({ noun, pages, place, onChange }: PagerProps): ReactNode {
  const [open, setOpen] = useState(false)
  const hasArrows = !useIsCramped()
  const shown = present(pages[place], noun)
  const name = `${shown.title}, ${shown.subtitle}`
  const live = useLiveRegion(name)
  const step = (by: number): void => onChange((place + by + pages.length) % pages.length)
  return (
    <Row gap="sm">
      {hasArrows && (
        <IconButton icon={ChevronLeft} label={`Previous ${noun}`} onPress={() => step(-1)} />
      )}
      <Touchable
        {...live}
        aria-label={`${name}. Choose a ${noun}`}
        onPress={() => setOpen(true)}
        style={styles.shown}
      >
        <Row gap="xs">
          <Text variant="strong" align="center">
            {shown.title}
          </Text>
          <Icon icon={ChevronDown} tone="quiet" size={16} />
        </Row>
        <Text variant="label">{shown.subtitle}</Text>
      </Touchable>
      {hasArrows && (
        <IconButton icon={ChevronRight} label={`Next ${noun}`} onPress={() => step(1)} />
      )}
      <Sheet open={open} title={`Choose a ${noun}`} onClose={() => setOpen(false)}>
        <GroupedCard role="radiogroup" aria-label={`Choose a ${noun}`}>
          {pages.map(({ id, ...words }, index) => (
            <ListRow
              key={id}
              {...words}
              role="radio"
              aria-checked={index === place}
              trailing={index === place ? <Icon icon={Check} tone="accent" /> : null}
              onPress={() => {
                onChange(index)
                setOpen(false)
              }}
            />
          ))}
        </GroupedCard>
      </Sheet>
    </Row>
  )
}

const styles = StyleSheet.create({
  shown: { flex: 1, alignItems: 'center', justifyContent: 'center' },
})
