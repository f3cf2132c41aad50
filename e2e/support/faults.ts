// Each runs in the page, after the data is seeded and before the app starts.

export function lockedStorage(): void {
  Storage.prototype.getItem = () => {
    throw new DOMException('Access is denied', 'SecurityError')
  }
}

export function fullStorage(): void {
  Storage.prototype.setItem = () => {
    throw new DOMException('The quota is used up', 'QuotaExceededError')
  }
}

export function newerData(): void {
  const stored = JSON.parse(localStorage['cheerstop/data'])
  localStorage['cheerstop/data'] = JSON.stringify({ ...stored, version: stored.version + 1 })
}

/** Throws where the hero card shortens the name of a corner. */
export function brokenDashboard(): void {
  const { replaceAll } = String.prototype
  Object.assign(String.prototype, {
    replaceAll(from, to) {
      if (to === 'Ave') throw new Error('A broken screen')
      return replaceAll.call(this, from, to)
    },
  })
}
