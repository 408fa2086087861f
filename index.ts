import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { App } from './App'
import { platformServices } from './src/platform/platformServices'

registerRootComponent(() => createElement(App, { services: platformServices }))
