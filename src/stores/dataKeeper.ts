// Keeps the user's data and its stored copy in step, without ever writing over what was not read.
import { createStore, type StoreApi } from 'zustand/vanilla'
import { FRESH_DATA, type UserData } from '@/domain/records'
import { fromStoredText, toStoredText } from '@/domain/storedData'
import type { storage as deviceStorage } from '@/services/storage'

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

  private isRead = false
  /** Changes that storage does not hold yet. Each read makes them again on what it finds. */
  private unsaved: Change[] = []
  /** Stored text that must be set aside before the next write. */
  private flawedText: string | null = null
  private saved: UserData | null = null
  private queue: Promise<unknown> = Promise.resolve()

  constructor(private readonly storage: typeof deviceStorage) {}

  load(): Promise<void> {
    return this.inTurn(async () => {
      try {
        this.adopt(await this.storage.read())
      } catch {
        this.isRead = false
        this.store.setState({ loaded: true, problem: 'read-failed' })
      }
      await this.write()
    })
  }

  change(change: Change): void {
    this.unsaved.push(change)
    this.store.setState(({ data }) => ({ data: change(data) }))
    void this.inTurn(() => this.write())
  }

  /** Tries the failed read or save again. */
  retry(): Promise<void> {
    return this.isRead ? this.inTurn(() => this.write()) : this.load()
  }

  /** Rejects, and keeps the data on screen, when storage could not be erased. */
  erase(): Promise<void> {
    return this.inTurn(async () => {
      await this.storage.erase()
      this.unsaved = []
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
    this.isRead = true
    this.flawedText = flaw && text
    this.saved = flaw ? null : data
    this.store.setState({
      data: this.unsaved.reduce((changed, change) => change(changed), data),
      loaded: true,
      problem: flaw,
    })
  }

  private async write(): Promise<void> {
    if (!this.isRead) return
    const { data } = this.store.getState()
    const covered = this.unsaved.length
    try {
      if (this.flawedText !== null) await this.storage.setAside(this.flawedText)
      this.flawedText = null
      if (data !== this.saved) await this.storage.write(toStoredText(data))
      this.saved = data
      this.unsaved.splice(0, covered)
      if (this.store.getState().problem === 'save-failed') this.store.setState({ problem: null })
    } catch {
      this.store.setState({ problem: 'save-failed' })
    }
  }
}
