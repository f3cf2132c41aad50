import { at, someData } from '../test/support/raceDay'
import { expectAccessible } from './support/axe'
import { seed } from './support/seed'
import { expect, test } from './support/test'

test('a spectator without location records, corrects and adds to their sightings', async ({
  page,
}) => {
  const button = (name: string | RegExp) => page.getByRole('button', { name })
  const radio = (name: string) => page.getByRole('radio', { name })
  const sawThem = button('I saw them pass here')
  const expectDialog = async (name: string) => {
    await expect(page.getByRole('dialog', { name }).getByRole('heading')).toBeInViewport()
    await expectAccessible(page)
  }

  await page.clock.install({ time: at('11:09') })
  await seed(page, someData())
  await page.goto('/runner/maya')

  await test.step('a first sighting reveals a later wave', async () => {
    await button('Change spot').tap()
    await expectDialog('Where are you watching?')
    await radio('Sunset Park').tap()
    await page.clock.setSystemTime(at('11:11'))
    await sawThem.tap()
    await expectDialog('Did Maya start in a later wave?')
    await button('Set a custom start').tap()
    await expectDialog('When did they start?')
    await button('Close').tap()
    await button('Review').tap()
    await button('Yes, Wave 3').tap()
    await expect(page.getByText(/^Seen at Sunset Park, 11:11\sAM. Moved to Wave 3/)).toBeVisible()
  })

  await test.step('the next tap, made after moving on, goes to another spot', async () => {
    await page.clock.setSystemTime(at('12:08'))
    await sawThem.tap()
    await expectDialog('Replace the Sunset Park sighting?')
    await button('Choose another spot').tap()
    await radio('Williamsburg').tap()
    await expect(page.getByText(/^Seen at Williamsburg, 12:08\sPM/)).toBeVisible()
  })

  await test.step('its time is corrected', async () => {
    await button(/^Edit.*Williamsburg/).tap()
    await expectDialog('Edit sighting')
    await page.getByLabel('Time seen').fill('12:06')
    await button('Save sighting').tap()
    await expect(page.getByText(/^Seen at Williamsburg, 12:06\sPM/)).toBeVisible()
  })

  await test.step('an official split is typed, and is there after a reload', async () => {
    await page.clock.fastForward('20:00')
    await button('Add a split').tap()
    await radio('Half').tap()
    await button('Save split').tap()
    await expectDialog('Add a split')
    await page.getByRole('textbox', { name: 'Time' }).pressSequentially('12:22 pm')
    await expect(page.getByText('2 h 2 min after the 10:20 AM start')).toBeVisible()
    await page.keyboard.press('Enter')
    await expect(page.getByText(/^Half split saved/)).toBeVisible()
    await page.reload()
    await expect(button('Edit Half split, 12:22 PM')).toBeVisible()
    await expect(sawThem).toContainText('Williamsburg')
  })
})

test("the browser's Back and reload lose neither a typed split nor a tap's time", async ({
  page,
}) => {
  const button = (name: string | RegExp) => page.getByRole('button', { name })
  await page.clock.install({ time: at('11:11') })
  await seed(page, someData())
  await page.goto('/')
  await button(/^Maya/).tap()

  await button('Add a split').tap()
  await page.getByRole('textbox', { name: 'Mark' }).fill('mile 5')
  await page.goBack()
  await expect(page.getByRole('dialog')).toBeHidden()
  await expect(page).toHaveURL('/runner/maya')
  await button('Add a split').tap()
  await expect(page.getByRole('textbox', { name: 'Mark' })).toHaveValue('mile 5')
  await button('Close').tap()

  await button('Change spot').tap()
  await page.getByRole('radio', { name: 'Sunset Park' }).tap()
  await button('I saw them pass here').tap()
  await expect(button('Yes, Wave 3')).toBeVisible()
  const asked = page.waitForEvent('dialog')
  await page.evaluate(() => void setTimeout(() => location.reload()))
  await (await asked).dismiss()
  await button('Yes, Wave 3').tap()
  await expect(page.getByText(/^Seen at Sunset Park, 11:11\sAM/)).toBeVisible()

  await page.goBack()
  await expect(page).toHaveURL('/')
})
