import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Avatar } from '@/components/shared'
import { radius } from '@/constants/theme'
import { courseFor } from '@/data/course'
import { sceneOfCourse } from '@/data/scenes'
import { spots } from '@/data/spots'
import { pointAt } from '@/domain/course'
import { describePosition } from '@/domain/map/courseScene'
import { fanOut } from '@/domain/map/marks'
import { project, type Projection } from '@/domain/map/projection'
import { SceneMap } from './SceneMap'
import { useMapColors } from './useMapColors'

interface RunnerOnMap {
  id: string
  name: string
  colorIndex: number
  meters: number
}

interface CourseMapProps {
  raceYear: number
  runners: readonly RunnerOnMap[]
}

const AVATAR_SIZE = 22
const RING_WIDTH = 2
const PIN_RADIUS = AVATAR_SIZE / 2 + RING_WIDTH
/** Pins may overlap a little, as long as each initial shows. */
const INITIAL_RADIUS = 9.5

/** The whole course with its spots, and each runner's initial where they should be. */
export function CourseMap({ raceYear, runners }: CourseMapProps): ReactNode {
  const { paper } = useMapColors()
  const scene = sceneOfCourse(raceYear)
  const description = runners
    .map(({ name, meters }) => describePosition(name, meters, spots))
    .join(' ')

  function draw(projection: Projection): ReactNode {
    const pins = runners.map((runner) => ({
      ...runner,
      center: project(projection, pointAt(courseFor(raceYear), runner.meters)),
    }))
    return fanOut(pins, INITIAL_RADIUS, projection).map(({ id, name, colorIndex, center }) => (
      <View
        key={id}
        style={[styles.pin, { left: center.x, top: center.y, backgroundColor: paper }]}
      >
        <Avatar name={name} index={colorIndex} size={AVATAR_SIZE} />
      </View>
    ))
  }

  return <SceneMap scene={scene} overlay={{ description, draw }} />
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    margin: -PIN_RADIUS,
    padding: RING_WIDTH,
    borderRadius: radius.pill,
  },
})
