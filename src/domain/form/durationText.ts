// Reads a length of time, hours first, however it was typed.
import { secondsInHour, secondsInMinute } from 'date-fns/constants'
import { plainFigure } from '@/utils/typedText'

const LONGEST_TEXT = 60

const HOURS = ' ?(?:hours?|hrs?|h)\\.?'
const MINUTES = " ?(?:minutes?|mins?|mn|m|['’′])\\.?"
const SECONDS = ' ?(?:seconds?|secs?|s|["”])\\.?'
const THEN = '[,:]? ?(?:and )?'

/** Each captures hours, minutes and seconds. */
const FORMS = [
  `(\\d{1,2})(?: ?[:; ] ?(\\d\\d)(?: ?[:;. ] ?(\\d\\d))?)?(?:${HOURS})?`,
  '(\\d{1,2})\\.(\\d\\d)\\.(\\d\\d)',
  '(\\d{1,2}?)(\\d\\d)(\\d\\d)?',
  `(\\d{1,2})${HOURS}${THEN}(\\d{1,2})(?:(?:${MINUTES}|:)${THEN}(\\d{1,2})(?:${SECONDS})?|${MINUTES})?`,
].map((form) => new RegExp(`^${form}$`))
const MINUTES_ALONE = new RegExp(`^(\\d{1,3})${MINUTES}$`)
const ONE_MINUTE_DIGIT = /^(\d{1,2}) ?[: ] ?(\d)$/
const DECIMAL = new RegExp(`^(\\d{1,2})[.,](\\d{1,2})(${HOURS})?$`)

/** No reading at all when the minutes or the seconds are 60 or more. */
function clockReading(hours: number, minutes: number, seconds = 0): number[] {
  return minutes < 60 && seconds < 60
    ? [hours * secondsInHour + minutes * secondsInMinute + seconds]
    : []
}

function decimalReadings(hours: string, fraction: string, saysHours: boolean): number[] {
  const decimal = Math.round(Number(`${hours}.${fraction}`) * secondsInHour)
  const asClock = clockReading(Number(hours), Number(fraction))
  if (fraction.length === 2) return [...asClock, decimal]
  return saysHours ? [decimal] : [decimal, ...asClock]
}

function readings(text: string): number[] {
  const clock = FORMS.map((form) => form.exec(text)).find(Boolean)
  if (clock) return clockReading(Number(clock[1]), Number(clock[2] ?? 0), Number(clock[3] ?? 0))

  const [, minutes] = MINUTES_ALONE.exec(text) ?? []
  if (minutes) return [Number(minutes) * secondsInMinute]

  const [, hours, digit] = ONE_MINUTE_DIGIT.exec(text) ?? []
  if (digit) return [1, 10].flatMap((scale) => clockReading(Number(hours), Number(digit) * scale))

  const [, whole, fraction, unit] = DECIMAL.exec(text) ?? []
  return whole && fraction ? decimalReadings(whole, fraction, unit !== undefined) : []
}

/** Every number of seconds that the text could mean, likeliest first: "4.30" has two. */
export function durationReadings(typed: string): number[] {
  return typed.length > LONGEST_TEXT ? [] : [...new Set(readings(plainFigure(typed)))]
}
