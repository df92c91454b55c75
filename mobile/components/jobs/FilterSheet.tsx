import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ChoiceChips, type Choice } from '@/components/ui/ChoiceChips';
import { CityPicker } from '@/components/ui/CityPicker';
import { PickerButton } from '@/components/ui/PickerButton';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import type { FeedFilters } from '@/lib/features/jobs/useJobFeed';
import { disciplineChoices, jobTypeChoices, orAny } from '@/lib/format/choices';
import { formatCity } from '@/lib/format/city';
import { formatMoney } from '@/lib/format/salary';
import { useTranslation } from '@/lib/i18n';

const salarySteps = [3000, 5000, 8000, 10_000, 15_000, 20_000, 30_000];

interface FilterSheetProps {
  filters: FeedFilters;
  onApply: (filters: FeedFilters) => void;
  onClose: () => void;
}

/** Choices take effect together, on "Show jobs". */
export function FilterSheet({ filters, onApply, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(filters);
  const [pickingCity, setPickingCity] = useState(false);

  function chips<Name extends keyof FeedFilters>(
    name: Name,
    label: string,
    choices: Choice<FeedFilters[Name]>[],
  ): ReactElement {
    return (
      <Section title={label}>
        <ChoiceChips
          label={label}
          options={orAny(choices)}
          value={chosen[name]}
          onChange={(value) => setChosen({ ...chosen, [name]: value })}
        />
      </Section>
    );
  }

  function apply(): void {
    onApply(chosen);
    onClose();
  }

  return (
    <>
      <Sheet
        visible
        onClose={onClose}
        title={t('jobs.filters.title')}
        footer={
          <>
            <Button
              variant="outline"
              label={t('common.reset')}
              onPress={() => setChosen({})}
              className="flex-1"
            />
            <Button label={t('jobs.filters.show')} onPress={apply} className="flex-[2]" />
          </>
        }
      >
        {chips('discipline', t('jobs.field.discipline'), disciplineChoices())}
        <Section title={t('common.city')}>
          <PickerButton
            icon="location-outline"
            label={t('common.city')}
            value={chosen.city && formatCity(chosen.city)}
            placeholder={t('common.anyCity')}
            onPress={() => setPickingCity(true)}
          />
        </Section>
        {chips(
          'salaryMin',
          t('jobs.filters.salary'),
          salarySteps.map((value) => ({ value, label: formatMoney(value) })),
        )}
        {chips('type', t('jobs.field.type'), jobTypeChoices())}
      </Sheet>
      <CityPicker
        allowAny
        visible={pickingCity}
        onClose={() => setPickingCity(false)}
        value={chosen.city}
        onChange={(city) => setChosen({ ...chosen, city })}
      />
    </>
  );
}
