import type { ScheduledNotification } from '../records'

export type AlertKind = ScheduledNotification['kind']

export interface AlertWords {
  title: string
  body: string
}

/** An alert about a runner. (`Alert` is the subway's kind.) */
export type RunnerAlert = ScheduledNotification & AlertWords

/** An alert that the system holds for later. */
export type PendingAlert = Pick<RunnerAlert, 'id' | 'runnerId' | 'fireAt' | 'title' | 'body'>
