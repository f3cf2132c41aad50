import type { ReactNode } from 'react'
import { GroupedCard, ListRow, Mark, SectionLabel } from '@/components/shared'
import { useAppVersion } from '@/hooks/useAppVersion'
import { Footnote } from './Footnote'
import { STATEMENTS } from './statements'

export function AboutSection({ onOpen }: { onOpen: () => void }): ReactNode {
  const version = useAppVersion()
  return (
    <>
      <SectionLabel>About</SectionLabel>
      <GroupedCard>
        <ListRow
          leading={<Mark size={36} />}
          title="About Cheerstop"
          subtitle={`Version ${version} · Privacy and credits`}
          onPress={onOpen}
        />
        <Footnote>{STATEMENTS.map(({ brief }) => brief).join(' ')}</Footnote>
      </GroupedCard>
    </>
  )
}
