import ExternalLink from 'lucide-react-native/icons/external-link'
import type { ReactNode } from 'react'
import { GroupedCard, ListRow, TextLink } from '@/components/shared'
import { CREDITS } from '@/data/credits'
import { useOutside } from '@/hooks/useOutside'

export function CreditList(): ReactNode {
  const { open } = useOutside()
  return (
    <GroupedCard>
      {CREDITS.map(({ subject, text, link }) => (
        <ListRow key={subject} title={subject} subtitle={text}>
          {link && (
            <TextLink icon={ExternalLink} label={link.label} onPress={() => open(link.url)} />
          )}
        </ListRow>
      ))}
    </GroupedCard>
  )
}
