// react-native-maps has no web version.
export { Drawing as SpotCanvas } from './Drawing'
