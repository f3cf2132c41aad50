// A phone with the app's data and reconciler on it, whose storage and scheduler outlast a restart.
import { vi } from 'vitest'
import { wantedAlerts } from '@/domain/alerts/wanted'
import type { Atlas } from '@/domain/atlas'
import type { UserData } from '@/domain/records'
import type { LocationStatus } from '@/domain/situation'
import { toStoredText } from '@/domain/storedData'
import { AlertReconciler } from '@/stores/alertReconciler'
import { DataKeeper } from '@/stores/dataKeeper'
import { FakeNotifier } from '../standin/notifier'

export class AlertPhone {
  readonly notifier = new FakeNotifier()
  locationStatus: LocationStatus = 'on'
  canRead = true
  stored: string | null
  keeper: DataKeeper
  reconciler: AlertReconciler

  constructor(
    private readonly world: Atlas,
    data: UserData,
  ) {
    this.stored = toStoredText(data)
  }

  get data() {
    return this.keeper.store.getState().data
  }

  get state() {
    return this.reconciler.store.getState()
  }

  wanted = (data = this.data, now = Date.now()) =>
    wantedAlerts(this.world, data, now, { locationStatus: this.locationStatus, hour12: false })

  /** Starts the app. Like `change`, it leaves the pass running. */
  async start() {
    this.keeper = new DataKeeper({
      read: async () => (this.canRead ? this.stored : Promise.reject(new Error('Locked'))),
      write: async (text) => void (this.stored = text),
      erase: async () => void (this.stored = null),
      setAside: async () => undefined,
    })
    this.reconciler = new AlertReconciler(this.notifier, this.keeper, this.wanted)
    await this.keeper.load()
    void this.reconciler.renew()
  }

  change(edit: (data: UserData) => UserData) {
    this.keeper.change(edit)
    void this.reconciler.reconcile()
  }

  /** Lets every call under way end. */
  async idle() {
    await vi.runAllTimersAsync()
  }

  /** Reconciles at a later time, as the open app does each minute. */
  async recalculateAt(now: number) {
    vi.setSystemTime(now)
    void this.reconciler.reconcile()
    await this.idle()
  }

  async restart() {
    await this.idle()
    await this.start()
    await this.idle()
  }
}
