import { Platform, type KeyboardTypeOptions, type ViewProps, type ViewStyle } from 'react-native'

/** The number pads have no colon. These are the keyboards that show digits beside one. */
export const TIME_KEYBOARD = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
})

/** iOS gives a tab no trait, so VoiceOver would not say that it can be tapped. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab'

export const HAS_LIVE_REGIONS = Platform.OS !== 'ios'

/** Lets a browser's keyboard scroll a page. On Android it would merge the page into one element. */
export const PAGE_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined

/** A browser's Back cannot be caught as Android's is. It shows only as a screen about to be removed. */
export const HAS_BROWSER_BACK = Platform.OS === 'web'

/**
 * Lets a browser move a box as it is. Otherwise it paints all that is in the box again. What
 * overflows is cut off, past a margin that holds a focus ring.
 */
export const MOVES_WHOLE = Platform.select<
  ViewStyle & { contain: string; overflowClipMargin: string }
>({
  web: { transform: 'translateX(0)', contain: 'layout paint', overflowClipMargin: '8px' },
})

/**
 * A browser follows a touch with pretend mouse events and a move of the focus, all before the click.
 * This leaves only the click, so that a tap is as quick as on a phone and keeps the keyboard up.
 */
export const SKIP_PRETEND_MOUSE = Platform.select<ViewProps['onPointerDown']>({
  web: (event) => {
    if (event.nativeEvent.pointerType === 'touch') event.preventDefault()
  },
})
