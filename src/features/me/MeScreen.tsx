import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useMe } from '@/api/profiles';
import { Row, RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { QueryView } from '@/components/state/QueryView';
import { HeldNote } from '@/features/screening/HeldMarks';
import { useStrings } from '@/i18n';
import { meStrings } from '@/i18n/en/me';

import { ME_MENU } from './menu';
import { OwnCard } from './OwnCard';
import { useRowNews } from './useRowNews';

export function MeScreen(): ReactElement {
  const t = useStrings(meStrings);
  const query = useMe();
  const news = useRowNews();

  return (
    <Screen header="tab" title={t('title')}>
      <QueryView query={query}>
        {(me) => (
          <>
            <OwnCard me={me} />
            <HeldNote held={me.held} editable />
            {ME_MENU.map(({ title, rows }) => (
              <RowGroup key={title} title={t(title)}>
                {rows
                  .filter(({ shownTo }) => shownTo?.(me) ?? true)
                  .map(({ label, icon, href }) => (
                    <Row
                      key={label}
                      title={t(label)}
                      subtitle={news[String(href)]}
                      icon={icon}
                      onPress={() => router.push(href)}
                    />
                  ))}
              </RowGroup>
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
