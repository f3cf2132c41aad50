import { aRunner, someData } from '../test/support/raceDay'
import { expectAccessible } from './support/axe'
import { openSpot } from './support/spot'
import { expect, test } from './support/test'

test('with no signal, a visitor picks a station and gets every step', async ({ page, context }) => {
  await openSpot(page, 'east-harlem', someData({ whereabouts: {} }))
  await expect(page.getByText('From 110 St station')).toBeVisible()
  await context.setOffline(true)
  await page.getByRole('button', { name: 'Pick a station' }).click()
  await page.getByRole('button', { name: /Union Sq/ }).click()

  await expect(page.getByRole('list', { name: 'Steps' }).getByRole('listitem')).toContainText([
    'Start at 14 St-Union Sq station',
    'Uptown 6 train',
    'Get off at 110 St',
    'Walk three long blocks east',
    "West side, runner's left",
  ])
  await expect(page.getByRole('img', { name: /^Map of/ }).getByText('Stand here')).toBeVisible()
  await expect(page.getByText('No live data — check station signs')).toBeVisible()
  await expect(page.getByText('12:29–12:42 PM')).toBeVisible()
  await expect(page.getByText('New York time', { exact: true })).toBeVisible()
})

test('Directions opens transit directions to the station', async ({ page, linkOpenedBy }) => {
  await openSpot(page, 'east-harlem')
  const link = await linkOpenedBy(() => page.getByRole('button', { name: 'Directions' }).click())
  expect(link).toBe(
    'https://www.google.com/maps/dir/?api=1&destination=40.79502%2C-73.94425&travelmode=transit',
  )
})

test('a stop outlasts a reload', async ({ page }) => {
  await openSpot(page, 'harlem')
  const stop = page.getByRole('switch', { name: 'Make this a stop' })
  await stop.check()
  await page.reload()
  await expect(stop).toBeChecked()
})

test('a link to an unknown spot leads back to the runners', async ({ page }) => {
  await openSpot(page, 'nowhere')
  await page.getByRole('button', { name: 'Back to Runners' }).click()
  await expect(page).toHaveURL('/')
})

for (const colorScheme of ['light', 'dark'] as const) {
  test(`a spot is accessible on a small phone in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme })
    await page.setViewportSize({ width: 320, height: 568 })
    await openSpot(page, 'atlantic', someData({ runners: [aRunner({ bibColor: 'orange' })] }))
    await expect(page.getByText(/stairs on the west side/)).toBeVisible()
    await expect(page.getByRole('button', { name: 'Saw them here' })).toBeInViewport({ ratio: 1 })
    await expectAccessible(page)
  })
}
