import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import type { InputComponent } from './types'

/** Tells the sheet when it has the keyboard, so the sheet rises. Its ref is a plain TextInput. */
export const SheetInput = BottomSheetTextInput as InputComponent
