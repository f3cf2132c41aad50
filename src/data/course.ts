import type { CoursePath } from '@/domain/atlas'
import { present } from '@/utils/lists'
import { unpackPath } from '@/utils/polyline'
import { editionFor } from './editions'
import packed from './generated/courses.json'

const courses: readonly CoursePath[] = packed.map(({ year, path, meters }) => ({
  year,
  points: unpackPath(path).map((point, index) => ({
    ...point,
    meters: present(meters[index], 'course distance'),
  })),
}))

export function courseFor(raceYear: number): CoursePath {
  return editionFor(courses, raceYear)
}
