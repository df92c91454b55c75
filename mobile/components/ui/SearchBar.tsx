import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { useColors } from '@/lib/theme/useColors';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useTextScale } from './textScale';

interface SearchBarProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the field's name for screen readers. */
  placeholder: string;
}

export function SearchBar({ className, ...props }: SearchBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className={clsx(
        'min-h-11 flex-row items-center gap-2 rounded-full bg-sunken pl-4',
        className,
      )}
    >
      <Icon name="search" size={18} />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        placeholderTextColor={useColors().hint}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        className="min-w-0 flex-1 py-2.5 text-[16px] text-ink web:outline-none"
        {...useTextScale()}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          color="hint"
          label={t('common.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
