import { StyleSheet, View } from 'react-native'
import { SPACING } from '../theme/layout'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { TextField } from './TextField'

const MAX_QUERY_LENGTH = 200

interface Props {
  label: string
  value: string
  onChangeText: (text: string) => void
  onFocus?: () => void
}

export function SearchField({ label, value, onChangeText, onFocus }: Props) {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      onFocus={onFocus}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="words"
      autoCorrect={false}
      leading={<Icon name="search" color="textMuted" />}
      trailing={
        value !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close-circle"
              label="Clear search"
              variant="plain"
              color="textMuted"
              onPress={() => onChangeText('')}
            />
          </View>
        )
      }
    />
  )
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -SPACING.sm },
})
