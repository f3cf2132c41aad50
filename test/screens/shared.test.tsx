import { act, screen } from '@testing-library/react-native'
import { useState } from 'react'
import { AccessibilityInfo, BackHandler, Platform } from 'react-native'
import {
  Avatar,
  Button,
  ChoiceGroup,
  Field,
  LineBadges,
  Sheet,
  SheetList,
  Stepper,
  TimeField,
  ToggleRow,
} from '@/components/shared'
import { SECOND } from '@/domain/time'
import { ask, toast } from '@/stores/feedbackStore'
import { pickTime, renderInShell, tap, wait } from '../setup/harness'

const DELETE = {
  title: 'Delete Maya?',
  choices: [
    { label: 'Delete', value: true },
    { label: 'Keep', value: false },
  ],
}

function Controlled({ part: Part, initial, ...props }) {
  const [value, setValue] = useState(initial)
  return <Part {...props} value={value} onChange={setValue} />
}

function SheetOpener(props) {
  const [open, setOpen] = useState(false)
  return (
    <>
      <Button label="Open" onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title="Stations" {...props} />
    </>
  )
}

function askToDelete() {
  const answered = jest.fn()
  act(() => void ask(DELETE).then(answered))
  return answered
}

describe('controls', () => {
  it('checks one choice of a group at a time', async () => {
    const choices = [
      { value: 'mi', label: 'Miles' },
      { value: 'km', label: 'Km', spoken: 'Kilometers' },
    ]
    renderInShell(<Controlled part={ChoiceGroup} label="Units" choices={choices} initial="mi" />)
    await tap('Kilometers', 'radio')
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Km')
  })

  it('stops a stepper at its limit', async () => {
    renderInShell(
      <Controlled
        part={Stepper}
        label="buffer"
        unit="min"
        min={0}
        max={20}
        step={5}
        initial={18}
      />,
    )
    await tap('Increase buffer')
    expect(screen.getByText('20 min')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Increase buffer' })).toBeDisabled()
  })

  it('speaks a changed value once: by a live region on Android, and outright on iOS', async () => {
    renderInShell(
      <Controlled part={Stepper} label="buffer" unit="min" min={0} max={9} initial={5} />,
    )
    await tap('Increase buffer')
    const spoken = jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat()
    expect(spoken).toEqual(Platform.OS === 'ios' ? ['6 min'] : [])
    expect(screen.UNSAFE_getByProps({ 'aria-live': 'polite' }).props.accessible).toBe(true)
  })

  it('flips a toggle from anywhere on its row', async () => {
    renderInShell(<Controlled part={ToggleRow} title="Finish alert" initial={false} />)
    await tap('Finish alert', 'switch')
    expect(screen.getByRole('switch')).toBeChecked()
  })

  it('shows and speaks an error in place of the hint', () => {
    renderInShell(<Field label="Bib" hint="On their shirt" error="Use digits only." />)
    expect(screen.getByRole('alert')).toHaveTextContent('Use digits only.')
    expect(screen.queryByText('On their shirt')).toBeNull()
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Use digits only.')
  })

  it('puts a picked New York time on race day, whatever date the picker gives', async () => {
    const onChange = jest.fn()
    renderInShell(
      <TimeField label="Start" value={Date.now()} raceYear={2027} onChange={onChange} />,
    )
    await pickTime('Start', Date.parse('2027-07-01T09:52:30-04:00'))
    expect(onChange).toHaveBeenCalledWith(Date.parse('2027-11-07T09:52-05:00'))
  })
})

describe('badges', () => {
  it.each([
    [' maya', 'M'],
    ['🇰🇪 Eliud', '🇰🇪'],
    ['e\u0301lise', 'E\u0301'],
  ])('gives %s a whole initial', (name, initial) => {
    renderInShell(<Avatar name={name} index={49} />)
    expect(screen.getByText(initial, { includeHiddenElements: true })).toBeOnTheScreen()
  })

  it('keeps the initial when only the color changes', () => {
    renderInShell(<Avatar name="Maya" index={1} />)
    screen.rerender(<Avatar name="Maya" index={0} />)
    expect(screen.getByText('M', { includeHiddenElements: true })).toBeOnTheScreen()
  })

  it('speaks a line as a train', () => {
    renderInShell(<LineBadges lines={['N', 'Q']} />)
    expect(screen.getByRole('img', { name: 'Q train' })).toBeOnTheScreen()
  })
})

describe('a sheet', () => {
  it('has content only while open, and hides the screen beneath', async () => {
    renderInShell(
      <SheetOpener>
        <Field label="Search" />
      </SheetOpener>,
    )
    expect(screen.queryByLabelText('Search', { includeHiddenElements: true })).toBeNull()
    await tap('Open')
    expect(screen.getByLabelText('Search')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull()
    await tap('Close')
    expect(screen.queryByLabelText('Search', { includeHiddenElements: true })).toBeNull()
  })

  it('stays open when Back dismisses a question above it', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener')
    renderInShell(
      <SheetOpener tall>
        <SheetList data={['86 St']} renderItem={({ item }) => <Button label={item} />} />
      </SheetOpener>,
    )
    await tap('Open')
    const answered = askToDelete()
    expect(screen.queryByRole('button', { name: '86 St' })).toBeNull()
    act(() => void listen.mock.lastCall[1]())
    await wait()
    expect(answered).toHaveBeenCalledWith(null)
    expect(screen.getByRole('button', { name: '86 St' })).toBeOnTheScreen()
  })
})

describe('feedback', () => {
  it('answers only the latest of two questions', async () => {
    renderInShell(<></>)
    const first = askToDelete()
    const second = askToDelete()
    await tap('Keep')
    expect(first).toHaveBeenCalledWith(null)
    expect(second).toHaveBeenCalledWith(false)
    expect(screen.queryByText(DELETE.title)).toBeNull()
  })

  it('removes a plain toast soon, and leaves time to undo', async () => {
    const onPress = jest.fn()
    renderInShell(<></>)
    act(() => toast({ message: 'Copied' }))
    await wait()
    expect(screen.getByText('Copied')).toBeOnTheScreen()
    await wait(4 * SECOND)
    expect(screen.queryByText('Copied')).toBeNull()

    act(() => toast({ message: 'Saved', action: { label: 'Undo', onPress } }))
    await wait(8 * SECOND)
    await tap('Undo')
    expect(onPress).toHaveBeenCalledTimes(1)
    expect(screen.queryByText('Saved')).toBeNull()
  })
})
