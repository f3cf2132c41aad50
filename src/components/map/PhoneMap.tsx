import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import MapView, { Marker, Polygon, Polyline, type LatLng as Coordinate } from 'react-native-maps'
import Svg from 'react-native-svg'
import type { LatLng } from '@/domain/geo'
import { cameraHeight, pinReach } from '@/domain/map/camera'
import { placeMarks } from '@/domain/map/marks'
import { COMPASS_RADIUS, LINE_WIDTHS } from '@/domain/map/metrics'
import { unproject } from '@/domain/map/projection'
import type { Point } from '@/domain/map/shapes'
import { useScheme } from '@/hooks/useColors'
import { Arrows } from './Arrows'
import { Compass } from './Compass'
import type { DrawingProps } from './Drawing'
import { areaInk, lineInk } from './inks'
import { MapPin } from './MapPin'
import { useMapColors } from './useMapColors'

/** The map sits in a scroll view, so it takes no gesture. "Directions" opens one that does. */
const STILL = {
  scrollEnabled: false,
  zoomEnabled: false,
  rotateEnabled: false,
  pitchEnabled: false,
  toolbarEnabled: false,
  moveOnMarkerPress: false,
  showsCompass: false,
  showsBuildings: false,
  showsIndoors: false,
  showsPointsOfInterests: false,
}

const ARROW_REACH = { x: LINE_WIDTHS.course, y: LINE_WIDTHS.course }
const COMPASS_REACH = { x: COMPASS_RADIUS + 2, y: COMPASS_RADIUS + 2 }

function coordinateOf({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng }
}

/** A scene over Apple's or Google's map, with the same pins and callouts as the drawn one. */
export const PhoneMap = memo(function PhoneMap({ scene, projection }: DrawingProps): ReactNode {
  const scheme = useScheme()
  const colors = useMapColors()
  const marks = placeMarks(scene, projection)

  // Apple's markers cannot be anchored or rotated, so each is a drawing centered on its place.
  const marker = (center: Point, reach: Point, drawing: ReactNode): ReactNode => (
    <Marker
      key={`${center.x} ${center.y} ${reach.x}`}
      coordinate={coordinateOf(unproject(projection, center))}
      anchor={{ x: 0.5, y: 0.5 }}
    >
      <View collapsable={false}>
        <Svg
          width={2 * reach.x}
          height={2 * reach.y}
          viewBox={`${center.x - reach.x} ${center.y - reach.y} ${2 * reach.x} ${2 * reach.y}`}
        >
          {drawing}
        </Svg>
      </View>
    </Marker>
  )

  return (
    <MapView
      // Google's map reads its theme only when it is created.
      key={scheme}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={scheme}
      camera={{
        center: coordinateOf(projection.center),
        heading: (projection.upDeg + 360) % 360,
        pitch: 0,
        ...cameraHeight(projection),
      }}
      {...STILL}
    >
      {scene.areas.map(({ kind, outline }) => {
        const { fill, stroke, strokeWidth } = areaInk(kind, colors)
        return (
          <Polygon
            key={kind}
            coordinates={outline.map(coordinateOf)}
            fillColor={fill}
            strokeColor={stroke}
            strokeWidth={strokeWidth}
          />
        )
      })}
      {scene.lines.map(({ kind, path }, index) => {
        const { stroke, strokeWidth, strokeDasharray } = lineInk(kind, colors)
        return (
          <Polyline
            key={index}
            coordinates={path.map(coordinateOf)}
            strokeColor={stroke}
            strokeWidth={strokeWidth}
            lineDashPattern={strokeDasharray}
            lineCap="round"
            lineJoin="round"
            zIndex={index + 1}
          />
        )
      })}
      {marks.arrows.map((arrow) => marker(arrow.center, ARROW_REACH, <Arrows arrows={[arrow]} />))}
      {marks.pins.map((pin) => marker(pin.center, pinReach(pin), <MapPin pin={pin} />))}
      {marker(
        marks.compass,
        COMPASS_REACH,
        <Compass center={marks.compass} upDeg={projection.upDeg} />,
      )}
    </MapView>
  )
})
