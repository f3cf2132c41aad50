import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Button, Card, Column, Overlay, Text } from '@/components/shared'
import { space } from '@/constants/theme'
import { scaleLimits } from '@/constants/typeScale'
import { useOpenQuestion } from '@/hooks/useFeedback'

/** Shows the question that `ask` is waiting on. */
export function QuestionDialog(): ReactNode {
  const question = useOpenQuestion()
  if (!question) return null
  const { title, message, choices, settle } = question
  return (
    <Overlay label={title} onClose={() => settle(null)}>
      <Card flush style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Column gap="sm">
            <Text variant="heading" role="heading" maxFontSizeMultiplier={scaleLimits.title}>
              {title}
            </Text>
            {!!message && (
              <Text tone="quiet" maxFontSizeMultiplier={scaleLimits.title}>
                {message}
              </Text>
            )}
          </Column>
          <Column gap="sm">
            {choices.map(({ label, tone }, index) => (
              <Button
                key={label}
                label={label}
                variant={tone ?? 'outline'}
                onPress={() => settle(index)}
              />
            ))}
          </Column>
        </ScrollView>
      </Card>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  dialog: { width: '88%', maxWidth: 400, maxHeight: '84%' },
  content: { gap: space.lg, padding: 20 },
})
