import type { Discipline } from '@art-jobs/contract/vocabulary';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { CityPicker } from '@/components/ui/CityPicker';
import { chooseAction } from '@/components/ui/dialogs';
import { disciplineChoices, orAny } from '@/lib/format/choices';
import { formatCity } from '@/lib/format/city';
import { useTranslation } from '@/lib/i18n';

export interface SeekerFilter {
  discipline?: Discipline;
  city?: string;
}

interface SeekerFiltersProps {
  value: SeekerFilter;
  onChange: (value: SeekerFilter) => void;
}

export function SeekerFilters({ value, onChange }: SeekerFiltersProps): ReactElement {
  const { t } = useTranslation();
  const [isPickingCity, setPickingCity] = useState(false);
  const { discipline, city } = value;

  async function pickDiscipline(): Promise<void> {
    const picked = await chooseAction(
      t('seekers.discipline'),
      orAny(disciplineChoices()).map((choice) => ({
        label: choice.label,
        value: { discipline: choice.value },
        selected: choice.value === discipline,
      })),
    );
    if (picked) onChange({ ...value, ...picked });
  }

  return (
    <View className="flex-row flex-wrap gap-x-2">
      <Chip
        label={discipline ? t(`discipline.${discipline}`) : t('candidates.anyDiscipline')}
        selected={discipline !== undefined}
        trailingIcon="chevron-down"
        onPress={pickDiscipline}
      />
      <Chip
        label={city ? formatCity(city) : t('common.anyCity')}
        selected={city !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setPickingCity(true)}
      />
      <CityPicker
        allowAny
        visible={isPickingCity}
        value={city}
        onChange={(picked) => onChange({ ...value, city: picked })}
        onClose={() => setPickingCity(false)}
      />
    </View>
  );
}
