export { CourseMap } from './CourseMap'
export { BronxChangeMap, FinishMap } from './GuideMaps'
export { SpotMap } from './SpotMap'
