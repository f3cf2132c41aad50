import { fireEvent, screen } from '@testing-library/react-native'
import { stationById } from '@/data/stations'
import { movedBy } from '@/domain/geo'
import { SECOND } from '@/domain/time'
import { tap, wait } from '../setup/harness'
import {
  answerLocationWith,
  buttons,
  expectSentence,
  expectText,
  moveTo,
  openDashboard,
  restart,
} from '../support/dashboardScreens'
import { at, someData } from '../support/raceDay'

const UNION_SQUARE = stationById('L03')
const NOW = at('10:43')

const openWithNoOrigin = () => openDashboard(NOW, someData({ whereabouts: {} }))
const leaveSentence = () => screen.getByRole('heading', { name: /^Leave by/ }).props['aria-label']

async function search(text) {
  fireEvent.changeText(screen.getByLabelText('Search stations'), text)
  await wait()
}

describe('without an origin', () => {
  test('acceptance check 9: with location denied, it plans from a station and keeps it', async () => {
    answerLocationWith('denied')
    await openWithNoOrigin()
    expectText(/Location is off. Pick a starting station/)
    expect(buttons('Use my location')).toHaveLength(0)
    await tap('Choose a starting station')
    await search('union square')
    await tap('14 St-Union Sq, Manhattan, 4, 5 or 6 train')
    expectText('Leave by 11:04 AM')
    await restart(NOW)
    expectText('from 14 St-Union Sq')
  })

  test('location is offered while it can still be asked for', async () => {
    await openWithNoOrigin()
    await tap('Use my location')
    await moveTo(UNION_SQUARE)
    expectText('from your location')
  })

  test('a slow position leads to the question, and is still used when it comes', async () => {
    answerLocationWith('granted')
    await openWithNoOrigin()
    expectText('Finding you…')
    await wait(8 * SECOND)
    expectText(/can't tell where you are/)
    await moveTo(UNION_SQUARE)
    expectText('from your location')
  })

  test('far from the subway, it asks for the race-day station', async () => {
    answerLocationWith('granted')
    await openWithNoOrigin()
    await moveTo({ lat: 41.88, lng: -87.63 })
    expectText(/a long way from the subway/)
  })

  test('on Staten Island, it offers the stations at the end of the ferry', async () => {
    answerLocationWith('granted')
    await openWithNoOrigin()
    await moveTo(stationById('S31'))
    expectText('Take the ferry first')
    await tap(/^South Ferry, Manhattan/)
    expectText('from South Ferry')
  })
})

test('a move replans only when it is over 200 m', async () => {
  answerLocationWith('granted')
  await openWithNoOrigin()
  await moveTo(UNION_SQUARE)
  const first = leaveSentence()
  await moveTo(movedBy(UNION_SQUARE, 190, 200))
  expect(leaveSentence()).toBe(first)
  await moveTo(movedBy(UNION_SQUARE, 250, 200))
  expect(leaveSentence()).not.toBe(first)
})

describe('the station picker', () => {
  async function openPicker() {
    await openDashboard(NOW)
    await tap(/^from 14 St-Union Sq/)
  }

  test('suggests hubs before anything is typed', async () => {
    await openPicker()
    await tap(/^Times Sq-42 St, Manhattan/)
    expectText('from Times Sq-42 St')
  })

  test('tells stations of one name apart, and says what to try when none fits', async () => {
    await openPicker()
    await search('86th street')
    expect(buttons('86 St, Brooklyn, R train')).toHaveLength(1)
    expect(buttons('86 St, Manhattan, Q train')).toHaveLength(1)
    await search('zzzz')
    expectText(/^Try a street number/)
  })

  test('a Staten Island station leads to the ferry', async () => {
    await openPicker()
    await search('tottenville')
    await tap(/^Tottenville, Staten Island/)
    expectText('Take the ferry first')
    await tap(/^Bowling Green/)
    expectText('from Bowling Green')
  })

  test('"Use my location" takes over from a picked station', async () => {
    await openPicker()
    await tap('Use my location')
    await moveTo(UNION_SQUARE)
    expectText('from your location')
  })

  test('a refused location keeps the picked station', async () => {
    answerLocationWith('denied')
    await openPicker()
    await tap('Use my location')
    expectText(/allow location in your settings/)
    await tap('Close')
    expectText('from 14 St-Union Sq')
  })
})

test('someone who went to a spot without saying so can name it', async () => {
  await openDashboard(at('10:18'))
  await tap(/change starting station/)
  await tap("I'm already at a spot")
  await tap('Bay Ridge')
  expectSentence(/^Stay here: Maya passes Bay Ridge/)
})
