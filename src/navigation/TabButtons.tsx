import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { Text, Touchable } from '@/components/shared'
import { TAB_ROLE } from '@/constants/platform'
import { useColors } from '@/hooks/useColors'

/** The most that three labels can grow and still share the narrowest phone. */
const LABEL_SCALE_LIMIT = 1.3

interface TabButtonsProps extends BottomTabBarProps {
  restingTone: 'text' | 'onGlass'
  style: StyleProp<ViewStyle>
}

/** One button for each tab, the current one filled with the accent. */
export function TabButtons({
  state,
  descriptors,
  navigation,
  restingTone,
  style,
}: TabButtonsProps): ReactNode {
  const colors = useColors()
  return state.routes.map(({ key, name }, index) => {
    const options = descriptors[key]?.options
    const focused = index === state.index
    const tone = focused ? 'onAccent' : restingTone

    function open(): void {
      const press = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true })
      if (!focused && !press.defaultPrevented) navigation.navigate(name)
    }

    return (
      <Touchable
        key={key}
        role={TAB_ROLE}
        aria-selected={focused}
        onPress={open}
        style={[style, focused && { backgroundColor: colors.accent }]}
      >
        <View aria-hidden>{options?.tabBarIcon?.({ focused, color: colors[tone], size: 17 })}</View>
        <Text
          variant="control"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={LABEL_SCALE_LIMIT}
        >
          {options?.title}
        </Text>
      </Touchable>
    )
  })
}
