import type { LucideIcon } from 'lucide-react-native'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { Button, Notice } from '@/components/shared'
import type { Access, Permission } from '@/hooks/useLocation'

interface PermissionButtonsProps {
  access: Access
  icon: LucideIcon
  /** The button that asks, and what to say once the system has its answer. */
  words: Record<Permission, string>
  onDone: () => void
}

/** Asks for a permission. Any answer leads on, and "Not now" works even while a prompt is open. */
export function PermissionButtons({
  access,
  icon,
  words,
  onDone,
}: PermissionButtonsProps): ReactNode {
  const skip = <Button variant="outline" label="Not now" onPress={onDone} />
  switch (access.permission) {
    case null:
    case 'askable':
      return (
        <>
          <Button
            icon={icon}
            label={words.askable}
            onPress={() => void access.request().then(onDone, onDone)}
          />
          {skip}
        </>
      )
    case 'denied':
      return (
        <>
          <Notice message={words.denied} />
          {skip}
        </>
      )
    case 'granted':
      return (
        <>
          <Notice variant="accent" icon={Check} message={words.granted} />
          <Button label="Continue" trailingIcon={ArrowRight} onPress={onDone} />
        </>
      )
  }
}
