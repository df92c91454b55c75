import { searchCities } from '@art-jobs/contract/cities/cities';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatCity, formatProvince } from '@/lib/format/city';
import { useTranslation } from '@/lib/i18n';
import { Chip } from './Chip';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchBar } from './SearchBar';
import { Section } from './Section';
import { Sheet } from './Sheet';

const popularCodes = [
  ['110100', '310100', '440100', '440300', '510100', '330100'],
  ['500100', '420100', '610100', '320100', '320500', '430100'],
].flat();
const MAX_RESULTS = 30;

interface CityPickerProps {
  visible: boolean;
  onClose: () => void;
  value: string | undefined;
  /** Gets the city's code, or `undefined` for "Any city". */
  onChange: (code: string | undefined) => void;
  allowAny?: boolean;
}

/** A sheet that finds a city by its Chinese name, pinyin, initials or province. */
export function CityPicker({
  visible,
  onClose,
  value,
  onChange,
  allowAny,
}: CityPickerProps): ReactElement {
  const { t } = useTranslation();
  function pick(code: string | undefined): void {
    onChange(code);
    onClose();
  }
  return (
    <Sheet tall visible={visible} onClose={onClose} title={t('common.chooseCity')}>
      <CitySearch value={value} onChange={pick} allowAny={allowAny} />
    </Sheet>
  );
}

function CitySearch({
  value,
  onChange,
  allowAny,
}: Pick<CityPickerProps, 'value' | 'onChange' | 'allowAny'>): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const found = typed.trim() === '' ? undefined : searchCities(typed).slice(0, MAX_RESULTS);
  const offered = new Set([
    ...(allowAny ? [undefined] : []),
    ...(value ? [value] : []),
    ...popularCodes,
  ]);
  return (
    <>
      <SearchBar value={typed} onChangeText={setTyped} placeholder={t('common.searchCity')} />
      {found ? (
        <View className="-mx-4">
          {found.map((city) => (
            <ListRow
              key={city.code}
              title={formatCity(city.code)}
              value={`${city.fullName} · ${formatProvince(city)}`}
              trailing={city.code === value && <Icon name="checkmark" color="link" />}
              onPress={() => onChange(city.code)}
            />
          ))}
          {found.length === 0 && <EmptyState icon="location-outline" title={t('common.noCity')} />}
        </View>
      ) : (
        <Section title={t('common.popularCities')}>
          <View className="flex-row flex-wrap gap-x-2">
            {[...offered].map((code) => (
              <Chip
                key={code ?? 'any'}
                label={code ? formatCity(code) : t('common.anyCity')}
                selected={code === value}
                onPress={() => onChange(code)}
              />
            ))}
          </View>
        </Section>
      )}
    </>
  );
}
