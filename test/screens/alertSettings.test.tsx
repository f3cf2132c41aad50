import { screen } from '@testing-library/react-native'
import { startActivityAsync } from 'expo-intent-launcher'
import * as Notifications from 'expo-notifications'
import { Linking, Platform } from 'react-native'
import { AlertSettings } from '@/components/alerts/AlertSettings'
import { AlertsOffNotice } from '@/components/alerts/AlertsOffNotice'
import { useAlertWatch } from '@/hooks/useAlertWatch'
import { edit, keeper } from '@/stores/userDataStore'
import { renderInShell, tap, wait } from '../setup/harness'
import { notificationCenter as phone } from '../standin/notificationCenter'
import { JANUARY, someData } from '../support/raceDay'

const OFF = 'Alerts are off. None will come while the app is closed.'

function Watched({ children }) {
  useAlertWatch()
  return children
}

async function show(part, permission) {
  jest.setSystemTime(JANUARY)
  phone.permission = permission
  await keeper.load()
  edit(() => someData())
  renderInShell(<Watched>{part}</Watched>)
  await wait()
}

describe('the notice', () => {
  it('asks for permission, and goes once alerts are set', async () => {
    await show(<AlertsOffNotice />, 'askable')
    expect(screen.getByText(OFF)).toBeOnTheScreen()
    await tap('Turn on')
    expect(screen.queryByText(OFF)).toBeNull()
    expect(phone.pending()).toHaveLength(2)
  })

  it("leads to the system's settings after a refusal", async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
    await show(<AlertsOffNotice />, 'denied')
    await tap('Turn on')
    expect(openSettings).toHaveBeenCalled()
  })

  it('says when the system keeps refusing an alert', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValue(new Error('Refused'))
    await show(<AlertsOffNotice />, 'granted')
    expect(screen.getByText(/^Couldn't set your alerts/)).toBeOnTheScreen()
  })
})

describe('the settings', () => {
  it('list the pending alerts, and send a test', async () => {
    await show(<AlertSettings />, 'granted')
    expect(screen.getByText('Leave by 9:20 AM for Maya')).toBeOnTheScreen()
    expect(screen.getByText(/^Rings at 9:15 AM.* on Sunday, November 7$/)).toBeOnTheScreen()
    await tap('Send a test alert')
    expect(phone.fired()).toMatchObject([{ title: 'This is a test alert' }])
  })

  it.each([30, 31])('offer exact alarms only from Android 12 (version %i)', async (version) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version)
    startActivityAsync.mockResolvedValue({})
    await show(<AlertSettings />, 'granted')
    if (Platform.OS === 'ios' || version < 31) {
      expect(screen.queryByText('Get alerts on the minute')).toBeNull()
      return
    }
    await tap(/Get alerts on the minute/)
    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      {
        data: 'package:app.cheerstop',
      },
    )
  })
})
