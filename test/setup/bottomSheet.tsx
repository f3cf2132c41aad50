// The sheet without its motion. The real one scrolls through worklets that Jest does not compile,
// and the library's own mock leaves out the handle, which holds the title and Close.
import { createContext, useContext } from 'react'

export {
  FlatList as BottomSheetFlatList,
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native'

const Inside = createContext(null)

export const useBottomSheetInternal = () => useContext(Inside)

export default function BottomSheet({ handleComponent: Handle, children }) {
  return (
    <Inside value>
      <Handle />
      {children}
    </Inside>
  )
}
