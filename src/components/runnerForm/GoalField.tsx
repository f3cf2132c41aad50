import { useState, type ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { AccessibilityInfo, type TextStyle } from 'react-native'
import {
  Button,
  Card,
  ChoiceGroup,
  FieldFrame,
  Input,
  Notice,
  Row,
  Stepper,
} from '@/components/shared'
import { TIME_KEYBOARD } from '@/constants/platform'
import { space } from '@/constants/theme'
import { typeScale } from '@/constants/typeScale'
import { readGoal } from '@/domain/form/goalText'
import { COMMON_GOALS, roughGoal, steppedGoal } from '@/domain/form/runnerForm'
import { formatRaceTime } from '@/domain/format'
import { LIMITS } from '@/domain/records'
import type { RunnerControl } from '@/hooks/useRunnerForm'
import { GoalPreview } from './GoalPreview'

const PRESETS = COMMON_GOALS.map((value) => ({ value, label: formatRaceTime(value) }))

interface GoalFieldProps {
  control: RunnerControl
  raceYear: number
}

/** The goal by typing, steppers or presets, over what it means or why it cannot be read. */
export function GoalField({ control, raceYear }: GoalFieldProps): ReactNode {
  const {
    field: { ref, value: typed, onChange },
    formState: { isSubmitted },
  } = useController({ control, name: 'goal' })
  const [isTyping, setTyping] = useState(false)
  const reading = readGoal(typed)
  const rough = roughGoal(typed)
  // "4:" on the way to "4:05" is no mistake yet.
  const isWrong = reading.kind !== 'goal' && (isSubmitted || !isTyping)

  function choose(seconds: number): void {
    onChange(formatRaceTime(seconds))
    AccessibilityInfo.announceForAccessibility(`Goal ${formatRaceTime(seconds)}`)
  }

  return (
    <FieldFrame label="Goal time · h:mm">
      <Card gap="md">
        <Stepper
          label="goal by 5 minutes"
          value={rough}
          {...LIMITS.goalSeconds}
          onChange={(moved) => choose(steppedGoal(rough, moved > rough ? 'up' : 'down'))}
        >
          <Input
            ref={ref}
            variant="hero"
            aria-label="Goal time"
            placeholder="h:mm"
            value={typed}
            invalid={isWrong}
            onChangeText={onChange}
            onFocus={() => setTyping(true)}
            onBlur={() => setTyping(false)}
            keyboardType={TIME_KEYBOARD}
            enterKeyHint="done"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            selectTextOnFocus
            style={fitted(typed)}
          />
        </Stepper>
        {reading.kind !== 'ambiguous' && (
          <ChoiceGroup
            label="Common goals"
            choices={PRESETS}
            value={reading.kind === 'goal' ? reading.seconds : null}
            onChange={choose}
          />
        )}
        {reading.kind === 'goal' ? (
          <GoalPreview control={control} raceYear={raceYear} goalSeconds={reading.seconds} />
        ) : (
          <Notice alert={isWrong} variant={isWrong ? 'danger' : 'info'} message={reading.message} />
        )}
        {reading.kind === 'ambiguous' && (
          <Row wrap gap="sm">
            {reading.choices.map((seconds) => (
              <Button
                key={seconds}
                grow
                variant="ink"
                label={`Use ${formatRaceTime(seconds)}`}
                onPress={() => choose(seconds)}
              />
            ))}
          </Row>
        )}
      </Card>
    </FieldFrame>
  )
}

/** Smaller type for "h:mm", "3:59:59" or "4 hr 5 min", which must fit between the steppers. */
function fitted({ length }: string): TextStyle {
  const { hero, display, figure } = typeScale
  const { fontSize, letterSpacing } =
    length > 7 ? figure : length > 4 || length === 0 ? display : hero
  return { fontSize, letterSpacing, minHeight: hero.lineHeight + space.sm }
}
