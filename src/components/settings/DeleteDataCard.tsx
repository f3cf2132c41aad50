import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { GroupedCard, ListRow } from '@/components/shared'
import { useDeleteAllData } from '@/hooks/useDeleteAllData'

export function DeleteDataCard(): ReactNode {
  const deleteAll = useDeleteAllData()
  return (
    <GroupedCard>
      <ListRow
        icon={Trash}
        tone={deleteAll ? 'danger' : 'quiet'}
        title="Delete all data"
        subtitle={deleteAll ? 'Erases your runners and settings.' : 'End the rehearsal first.'}
        trailing={null}
        onPress={deleteAll}
      />
    </GroupedCard>
  )
}
