import { registerRootComponent } from 'expo'
import { App } from './App'

// Under a debugger, a start from the bundle's top level has Chrome parse the whole bundle again,
// which spoils every timing. The website's imports run on first use, so they wait too.
queueMicrotask(() => registerRootComponent(App))
