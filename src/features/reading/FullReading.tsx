import type { ReadyReading } from '@contract/readings';
import type { Dimension } from '@contract/zodiac';
import { useState, type ReactElement } from 'react';

import { useStrings } from '@/i18n';
import { readingStrings } from '@/i18n/en/reading';

import { Chapter } from './Chapter';
import { DimensionSheet } from './DimensionSheet';
import { HeroCard } from './HeroCard';
import { MoonCard } from './MoonCard';
import { OpenerCard } from './OpenerCard';
import { PlanLine } from './PlanLine';
import { PlaybookCard } from './PlaybookCard';
import { ScoreRows } from './ScoreRows';
import { SmallPrint } from './SmallPrint';
import { YourSide } from './YourSide';

export function FullReading({ reading }: { reading: ReadyReading }): ReactElement {
  const t = useStrings(readingStrings);
  const [open, setOpen] = useState<Dimension | null>(null);
  return (
    <>
      <HeroCard reading={reading} onOpen={setOpen} />
      <ScoreRows reading={reading} onOpen={setOpen} />
      <Chapter title={t('playbook.title')} hint={t('playbook.hint')}>
        <PlanLine plan={reading.plan} />
        <MoonCard sky={reading.sky} />
        {reading.playbook.map((section) =>
          section.line ? (
            <OpenerCard key={section.key} section={section} line={section.line} planId={reading.plan_id} />
          ) : (
            <PlaybookCard key={section.key} section={section} />
          ),
        )}
      </Chapter>
      <YourSide reading={reading} />
      <SmallPrint reading={reading} />
      <DimensionSheet reading={reading} open={open} onChange={setOpen} />
    </>
  );
}
