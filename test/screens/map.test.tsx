import { fireEvent, render, screen } from '@testing-library/react-native'
import Constants from 'expo-constants'
import { useNetworkState } from 'expo-network'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import { Text as SvgText } from 'react-native-svg'
import { BronxChangeMap, CourseMap, FinishMap, SpotMap } from '@/components/map'
import { courseFor } from '@/data/course'
import { spotById, spots } from '@/data/spots'
import { metersBetween } from '@/domain/geo'
import * as labels from '@/domain/map/labels'
import { SchemeContext } from '@/hooks/useColors'
import { metersFromPath } from '../support/mapCases'

const CREDIT = '© OpenStreetMap contributors · NYC Open Data · U.S. Census Bureau'

function show(map: ReactElement) {
  render(map)
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 358 } } })
}

const spotMap = (id: string, bibColor = null) => (
  <SpotMap spot={spotById(id)} raceYear={2027} bibColor={bibColor} />
)
const propsOf = (type: string) => screen.UNSAFE_queryAllByType(type).map(({ props }) => props)
const wordsIn = (node = screen.root) =>
  node.findAllByType(SvgText).map(({ props }) => props.children)
const placeOf = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude })
const markerSaying = (text: string) =>
  screen.UNSAFE_getAllByType('Marker').find((marker) => wordsIn(marker).includes(text))

beforeEach(() => {
  Constants.expoConfig.extra.hasMapsKey = true
})

describe("a spot on the phone's own map", () => {
  it.each(spots)('gets the course, the walk and the pins at $name', (spot) => {
    show(spotMap(spot.id, 'blue'))
    const [walk, course] = propsOf('Polyline')
    expect(walk.coordinates.map(placeOf)).toEqual(spot.walkPath)
    expect(walk.lineDashPattern).toHaveLength(2)
    expect(course.lineDashPattern).toBeUndefined()
    for (const point of course.coordinates) {
      expect(metersFromPath(placeOf(point), courseFor(2027).points)).toBeLessThan(5)
    }
    const stand = placeOf(markerSaying('Stand here').props.coordinate)
    const exit = placeOf(markerSaying('Exit').props.coordinate)
    // On a long walk the pin steps aside, so that the course line does not hide it.
    expect(metersBetween(stand, spot.walkPath.at(-1))).toBeLessThan(2 + spot.walkMeters / 15)
    expect(metersBetween(exit, spot.walkPath[0])).toBeLessThan(2)
  })

  it('gives way to the drawn map when its tiles do not load', () => {
    show(spotMap('east-harlem'))
    fireEvent.press(screen.getByText('Not loading? Use the offline map'))
    expect(propsOf('MapView')).toEqual([])
    expect(wordsIn()).toContain('E 110th St')
  })

  it('turns to the street grid, follows the theme and leaves gestures to the scroll view', () => {
    show(<SchemeContext value="dark">{spotMap('east-harlem')}</SchemeContext>)
    expect(propsOf('MapView')).toMatchObject([
      {
        camera: {
          center: { latitude: expect.closeTo(40.7935, 3), longitude: expect.closeTo(-73.9412, 3) },
          heading: 29,
          pitch: 0,
          zoom: expect.closeTo(15.75, 1),
          altitude: expect.closeTo(1030, -2),
        },
        userInterfaceStyle: 'dark',
        scrollEnabled: false,
        zoomEnabled: false,
        rotateEnabled: false,
        toolbarEnabled: false,
      },
    ])
    expect(wordsIn(markerSaying('Exit'))).toEqual(['6', 'Exit'])
  })

  it('centers the arrows on the course', () => {
    show(spotMap('east-harlem'))
    const arrows = screen
      .UNSAFE_getAllByType('Marker')
      .filter((marker) => wordsIn(marker).length === 0)
    expect(arrows.length).toBeGreaterThan(1)
    for (const { props } of arrows) {
      expect(props.anchor).toEqual({ x: 0.5, y: 0.5 })
      expect(metersFromPath(placeOf(props.coordinate), courseFor(2027).points)).toBeLessThan(1)
    }
  })

  it('shades the free viewing area and the grandstands at the finish', () => {
    show(spotMap('finish'))
    expect(propsOf('Polygon')).toHaveLength(2)
    expect(
      metersBetween(placeOf(markerSaying('Finish').props.coordinate), spotById('finish')),
    ).toBeLessThan(2)
    expect(screen.getByText('Free viewing')).toBeOnTheScreen()
  })
})

describe('a spot on the drawn map', () => {
  it.each([
    ['offline', { isConnected: false, isInternetReachable: false }],
    ['on a network with no internet', { isConnected: true, isInternetReachable: false }],
    ['before the phone has answered', {}],
  ])('shows %s', (_when, state) => {
    useNetworkState.mockReturnValue(state)
    show(spotMap('east-harlem'))
    expect(propsOf('MapView')).toEqual([])
    expect(wordsIn()).toEqual(expect.arrayContaining(['Stand here', '6', 'E 110th St', 'N']))
    expect(screen.getByText(CREDIT)).toBeOnTheScreen()
    expect(screen.getByRole('img')).toHaveAccessibleName(
      /Runners come from the south\. Stand on the west side, the runner's left\./,
    )
  })

  it('takes over when the signal drops', () => {
    show(spotMap('harlem'))
    expect(propsOf('MapView')).toHaveLength(1)
    useNetworkState.mockReturnValue({ isInternetReachable: false })
    screen.rerender(spotMap('harlem'))
    expect(propsOf('MapView')).toEqual([])
    expect(wordsIn()).toContain('E 125th St')
  })

  it('stands in for a missing maps key on Android only', () => {
    Constants.expoConfig.extra.hasMapsKey = false
    show(spotMap('sunset-park'))
    expect(propsOf('MapView')).toHaveLength(Platform.OS === 'android' ? 0 : 1)
    expect(wordsIn()).toEqual(expect.arrayContaining(['Orange bib', 'Blue or pink']))
  })
})

describe('the course map', () => {
  const withMayaAt = (meters: number) => (
    <CourseMap raceYear={2027} runners={[{ id: 'maya', name: 'Maya', colorIndex: 0, meters }]} />
  )

  it('moves a runner without drawing the map again', () => {
    const placeLabels = jest.spyOn(labels, 'placeLabels')
    show(withMayaAt(0))
    expect(screen.getByText('M', { includeHiddenElements: true })).toBeTruthy()
    expect(screen.getByRole('img')).toHaveAccessibleName(/Maya is at the start/)
    screen.rerender(withMayaAt(16_000))
    expect(screen.getByRole('img')).toHaveAccessibleName(/Maya's next spot should be Williamsburg/)
    screen.rerender(withMayaAt(42_195))
    expect(screen.getByRole('img')).toHaveAccessibleName(/Maya should have finished/)
    expect(placeLabels).toHaveBeenCalledTimes(1)
  })
})

it.each([
  ['Bronx', BronxChangeMap, /East 141st Street/, ['From 2026', 'Up to 2025']],
  ['finish', FinishMap, /West 63rd Street/, ['Free viewing', 'Grandstands', 'Reunion area']],
])(
  'the %s map has a text equivalent, a legend and the credit',
  (_name, GuideMap, spoken, legend) => {
    show(<GuideMap />)
    expect(screen.getByRole('img')).toHaveAccessibleName(spoken)
    for (const text of [...legend, CREDIT])
      expect(screen.getByText(text, { exact: false })).toBeOnTheScreen()
  },
)
