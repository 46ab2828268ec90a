import type { ReactElement, ReactNode } from 'react';

import type { RequestFailure } from '@/api/failure';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Note } from '@/components/Tag';
import { useStrings } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';

import { Headline } from './Headline';

/** The server's objection to what was typed, which belongs beside the field. */
export function objectionIn(failure: RequestFailure | undefined): string | undefined {
  return failure && failure.status >= 400 && failure.status < 500 ? failure.message : undefined;
}

interface Props {
  title: string;
  accented: string;
  lead: string;
  action: string;
  busy: boolean;
  failure: RequestFailure | undefined;
  onSubmit: () => void;
  onBack?: () => void;
  children: ReactNode;
}

export function Step({
  title,
  accented,
  lead,
  action,
  busy,
  failure,
  onSubmit,
  onBack,
  children,
}: Props): ReactElement {
  const t = useStrings(commonStrings);
  const outage = objectionIn(failure) ? undefined : failure;
  const footer = (
    <>
      {outage && <Note tone="danger" icon="alert-circle" label={outage.message} />}
      <Button label={outage ? t('retry') : action} busy={busy} onPress={onSubmit} />
    </>
  );
  return (
    <Screen onBack={onBack} footer={footer}>
      <Headline lines={[title]} accented={accented} lead={lead} />
      {children}
    </Screen>
  );
}
