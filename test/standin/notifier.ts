import type { PendingAlert } from '@/domain/alerts/types'
import type { Notifier } from '@/services/notifier/types'
import type { Permission } from '@/services/permission'

/** A phone's scheduler, which fires by the test's clock. It can be slow, and can refuse a call. */
export class FakeNotifier implements Notifier {
  capacity = 64
  allowed: Permission = 'granted'
  /** Milliseconds that a call takes on its way in, and again on its way back. */
  delay = () => 0
  fails = (_method: string, _id?: string) => false
  mostHeld = 0

  private readonly held = new Map<string, PendingAlert>()
  private readonly shown = new Map<string, PendingAlert>()
  private readonly history: PendingAlert[] = []

  get scheduled() {
    this.catchUp()
    return [...this.held.values()].sort((a, b) => a.fireAt - b.fireAt || a.id.localeCompare(b.id))
  }

  get fired() {
    this.catchUp()
    return this.history
  }

  get tray() {
    this.catchUp()
    return [...this.shown.values()]
  }

  permission = () => this.call('permission', () => this.allowed)
  requestPermission = () => this.call('requestPermission', () => this.allow('granted'))
  pending = () => this.call('pending', () => this.scheduled)
  runnersInTray = () => this.call('runnersInTray', () => this.tray.map(({ runnerId }) => runnerId))
  cancel = (id: string) => this.call('cancel', () => void this.held.delete(id), id)
  watchTaps = () => () => undefined

  schedule: Notifier['schedule'] = (runnerId, _kind, fireAt, content) => {
    const alert = { ...content, runnerId, fireAt }
    const accept = () => {
      if (fireAt <= Date.now()) this.fire(alert)
      else this.held.set(alert.id, alert)
      this.mostHeld = Math.max(this.mostHeld, this.held.size)
    }
    return this.call('schedule', accept, alert.id)
  }

  cancelForRunner = (runnerId: string) =>
    this.call('cancelForRunner', () => {
      for (const alerts of [this.held, this.shown]) {
        for (const [id, alert] of alerts) if (alert.runnerId === runnerId) alerts.delete(id)
      }
    })

  allow(permission: Permission) {
    this.catchUp()
    return (this.allowed = permission)
  }

  private async call<T>(method: string, effect: () => T, id?: string): Promise<T> {
    await this.travel()
    if (this.fails(method, id)) throw new Error(`${method} was refused`)
    this.catchUp()
    const result = effect()
    await this.travel()
    return result
  }

  private async travel() {
    const delay = this.delay()
    if (delay > 0) await new Promise((resolve) => setTimeout(resolve, delay))
  }

  private catchUp() {
    for (const alert of this.held.values()) {
      if (alert.fireAt <= Date.now() && this.held.delete(alert.id)) this.fire(alert)
    }
  }

  private fire(alert: PendingAlert) {
    if (this.allowed !== 'granted') return
    this.shown.set(alert.id, alert)
    this.history.push(alert)
  }
}
