import { spotById } from '@/data/spots'
import { stationById } from '@/data/stations'
import type { LatLng } from '@/domain/geo'
import { standPoint } from '@/domain/sides'
import { aRunner, at, someData } from '../test/support/raceDay'
import { expectAccessible } from './support/axe'
import { seed } from './support/seed'
import { expect, test } from './support/test'

const DATA = someData({
  runners: [aRunner({ bibColor: 'blue', lookFor: 'Yellow cap' })],
  whereabouts: {},
})

test.use({ permissions: ['geolocation'] })

test('a whole race day, from the start to the reunion', async ({ page, context }) => {
  const button = (name: string | RegExp) => page.getByRole('button', { name })
  const expectHero = (name: RegExp) => expect(page.getByRole('heading', { name })).toBeInViewport()
  const standAt = ({ lat, lng }: LatLng) =>
    context.setGeolocation({ latitude: lat, longitude: lng })
  const reach = (spotId: string) => standAt(standPoint(spotById(spotId)!, 'blue'))
  const chooseStop = (name: string) =>
    page.getByRole('checkbox', { name: `Stop at ${name}` }).click()
  const waitUntil = async (clock: string) =>
    page.clock.fastForward(at(clock) - (await page.evaluate(() => Date.now())))

  await test.step('leave the hotel in time', async () => {
    await page.clock.install({ time: at('9:00') })
    await standAt(stationById('R20')!)
    await seed(page, DATA)
    await page.goto('/runner/maya')
    await expectHero(/^Leave by 9:2\d AM, .* from your location for Bay Ridge/)
    expect(await page.getByRole('main').innerText()).toMatch(/Leave by 9:2\d AM/)
    await expect(page.getByText(/New York time/).filter({ visible: true })).toBeVisible()
    await expectAccessible(page)

    await waitUntil('9:20')
    await expect(page.getByText('Time to go', { exact: true })).toBeVisible()
    await button('On my way').click()
  })

  await test.step('the trip holds past another spot, and through a restart', async () => {
    await waitUntil('9:45')
    await reach('atlantic')
    await page.reload()
    await expectHero(/^On the way to Bay Ridge: be there by 10:11 AM/)
    await expectAccessible(page)
  })

  await test.step('see them in Bay Ridge, with a double tap', async () => {
    await waitUntil('10:05')
    await reach('bay-ridge')
    await expectHero(/^Stay here: Maya passes Bay Ridge 10:16–10:20 AM/)
    await expectAccessible(page)

    await waitUntil('10:19')
    await button(/^I saw them pass here/).dblclick({ delay: 60 })
    await expect(page.getByText(/^Real pace 9:2\d\/mi · finish/)).toBeVisible()
    await expectHero(/^Leave by .* from Bay Ridge for Long Island City/)
    await expect(button('Details')).toBeVisible()
    await expect(button(/^I saw them pass here/)).toHaveCount(1)
  })

  await test.step('choose First Avenue, arrive with no position, and miss them', async () => {
    await chooseStop('First Avenue at 72nd')
    await button('On my way').click()
    await waitUntil('11:25')
    await button("I'm here").click()
    await expectHero(/^Stay here: Maya passes First Avenue at 72nd/)
    await waitUntil('12:30')
    await expect(page.getByRole('alert').getByText('May be running late')).toBeVisible()
    await button('I missed them').click()
  })

  await test.step('head to the finish, as nothing else is in reach', async () => {
    await expectHero(/^Head to the finish area/)
    await expectAccessible(page)
    await button('On my way').dblclick({ delay: 60 })
    await expectHero(/^On the way to Central Park finish/)
    await waitUntil('13:35')
    await reach('finish')
    await expectHero(/^Stay here: Maya passes Central Park finish/)
  })

  await test.step('see them finish, and learn where to meet', async () => {
    await waitUntil('13:58')
    await button(/^I saw them pass here/).click()
    await expectHero(/^Maya finished at 1:58 PM, in an unofficial 4:13/)
    await expect(page.getByText('You saw them 2 times')).toBeVisible()
    await expect(page.getByText(/^2:28–2:58 PM$/).filter({ visible: true })).toBeVisible()
    await expectAccessible(page)
    await button('After the finish').click()
    await expect(page).toHaveURL(/\/info/)
  })
})

test('the top card follows a star that is tapped far below it', async ({ page }) => {
  await page.clock.install({ time: at('10:35') })
  await seed(page, someData())
  await page.goto('/runner/maya')
  const target = page.getByRole('button', { name: /^Map and directions/ })
  await expect(target).not.toHaveAccessibleName(/finish/i)

  await page.getByRole('checkbox', { name: /^Stop at .*finish/i }).tap()
  await expect(target).not.toBeInViewport()
  await expect(target).toHaveAccessibleName(/finish/i)
})
