// Takes the README's pictures from the release web build.
import { withCheckIn } from '@/domain/edits/whereabouts'
import { onRaceDay } from '@/domain/time'
import { sampleData } from '../../dev/sampleData'
import { withPhones } from './phone'

const morning = onRaceDay(2027, { hour: 10, minute: 43 })
const curbside = onRaceDay(2027, { hour: 11, minute: 20 })
const family = sampleData(2)

const SHOTS = [
  { name: 'leave-by', path: '/runner/sample-0', time: morning, data: family },
  {
    name: 'at-the-spot',
    path: '/runner/sample-0',
    time: curbside,
    data: withCheckIn(family, 'williamsburg', curbside),
    dark: true,
  },
  { name: 'spot', path: '/runner/sample-0/spot/east-harlem', time: morning, data: family },
  { name: 'runners', path: '/', time: morning, data: family, dark: true },
]

void withPhones(async (newPhone) => {
  for (const { name, path, time, data, dark } of SHOTS) {
    const page = await newPhone(data, {
      colorScheme: dark ? 'dark' : 'light',
      deviceScaleFactor: 2,
    })
    // A headless browser always refuses notifications, and the dashboard would say so.
    await page.addInitScript(
      `Object.defineProperty(Notification, 'permission', { value: 'granted' })`,
    )
    await page.clock.install({ time })
    await page.goto(path)
    await page.getByText('Leave by').or(page.getByText('Stay here')).last().waitFor()
    await page.clock.runFor(2000)
    await page.screenshot({ path: `docs/screenshots/${name}.png` })
  }
})
