import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BareTextInput } from './BareTextInput';
import { useFieldBoxStyle } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  /** Shown as the placeholder, and read by screen readers. */
  label: string;
  value: string;
  onChangeText(value: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, autoFocus }: Props): ReactNode {
  const { t } = useTranslation();
  const boxStyle = useFieldBoxStyle(false);
  return (
    <View style={[boxStyle, { paddingRight: 0 }]}>
      <Icon icon={faMagnifyingGlass} color="textMuted" />
      <BareTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton
          icon={faCircleXmark}
          label={t('common.clearSearch')}
          color="textMuted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
