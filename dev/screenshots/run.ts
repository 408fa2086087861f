// Usage: npm run screenshots -- [name filter ...] [--width 320]
import path from 'node:path'
import { parseArgs } from 'node:util'
import { captureScenario } from './captureScenario'
import { launchChromium } from './chromium'
import { startPreviewServer } from './previewServer'
import { SCENARIOS } from './scenarios'

const PARALLEL_PAGE_COUNT = 3

async function captureScreenshots() {
  const { values, positionals: filters } = parseArgs({
    options: { width: { type: 'string', default: '390' } },
    allowPositionals: true,
  })
  const queue = SCENARIOS.filter(
    ({ name }) => filters.length === 0 || filters.some((filter) => name.includes(filter)),
  )
  if (queue.length === 0) throw new Error(`No scenario name contains: ${filters.join(', ')}`)

  const outputDirectory = path.join('screenshots', values.width)
  console.log(`Capturing ${queue.length} scenarios into ${outputDirectory}`)
  await using browser = await launchChromium()
  using server = await startPreviewServer()
  const options = { url: server.url, width: Number(values.width), outputDirectory }
  const scenarioNameByWarning = new Map<string, string>()

  async function drainQueue() {
    for (let scenario = queue.shift(); scenario; scenario = queue.shift()) {
      try {
        for (const warning of await captureScenario(browser, scenario, options)) {
          scenarioNameByWarning.set(warning, scenario.name)
        }
      } catch (error) {
        console.error(`Scenario ${scenario.name} failed: ${error}`)
        process.exitCode = 1
      }
    }
  }

  await Promise.all(Array.from({ length: PARALLEL_PAGE_COUNT }, drainQueue))
  for (const [warning, name] of scenarioNameByWarning) {
    console.warn(`Console output in ${name}: ${warning}`)
  }
}

void captureScreenshots()
