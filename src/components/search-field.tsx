import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { InputBox } from './form/input-box';
import { Icon } from './icon';
import { IconButton } from './icon-button';

type SearchFieldProps = { label: string; query: string; onChange: (query: string) => void };

export function SearchField({ label, query, onChange }: SearchFieldProps): ReactNode {
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      boxStyle={styles.box}
      leading={<Icon icon={Search} color="textSecondary" size={20} />}
      trailing={
        query !== '' && (
          <IconButton icon={X} label="Clear search" variant="plain" onPress={() => onChange('')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ box: { paddingRight: 0 } });
