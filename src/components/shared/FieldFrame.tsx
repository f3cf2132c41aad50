import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { Icon } from './Icon'
import { Column, Row } from './Layout'
import { Text } from './Text'

export interface FieldText {
  label: string
  optional?: boolean
  /** Shown under the control until there is an error. */
  hint?: string
  error?: string
}

/** A label above any control, and its hint or error below. */
export function FieldFrame({
  label,
  optional,
  hint,
  error,
  children,
}: FieldText & { children: ReactNode }): ReactNode {
  useAnnouncement(error)
  return (
    <Column gap="sm">
      <Text variant="label">{optional ? `${label} · optional` : label}</Text>
      {children}
      {!!error && (
        <Row accessible role="alert" gap="sm">
          <Icon icon={CircleAlert} tone="danger" size={16} />
          <Text variant="caption" tone="danger">
            {error}
          </Text>
        </Row>
      )}
      {!error && !!hint && (
        <Text variant="caption" tone="quiet">
          {hint}
        </Text>
      )}
    </Column>
  )
}
