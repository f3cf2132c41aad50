import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen } from '@testing-library/react-native'
import { TAB_ROLE } from '@/constants/platform'
import { FRESH_DATA } from '@/domain/records'
import { MINUTE } from '@/domain/time'
import { storage } from '@/services/storage'
import { toast } from '@/stores/feedbackStore'
import { currentData } from '@/stores/userDataStore'
import { tap, wait } from '../setup/harness'
import { notificationCenter } from '../standin/notificationCenter'
import { ALLOWED, reportPosition, setLocationPermission } from '../support/phoneLocation'
import { aSighting, at, someData } from '../support/raceDay'
import { openSettings } from '../support/settingsScreen'

async function deleteAll() {
  await tap('Delete all data')
  await tap('Delete everything')
}

async function expectNothingLeft() {
  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen()
  expect(await AsyncStorage.getAllKeys()).toEqual([])
  expect(currentData()).toEqual(FRESH_DATA)
}

it('leaves no record, copy or alert behind, and writes nothing back', async () => {
  setLocationPermission(ALLOWED)
  notificationCenter.permission = 'granted'
  await openSettings(someData({ sightings: [aSighting('bay-ridge', '10:20')] }), at('10:25'))
  await storage.setAside('{"runners":[{"name":"Ma')
  await reportPosition()
  await tap('Send a test alert')
  expect(notificationCenter.pending()).not.toEqual([])
  expect(notificationCenter.tray()).not.toEqual([])

  await deleteAll()
  await wait(1000)
  expect([...notificationCenter.pending(), ...notificationCenter.tray()]).toEqual([])

  await reportPosition()
  await wait(2 * MINUTE)
  await expectNothingLeft()
})

it('deletes nothing on Cancel', async () => {
  await openSettings()
  const before = await storage.read()
  await tap('Delete all data')
  await tap('Cancel')
  expect(await storage.read()).toBe(before)
})

it('takes away an Undo that could bring a record back', async () => {
  await openSettings()
  act(() => toast({ message: 'Sighting removed', action: { label: 'Undo', onPress: jest.fn() } }))
  await wait()
  expect(screen.getByText('Undo')).toBeOnTheScreen()
  await deleteAll()
  expect(screen.queryByText('Undo')).toBeNull()
})

it('says when it failed, and can try again', async () => {
  await openSettings()
  jest.mocked(AsyncStorage.removeItem).mockRejectedValueOnce(new Error('Disk error'))
  await deleteAll()
  expect(screen.getByText("Couldn't delete your data")).toBeOnTheScreen()
  expect(currentData().runners).toHaveLength(1)
  await tap('Try again')
  await expectNothingLeft()
})

it('starts over at Runners, not at Settings', async () => {
  await openSettings()
  await deleteAll()
  for (const name of ['Get started', 'Not now', 'Not now']) await tap(name)
  expect(screen.getByRole(TAB_ROLE, { selected: true })).toHaveTextContent('Runners')
})

it('cannot delete or change real data in a rehearsal', async () => {
  await openSettings(someData(), Date.parse('2027-10-30T12:00-04:00'))
  const before = await storage.read()
  await tap('Rehearse race day')
  expect(screen.getByRole(TAB_ROLE, { selected: true })).toHaveTextContent('Runners')

  await tap('Settings', TAB_ROLE)
  await tap('Increase safety buffer')
  expect(screen.getByText('End the rehearsal first.')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Delete all data' })).toBeNull()

  await tap('End rehearsal')
  expect(await storage.read()).toBe(before)
  expect(screen.getByRole('button', { name: 'Delete all data' })).toBeOnTheScreen()
})
