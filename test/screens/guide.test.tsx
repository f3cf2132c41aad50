import { screen, within } from '@testing-library/react-native'
import { setStringAsync } from 'expo-clipboard'
import { getCalendars } from 'expo-localization'
import { openBrowserAsync } from 'expo-web-browser'
import { LINKS } from '@/data/links'
import { tap, wait } from '../setup/harness'
import { openGuide } from '../support/guide'
import { aRunner, aSighting, at } from '../support/raceDay'

const maya = aRunner({ bib: '24817', bibColor: 'orange' })
const jonas = aRunner({ id: 'jonas', name: 'Jonas', waveId: '3', bibColor: 'pink' })

const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen()
const expectPicture = (name) => expect(screen.getByRole('img', { name })).toBeOnTheScreen()
const expectWave = (label) => expect(screen.getByLabelText(label)).toBeOnTheScreen()
const lastOpened = () => jest.mocked(openBrowserAsync).mock.lastCall[0]

describe('the countdown', () => {
  it('warns of the clock change the night before', async () => {
    await openGuide({ now: Date.parse('2027-11-06T23:30-04:00') })
    expectPicture('1 day to go')
    expectText('Sunday, November 7')
    expectText('Clocks go back at 2 AM tonight')
  })

  it('holds through race day, then moves on and leaves the runners in their race', async () => {
    await openGuide({ now: at('23:59'), runners: [maya] })
    expectPicture('The race is today')
    expectText('Clocks went back at 2 AM today')
    expectWave('Wave 2, 9:45 AM, Maya')

    await wait(60_000)
    expectPicture('363 days to go')
    expectText('Sunday, November 5')
    expect(within(screen.getByTestId('guide')).queryByText(/Maya/)).toBeNull()
  })
})

describe('waves', () => {
  it('lists every start with its year, and marks the runners', async () => {
    await openGuide({ runners: [maya, { ...jonas, startOverride: at('10:31') }] })
    expectText('2026 times')
    expectWave('Wave 1, 9:10 AM')
    expectWave('Wave 2, 9:45 AM, Maya')
    expectWave('Wave 3, 10:20 AM, Jonas · 10:31 AM')
    expectText('Pro wheelchair, women')
    expectText('8:02 AM')
  })

  it('charts the crowds and the runners at a chosen spot', async () => {
    await openGuide()
    await tap(/Choose a spot/)
    await tap(/Central Park finish/, 'radio')
    expectPicture(/at Central Park finish\. Wave 1, 12:10–3:10 PM\./)
    expectText('1:35–1:55 PM')
    await tap('Next spot')
    expectPicture(/at Bay Ridge\. Wave 1, 9:35–10:00 AM\./)
  })
})

describe('the bib', () => {
  it('is blank without a runner', async () => {
    await openGuide({ runners: [] })
    expectPicture(/bib: the number on blue, orange or pink/)
    expectPicture(/West side, the runner's left: orange bibs/)
  })

  it("shows each runner's own, and their side of Fourth Avenue", async () => {
    await openGuide({ runners: [maya, { ...jonas, bibColor: null }] })
    expectPicture(/number 24817 on orange, with wave 2/)
    await tap('Next runner')
    expectPicture(/the number on blue, orange or pink, with wave 3/)
    expectText("West side, runner's left")
    expect(screen.queryByText(/East side,/)).toBeNull()
  })
})

it('gives each runner a meeting time, from their finish once it is seen', async () => {
  await openGuide({
    now: at('14:01'),
    runners: [maya, jonas],
    sightings: [aSighting('finish', '14:00')],
  })
  expectText('Finished at 2:00 PM')
  expectText('Meet 2:30–3:00 PM')
  expectText('Finishes about 2:20 PM')
  expectText('Meet 2:50–3:20 PM')
  expectPicture(/Map of the finish/)
})

it('shows the Bronx change and what it means', async () => {
  await openGuide()
  expectPicture(/From 2026.*Up to 2025/)
  expectText('Used to stand on Morris or Rider?')
})

it('explains getting around', async () => {
  await openGuide()
  expectText('$3.00')
  expectPicture(/Verrazzano, Pulaski, Queensboro, Willis Ave and Madison Ave bridges/)
  expectText('Mile 10.8')
  const stepFree = within(screen.getByLabelText('Spots with a step-free station'))
  expect(stepFree.getByText('Williamsburg')).toBeOnTheScreen()
  expect(stepFree.getByText('Partly')).toBeOnTheScreen()
  expect(stepFree.queryByText('Bay Ridge')).toBeNull()
  await tap('Check service changes', 'link')
  expect(lastOpened()).toBe(LINKS.serviceChanges)
})

it('lists what to bring and what is banned', async () => {
  await openGuide()
  expectText('Charged phone')
  expectText('Strollers')
  expectText(/older list/)
})

it('opens the tracker with the bib copied', async () => {
  await openGuide({ runners: [maya, jonas] })
  expect(screen.queryByRole('link', { name: /Track Jonas/ })).toBeNull()
  await tap('Track Maya, bib 24817', 'link')
  expect(setStringAsync).toHaveBeenCalledWith('24817')
  expect(lastOpened()).toBe(LINKS.tracker)
})

it('follows a 24-hour clock and kilometers', async () => {
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock: true }])
  await openGuide({ settings: { units: 'km' } })
  expectText('Meet 14:15–14:45')
  expectText('Finishes count until 22:00')
  expectText('900 m')
  expectText('Km 17.4')
})

it('folds 50 runners away until they are asked for', async () => {
  const runners = Array.from({ length: 50 }, (_, n) => aRunner({ id: `r${n}`, name: `Pal ${n}` }))
  await openGuide({ runners })
  expectWave('Wave 2, 9:45 AM, 50 runners')
  expect(screen.getAllByText('Meet 2:15–2:45 PM')).toHaveLength(3)
  await tap('Show all 50: Likely meeting time')
  expect(screen.getAllByText('Meet 2:15–2:45 PM')).toHaveLength(50)
})
