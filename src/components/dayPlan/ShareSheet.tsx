import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'
import { GroupedCard, ListRow, Sheet } from '@/components/shared'
import { atlas } from '@/data/atlas'
import type { Itinerary } from '@/domain/dayPlan/itinerary'
import { familyText, runnerTexts } from '@/domain/dayPlan/shareText'
import { legsOf } from '@/domain/directions/steps'
import { useFormat } from '@/hooks/useFormat'
import { useOutside } from '@/hooks/useOutside'
import { useIsCramped } from '@/hooks/useTextRoom'
import { RunnerAvatar } from './RunnerAvatar'

export function ShareSheet({ plan, onClose }: { plan: Itinerary; onClose: () => void }): ReactNode {
  const format = useFormat()
  const { share } = useOutside()
  const isCramped = useIsCramped()
  const send = (text: string): void => {
    share(text)
    onClose()
  }
  return (
    <Sheet open title="Share the plan" onClose={onClose}>
      <GroupedCard>
        <ListRow
          icon={isCramped ? undefined : Users}
          title="Family and friends"
          subtitle="Every stop, time and train"
          onPress={() => send(familyText(plan, (stop) => legsOf(atlas, stop), format))}
        />
        {runnerTexts(plan, format).map(({ runner, text }) => (
          <ListRow
            key={runner.id}
            leading={<RunnerAvatar runner={runner} size={36} />}
            title={`Tell ${runner.name}`}
            subtitle="Where to look for you, left or right"
            onPress={() => send(text)}
          />
        ))}
      </GroupedCard>
    </Sheet>
  )
}
