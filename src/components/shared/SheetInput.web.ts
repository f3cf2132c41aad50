import { TextInput } from 'react-native'
import type { InputComponent } from './types'

/** The sheet library's own input throws on blur in a browser. */
export const SheetInput: InputComponent = TextInput
