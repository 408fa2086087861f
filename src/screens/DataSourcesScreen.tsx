import { BUILT_IN_COLLEGES } from '../colleges/collegeLookup'
import { openExternalUrl } from '../state/linkActions'
import { useAppStore } from '../state/storeContext'
import { Article } from '../ui/Article'
import { TextButton } from '../ui/TextButton'

const LICENSE_URL = 'https://creativecommons.org/licenses/by/4.0/'

const SECTIONS = [
  {
    heading: 'What the average means',
    body: 'It’s nearly always the average high-school GPA of a college’s enrolled first-year students. Colleges choose their own scale and rarely name it, so treat every figure as approximate. One above 4.0 is weighted.',
  },
  {
    heading: 'Colleges’ own figures',
    body: 'Most averages come from each college’s Common Data Set, item C12. Some of those extracts are by collegedata.fyi, used under CC BY 4.0 and rounded.',
  },
  {
    heading: 'Estimates',
    body: 'An average marked “estimate” comes from PrepScholar or U.S. News, not from the college.',
  },
  {
    heading: 'Names, places and admit rates',
    body: 'These come from IPEDS, by the US Department of Education. Admit rates are for fall 2024. Shortened names and some nicknames are model-labelled.',
  },
]

export function DataSourcesScreen() {
  const store = useAppStore()
  return (
    <Article
      title="Where the numbers come from"
      subtitle={`${BUILT_IN_COLLEGES.length} four-year colleges in all 50 states and DC.`}
      sections={SECTIONS}
    >
      <TextButton
        label="Read the CC BY 4.0 license"
        icon="open-outline"
        onPress={() => openExternalUrl(store, LICENSE_URL)}
      />
    </Article>
  )
}
