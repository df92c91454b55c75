import type { ReactElement } from 'react';
import { PortfolioView } from '@/components/portfolio/PortfolioView';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '../routes';

export function SharedPortfolioScreen({ route }: ScreenProps<'SharedPortfolio'>): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery('GET /shared/:token', { params: { token: route.params.token } });
  return (
    <Screen title={t('portfolio.title')}>
      <QueryState query={query}>
        {(portfolio) => <PortfolioView portfolio={portfolio} />}
      </QueryState>
    </Screen>
  );
}
