import { test as base, expect, type Request } from '@playwright/test'

interface Fixtures {
  /** Requests for any other origin. They are stopped, and fail the test. */
  outsideRequests: Set<Pick<Request, 'url'>>
  /** Uncaught errors and rejections. They fail the test. */
  pageErrors: Error[]
  /** Runs an action that should open another site, and gives that address without visiting it. */
  linkOpenedBy: (action: () => Promise<unknown>) => Promise<string>
}

const isOutside = (url: URL, baseURL = ''): boolean =>
  /^(http|ws)s?:$/.test(url.protocol) &&
  url.origin.replace(/^ws/, 'http') !== new URL(baseURL).origin

export const test = base.extend<Fixtures>({
  outsideRequests: [
    async ({ context, baseURL }, provide) => {
      const requests: Fixtures['outsideRequests'] = new Set()
      const leavesApp = (url: URL): boolean => isOutside(url, baseURL)
      context.on('request', (request) => {
        if (leavesApp(new URL(request.url()))) requests.add(request)
      })
      await context.route(leavesApp, (route) => route.abort('aborted'))
      await context.routeWebSocket(leavesApp, (socket) => requests.add(socket))

      await provide(requests)

      const addresses = [...requests].map((request) => request.url())
      expect(addresses, "No request leaves the app's own origin").toEqual([])
    },
    { auto: true },
  ],

  pageErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = []
      context.on('weberror', (thrown) => errors.push(thrown.error()))

      await provide(errors)

      expect(errors, 'The page throws nothing').toEqual([])
    },
    { auto: true },
  ],

  linkOpenedBy: async ({ context, outsideRequests }, provide) => {
    await provide(async (action) => {
      const opened = context.waitForEvent(
        'request',
        (request) => request.isNavigationRequest() && outsideRequests.has(request),
      )
      const [request] = await Promise.all([opened, action()])
      outsideRequests.delete(request)
      return request.url()
    })
  },
})

export { expect }
