// Keeps the user's data and its stored copy in step, without ever writing over what was not read.
import { FRESH_DATA, type UserData } from '@/domain/records'
import { fromStoredText, toStoredText } from '@/domain/storedData'
import type { storage as deviceStorage } from '@/services/storage'
import { createStore, type StoreApi } from 'zustand/vanilla'

export type StorageProblem = 'read-failed' | 'damaged' | 'newer' | 'save-failed'

export interface DataState {
  data: UserData
  /** False until the first read has ended, well or badly. */
  loaded: boolean
  problem: StorageProblem | null
}

type Change = (data: UserData) => UserData

export class DataKeeper {
  readonly store: StoreApi<DataState> = createStore<DataState>(() => ({
    data: FRESH_DATA,
    loaded: false,
    problem: null,
  }))

  /** Changes made while storage is unread, to make again on what it turns out to hold. */
  private earlyChanges: Change[] | null = []
  /** Stored text that must be set aside before the next write. */
  private flawedText: string | null = null
  private saved: UserData | null = null
  private queue: Promise<unknown> = Promise.resolve()

  constructor(private readonly storage: typeof deviceStorage) {}

  load(): Promise<void> {
    this.earlyChanges ??= []
    return this.inTurn(async () => {
      try {
        this.adopt(await this.storage.read())
      } catch {
        this.store.setState({ loaded: true, problem: 'read-failed' })
      }
      await this.write()
    })
  }

  change(change: Change): void {
    this.earlyChanges?.push(change)
    this.store.setState(({ data }) => ({ data: change(data) }))
    void this.inTurn(() => this.write())
  }

  /** Tries the failed read or save again. */
  retry(): Promise<void> {
    return this.earlyChanges ? this.load() : this.inTurn(() => this.write())
  }

  /** Rejects, and keeps the data on screen, when storage could not be erased. */
  erase(): Promise<void> {
    return this.inTurn(async () => {
      await this.storage.erase()
      this.earlyChanges = null
      this.adopt(null)
    })
  }

  private inTurn(job: () => Promise<void>): Promise<void> {
    const done = this.queue.then(job)
    this.queue = done.catch(() => undefined)
    return done
  }

  private adopt(text: string | null): void {
    const { data, flaw } = text === null ? { data: FRESH_DATA, flaw: null } : fromStoredText(text)
    const changes = this.earlyChanges ?? []
    this.earlyChanges = null
    this.flawedText = flaw && text
    this.saved = flaw ? null : data
    this.store.setState({
      data: changes.reduce((changed, change) => change(changed), data),
      loaded: true,
      problem: flaw,
    })
  }

  private async write(): Promise<void> {
    const { data } = this.store.getState()
    if (this.earlyChanges || data === this.saved) return
    try {
      if (this.flawedText !== null) await this.storage.setAside(this.flawedText)
      this.flawedText = null
      await this.storage.write(toStoredText(data))
      this.saved = data
      if (this.store.getState().problem === 'save-failed') this.store.setState({ problem: null })
    } catch {
      this.store.setState({ problem: 'save-failed' })
    }
  }
}
