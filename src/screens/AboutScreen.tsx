import type { ReactNode } from 'react'
import { CreditList } from '@/components/settings/CreditList'
import { STATEMENTS } from '@/components/settings/statements'
import {
  Card,
  Column,
  IconTile,
  Mark,
  Row,
  Screen,
  ScreenHeader,
  SectionLabel,
  Text,
} from '@/components/shared'
import { useAppVersion } from '@/hooks/useAppVersion'
import { useAppNavigation } from '@/navigation/routes'

export function AboutScreen(): ReactNode {
  const navigation = useAppNavigation()
  const version = useAppVersion()
  return (
    <Screen header={<ScreenHeader title="About" onBack={navigation.goBack} />}>
      <Card>
        <Row wrap gap="lg">
          <Mark size={64} />
          <Column>
            <Text variant="title">Cheerstop</Text>
            <Text variant="label">Version {version}</Text>
          </Column>
        </Row>
      </Card>
      {STATEMENTS.map(({ icon, title, brief, more }) => (
        <Card key={title} gap="sm">
          <Row wrap gap="md">
            <IconTile icon={icon} />
            <Text variant="heading" role="heading">
              {title}
            </Text>
          </Row>
          <Text>
            {brief} {more}
          </Text>
        </Card>
      ))}
      <SectionLabel>Credits</SectionLabel>
      <CreditList />
    </Screen>
  )
}
