import type { Format } from '../format'
import type { Instant } from '../time'

/** A whole hour as people say it: "10 PM", or "22:00" on a 24-hour clock. */
export function hourText(format: Format, at: Instant): string {
  return format.clock(at).replace(':00 ', '\u00A0')
}
