import type { OwnProfile } from '@contract/profiles';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { Screen } from '@/components/Screen';
import { CityField } from '@/features/profile/CityField';
import { IntentField } from '@/features/profile/IntentField';
import { InterestsField } from '@/features/profile/InterestsField';
import { NameFields } from '@/features/profile/NameFields';
import { hasUsablePhoto, PhotosField } from '@/features/profile/PhotosField';
import { PromptFields } from '@/features/profile/PromptFields';
import { SaveBar } from '@/features/profile/SaveBar';
import { useProfileEditor } from '@/features/profile/useProfileEditor';
import { BirthFields } from '@/features/signs/BirthFields';
import { YourSigns } from '@/features/signs/YourSigns';
import { useSystemBack } from '@/hooks/useSystemBack';
import { useStrings } from '@/i18n';
import { onboardingStrings } from '@/i18n/en/onboarding';

import { StepHeader } from './StepHeader';
import { ONBOARDING_STEPS, rememberStep } from './steps';

interface Props {
  me: OwnProfile;
  startAt: number;
  onDone: () => void;
}

export function StepFlow({ me, startAt, onDone }: Props): ReactElement {
  const t = useStrings(onboardingStrings);
  const editor = useProfileEditor(me);
  const [at, setAt] = useState(startAt);
  useSystemBack(at > 0, () => setAt(at - 1));
  const release = useDiscardGuard(editor.unsaved.length > 0);
  const [photoDemanded, setPhotoDemanded] = useState(false);
  const { name, fields } = ONBOARDING_STEPS[at];
  const isLast = at === ONBOARDING_STEPS.length - 1;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t(`${name}.title`));
  }, [name, t]);

  async function advance(): Promise<void> {
    setPhotoDemanded(isLast);
    if (!(await editor.save(fields))) return;
    if (!isLast) {
      setAt(at + 1);
      void rememberStep(at + 1);
    } else if (hasUsablePhoto(me.photos)) {
      release();
      onDone();
    }
  }

  const label = t(isLast ? 'finish' : 'continue');
  const footer = <SaveBar editor={editor} label={label} listsFaults={name === 'tastes'} onSave={advance} />;
  // The key starts each step scrolled to its top.
  return (
    <Screen key={name} header="none" footer={footer}>
      <StepHeader at={at} me={me} onBack={() => setAt(at - 1)} />
      {name === 'name' && <NameFields editor={editor} />}
      {name === 'birth' && <BirthFields editor={editor} />}
      {name === 'signs' && <YourSigns editor={editor} />}
      {name === 'city' && <CityField editor={editor} />}
      {name === 'tastes' && <IntentField editor={editor} />}
      {name === 'tastes' && <InterestsField editor={editor} />}
      {name === 'showcase' && <PhotosField editor={editor} demanded={photoDemanded} />}
      {name === 'showcase' && <PromptFields editor={editor} />}
    </Screen>
  );
}
