import type { Spot } from '@/domain/atlas'
import type { RunnerPlan } from '@/domain/plan'
import type { Sighting } from '@/domain/records'
import type { Report } from '@/domain/sightings/sightingDraft'

export type SightingRequest =
  { kind: 'edit'; sighting: Sighting } | { kind: 'add'; spot: Spot } | { kind: 'split' }

export interface FormProps {
  plan: RunnerPlan
  /** The one being edited. */
  sighting: Sighting | undefined
  onSave: (report: Report) => void
}
