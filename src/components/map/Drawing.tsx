import { memo, type ComponentType, type ReactNode } from 'react'
import Svg, { Path } from 'react-native-svg'
import { baseMapFor } from '@/data/baseMap'
import { placeLabels } from '@/domain/map/labels'
import { placeMarks } from '@/domain/map/marks'
import type { Projection } from '@/domain/map/projection'
import type { Scene } from '@/domain/map/scene'
import { Arrows } from './Arrows'
import { Compass } from './Compass'
import { Ground } from './Ground'
import { areaInk, lineInk, ROUNDED } from './inks'
import { Labels } from './Labels'
import { MapPin } from './MapPin'
import { traceLines, traceRings } from './svgPaths'
import { useMapColors } from './useMapColors'

export interface DrawingProps {
  scene: Scene
  projection: Projection
}

export type MapCanvas = ComponentType<DrawingProps>

/** All that stands still on a drawn map. It is laid out again only for a new scene, width or theme. */
export const Drawing = memo(function Drawing({ scene, projection }: DrawingProps): ReactNode {
  const colors = useMapColors()
  const baseMap = baseMapFor(scene.baseMapId)
  const marks = placeMarks(scene, projection)
  return (
    <Svg aria-hidden width={projection.width} height={projection.height}>
      <Ground baseMap={baseMap} projection={projection} />
      {scene.areas.map(({ kind, outline }) => (
        <Path
          key={kind}
          d={traceRings(projection, [outline])}
          {...ROUNDED}
          {...areaInk(kind, colors)}
        />
      ))}
      {scene.lines.map(({ kind, path }, index) => (
        <Path
          key={index}
          d={traceLines(projection, [path])}
          {...ROUNDED}
          {...lineInk(kind, colors)}
        />
      ))}
      <Arrows arrows={marks.arrows} />
      <Labels labels={placeLabels(scene, baseMap.streets, projection, marks)} />
      {marks.pins.map((pin, index) => (
        <MapPin key={index} pin={pin} />
      ))}
      <Compass center={marks.compass} upDeg={projection.upDeg} />
    </Svg>
  )
})
