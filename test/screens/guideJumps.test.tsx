import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { ScrollView } from 'react-native'
import { TAB_ROLE } from '@/constants/platform'
import { navigationRef } from '@/navigation/routes'
import { tap, wait } from '../setup/harness'
import { openGuide } from '../support/guide'

const BLOCK = 1000
const WINDOW = 1200

/** The countdown is the first block, so the third section, the finish, begins at 3,000. */
function layOut(height = BLOCK) {
  for (const block of screen.getAllByTestId('guide-block')) {
    fireEvent(block, 'layout', { nativeEvent: { layout: { height } } })
  }
}

const scrollTo = (y) =>
  fireEvent.scroll(screen.getByTestId('guide'), {
    nativeEvent: {
      contentOffset: { y },
      contentSize: { height: 8 * BLOCK },
      layoutMeasurement: { height: WINDOW },
    },
  })

const jumps = () =>
  jest.mocked(ScrollView.prototype.scrollTo).mock.calls.flatMap(([{ y }]) => y ?? [])
const currentChip = () =>
  within(screen.getByLabelText('Sections')).getByRole(TAB_ROLE, { selected: true })

it("jumps to a chip's section, and keeps that chip lit on the way", async () => {
  await openGuide()
  layOut()
  await tap('Bronx', TAB_ROLE)
  expect(jumps()).toEqual([4000])
  scrollTo(2500)
  expect(currentChip()).toHaveTextContent('Bronx')
})

it('follows the scroll, down to a last section that cannot reach the top', async () => {
  await openGuide()
  layOut()
  scrollTo(2500)
  expect(currentChip()).toHaveTextContent('Bib')
  scrollTo(8 * BLOCK - WINDOW)
  expect(currentChip()).toHaveTextContent('Tracker')
})

it('holds a linked section in place as the page is laid out, until the user scrolls', async () => {
  await openGuide({ params: { section: 'finish' } })
  expect(currentChip()).toHaveTextContent('Finish')
  layOut(900)
  layOut()
  expect(jumps().at(-1)).toBe(3000)

  scrollTo(3000)
  scrollTo(2500)
  layOut(1100)
  expect(jumps().at(-1)).toBe(3000)
  expect(currentChip()).toHaveTextContent('Bib')
})

it('follows the same link a second time', async () => {
  await openGuide({ params: { section: 'finish' } })
  layOut()
  scrollTo(3000)
  scrollTo(0)
  act(() => navigationRef.navigate('Tabs', { screen: 'RaceInfo', params: { section: 'finish' } }))
  await wait()
  expect(jumps()).toEqual([3000, 3000])
})

it('stays at the top for a section that does not exist', async () => {
  await openGuide({ params: { section: 'parking' } })
  layOut()
  expect(jumps()).toEqual([])
  expect(currentChip()).toHaveTextContent('Waves')
})
