import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_QUERY_LENGTH } from '@/core/search/text';
import { strings } from '@/i18n/strings';
import { useFieldStyles } from '@/ui/components/Field';
import { Icon } from '@/ui/components/Icon';
import { IconButton } from '@/ui/components/IconButton';
import { Text } from '@/ui/components/Text';
import { layout, spacing, TOUCH_SIZE, usePalette } from '@/ui/theme';

interface SearchHeaderProps {
  label: string;
  placeholder: string;
  query: string;
  onChange: (query: string) => void;
  /** Filter controls, displayed below the search box. */
  children: ReactNode;
}

export function SearchHeader({
  label,
  placeholder,
  query,
  onChange,
  children,
}: SearchHeaderProps): ReactNode {
  const palette = usePalette();
  const fieldStyles = useFieldStyles();
  const hasQuery = query !== '';
  return (
    <View style={[layout.column, styles.header]}>
      <View style={styles.box}>
        <TextInput
          aria-label={label}
          placeholder={placeholder}
          placeholderTextColor={palette.muted}
          value={query}
          onChangeText={onChange}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={[
            fieldStyles.box,
            fieldStyles.text,
            styles.input,
            hasQuery && styles.clearableInput,
          ]}
        />
        <View style={styles.searchIcon}>
          <Icon name="magnify" />
        </View>
        {hasQuery && (
          <IconButton
            label={strings.search.clear}
            icon="close"
            color="muted"
            onPress={() => onChange('')}
            style={styles.clearButton}
          />
        )}
      </View>
      {query.trim().length > MAX_QUERY_LENGTH && (
        <Text role="alert" variant="caption" color="warning">
          {strings.search.formatTooLong(MAX_QUERY_LENGTH)}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, gap: spacing.xs },
  box: { justifyContent: 'center' },
  input: { paddingLeft: 42 },
  clearableInput: { paddingRight: TOUCH_SIZE },
  searchIcon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
