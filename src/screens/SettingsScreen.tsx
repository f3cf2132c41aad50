import type { ReactNode } from 'react'
import { RehearseCard } from '@/components/rehearsal/RehearseCard'
import { AboutSection } from '@/components/settings/AboutSection'
import { AlertSection } from '@/components/settings/AlertSection'
import { DeleteDataCard } from '@/components/settings/DeleteDataCard'
import { LeaveTimeSection } from '@/components/settings/LeaveTimeSection'
import { PermissionSection } from '@/components/settings/PermissionSection'
import { UnitSection } from '@/components/settings/UnitSection'
import { AfterPaint, Notice, Screen, ScreenHeader } from '@/components/shared'
import { useIsRehearsing } from '@/hooks/useRehearsal'
import { useAppNavigation } from '@/navigation/routes'

export function SettingsScreen(): ReactNode {
  const navigation = useAppNavigation()
  const isRehearsing = useIsRehearsing()
  return (
    <Screen header={<ScreenHeader large title="Settings" />}>
      {isRehearsing && (
        <Notice variant="accent" message="Changes made in a rehearsal last only until it ends." />
      )}
      <RehearseCard onStarted={() => navigation.navigate('Tabs', { screen: 'Runners' })} />
      <LeaveTimeSection />
      <AfterPaint>
        <AlertSection />
        <UnitSection />
        <PermissionSection />
        <AboutSection onOpen={() => navigation.navigate('About')} />
        <DeleteDataCard />
      </AfterPaint>
    </Screen>
  )
}
