import { useState, type ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { SearchBar } from '@/components/ui/SearchBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { formatCity } from '@/lib/format/city';
import { useTranslation } from '@/lib/i18n';
import { useDebounced } from '@/lib/useDebounced';

/** Without an id, `name` is the name or credit code of an employer that has not joined. */
export interface PickedEmployer {
  id?: string;
  name: string;
}

interface EmployerPickerProps {
  onPick: (employer: PickedEmployer) => void;
  onClose: () => void;
}

export function EmployerPicker({ onPick, onClose }: EmployerPickerProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const search = useApiQuery('GET /institutions', { query: { q } }, { enabled: q !== '' });
  const pick = (employer: PickedEmployer): void => {
    onPick(employer);
    onClose();
  };
  const add = <Icon name="add-circle-outline" size={22} color="link" />;

  return (
    <Sheet visible tall onClose={onClose} title={t('privacy.block')}>
      <SearchBar
        autoFocus
        value={typed}
        onChangeText={setTyped}
        placeholder={t('privacy.search')}
      />
      {q === '' ? (
        <Text tone="muted">{t('privacy.searchHint')}</Text>
      ) : (
        <QueryState query={search}>
          {({ items }) => (
            <>
              {items.length === 0 ? (
                <Text tone="muted">{t('privacy.noneJoined')}</Text>
              ) : (
                <ListGroup>
                  {items.map(({ id, name, city }) => (
                    <ListRow
                      key={id}
                      leading={<Avatar name={name} shape="square" size={36} />}
                      title={name}
                      subtitle={formatCity(city)}
                      trailing={add}
                      onPress={() => pick({ id, name })}
                    />
                  ))}
                </ListGroup>
              )}
              <ListGroup>
                <ListRow
                  title={t('privacy.blockNamed', { name: q })}
                  subtitle={t('privacy.blockNamedHint')}
                  trailing={add}
                  onPress={() => pick({ name: q })}
                />
              </ListGroup>
            </>
          )}
        </QueryState>
      )}
    </Sheet>
  );
}
