// Makes the system's alerts equal to the wanted ones, one pass at a time.
import { createStore, type StoreApi } from 'zustand/vanilla'
import { hasFired, withEntry, withoutEntryAfter } from '@/domain/alerts/ledger'
import { nextSteps, type Step } from '@/domain/alerts/steps'
import type { RunnerAlert } from '@/domain/alerts/types'
import { NOBODY, type WantedAlerts } from '@/domain/alerts/wanted'
import type { UserData } from '@/domain/records'
import type { Instant } from '@/domain/time'
import type { Notifier } from '@/services/notifier/types'
import type { Permission } from '@/services/permission'
import type { DataKeeper } from './dataKeeper'

/** Enough to cancel, schedule and confirm, with two more for calls that fail. */
const MOST_ROUNDS = 5

export interface AlertState {
  /** Null until the system has answered. */
  permission: Permission | null
  /** The wanted alerts that have not fired, soonest first. */
  upcoming: readonly RunnerAlert[]
  /** Alerts that the system did not show, for the app to show itself. */
  banners: readonly RunnerAlert[]
  /** The last pass gave up with the system's list still wrong. */
  isStuck: boolean
}

export class AlertReconciler {
  readonly store: StoreApi<AlertState> = createStore<AlertState>(() => ({
    permission: null,
    upcoming: [],
    banners: [],
    isStuck: false,
  }))

  private pass: Promise<void> | null = null
  private roundsLeft = 0
  private mustRenew = false

  constructor(
    private readonly notifier: Notifier,
    private readonly keeper: DataKeeper,
    private readonly wanted: (data: UserData, now: Instant) => WantedAlerts,
  ) {}

  /** A call during a pass extends that pass, so two never overlap. */
  reconcile(): Promise<void> {
    this.roundsLeft = MOST_ROUNDS
    return (this.pass ??= this.runPass())
  }

  /**
   * Sets every alert again. Android still lists the alarms that a force stop erased, and decides
   * whether an alarm is exact only when it is set.
   */
  renew(): Promise<void> {
    this.mustRenew = true
    return this.reconcile()
  }

  async requestPermission(): Promise<Permission> {
    const permission = await this.notifier.requestPermission()
    this.store.setState({ permission })
    void this.reconcile()
    return permission
  }

  /** Tells the spectator now: through the system if it will, and else in the app. */
  async show(alert: RunnerAlert): Promise<void> {
    const isAllowed = this.store.getState().permission === 'granted'
    if (isAllowed && (await succeeds(this.send(alert)))) return
    this.dismiss([alert.id])
    this.store.setState(({ banners }) => ({ banners: [...banners, alert] }))
  }

  dismiss(ids: readonly string[]): void {
    this.store.setState(({ banners }) => ({
      banners: banners.filter(({ id }) => !ids.includes(id)),
    }))
  }

  private async runPass(): Promise<void> {
    let isSettled = false
    try {
      // A full count means that another call came while the last round was under way.
      while (this.roundsLeft === MOST_ROUNDS || (this.roundsLeft > 0 && !isSettled)) {
        this.roundsLeft -= 1
        isSettled = await this.runRound()
      }
    } finally {
      this.pass = null
      this.store.setState({ isStuck: !isSettled })
    }
  }

  /** Says whether everything was found to be right already. */
  private async runRound(): Promise<boolean> {
    const listedAt = Date.now()
    const [permission, pending, inTray] = await Promise.all([
      this.notifier.permission().catch(() => this.store.getState().permission),
      this.notifier.pending().catch(() => null),
      this.notifier.runnersInTray().catch(() => null),
    ])
    this.store.setState({ permission })
    const { data, loaded, problem } = this.keeper.store.getState()
    if (!loaded || problem === 'read-failed') return true

    const now = Date.now()
    const wanted = this.wanted(data, now)
    this.publish(data, wanted.alerts, now)

    const isKnown = permission !== null && pending !== null
    const capacity = permission === 'granted' ? this.notifier.capacity : 0
    const system = { pending: pending ?? [], listedAt, capacity }
    const steps = nextSteps(wanted, system, data.notifications, now, this.mustRenew)
    if (isKnown) this.mustRenew = false

    const owners = new Set([...system.pending.map(({ runnerId }) => runnerId), ...(inTray ?? [])])
    const calls = [
      ...[...owners]
        .filter((runnerId) => isGone(data, runnerId))
        .map((runnerId) => this.notifier.cancelForRunner(runnerId)),
      // When the system will not say what it holds, only what is due cannot wait.
      ...steps.filter(({ kind }) => isKnown || kind === 'show').map((step) => this.take(step, now)),
    ]
    await Promise.all(calls.map(succeeds))
    return isKnown && inTray !== null && calls.length === 0
  }

  /** The ledger changes only once the system has done its part. */
  private async take(step: Step, now: Instant): Promise<void> {
    if (step.kind === 'cancel') {
      await this.notifier.cancel(step.id)
      this.keeper.change((data) => withoutEntryAfter(data, step.id, step.firedUntil))
    } else {
      await (step.kind === 'show' ? this.show(step.alert) : this.send(step.alert))
      this.keeper.change((data) => withEntry(data, step.alert, now))
    }
  }

  private send({ runnerId, kind, fireAt, id, title, body }: RunnerAlert): Promise<void> {
    return this.notifier.schedule(runnerId, kind, fireAt, { id, title, body })
  }

  /** A banner follows its alert's words, and goes when its advice no longer holds. */
  private publish(data: UserData, alerts: readonly RunnerAlert[], now: Instant): void {
    const fired = new Set(alerts.filter((alert) => hasFired(data.notifications, alert, now)))
    this.store.setState(({ banners }) => ({
      upcoming: alerts.filter((alert) => !fired.has(alert)),
      banners: [
        ...[...fired].filter((alert) => banners.some(({ id }) => id === alert.id)),
        ...banners.filter(({ runnerId }) => runnerId === NOBODY && !isGone(data, runnerId)),
      ],
    }))
  }
}

/** A test alert lasts until all data is deleted. */
function isGone({ runners, settings }: UserData, runnerId: string): boolean {
  return runnerId === NOBODY ? !settings.onboarded : !runners.some(({ id }) => id === runnerId)
}

function succeeds(call: Promise<void>): Promise<boolean> {
  return call.then(
    () => true,
    () => false,
  )
}
