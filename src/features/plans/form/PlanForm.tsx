import { PLAN_LIMITS } from '@contract/limits';
import type { NewPlanBody, PlanDetail } from '@contract/plans';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { FormError, FormTextField, showFailure } from '@/components/form/Form';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { toast } from '@/components/overlay/Toast';
import { usePhotoUpload } from '@/components/photo/usePhotoUpload';
import { Screen } from '@/components/Screen';
import { Note } from '@/components/Tag';
import { Text } from '@/components/Text';
import { PlanDraftButton } from '@/features/assistant/PlanDraftButton';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { planFormStrings } from '@/i18n/en/plan-form';
import { colors, size, space } from '@/theme';

import { bodyOf, DRAFT_FIELDS, type PlanDraft } from './draft';
import { PhotoField } from './PhotoField';
import { WhatFields } from './WhatFields';
import { WhenFields } from './WhenFields';
import { WhereFields } from './WhereFields';

const SECTIONS = {
  what: ['title', 'kind', 'community_id', 'spots', 'category'],
  where: ['area', 'venue', 'pin'],
  when: ['day', 'start', 'end'],
  more: ['description', 'photo'],
} as const satisfies Record<string, (keyof PlanDraft)[]>;
type SectionName = keyof typeof SECTIONS;

const SECTION_ORDER = Object.keys(SECTIONS) as SectionName[];

interface Props {
  initial: PlanDraft;
  /** The plan that is being edited. */
  published?: PlanDetail;
  /** Proposed within Together. */
  forTwo?: boolean;
  save: (body: NewPlanBody) => Promise<PlanDetail>;
  onSaved: (plan: PlanDetail) => void;
}

export function PlanForm({ initial, published, forTwo = published?.for_two, save, onSaved }: Props): ReactElement {
  const t = useStrings(planFormStrings);
  const mode = published ? 'edit' : forTwo ? 'propose' : 'create';
  const online = useOnline();
  const upload = usePhotoUpload('plan');
  const form = useForm<PlanDraft>({ defaultValues: initial, shouldFocusError: false });
  const { isDirty, isSubmitting } = form.formState;
  const kind = useWatch({ control: form.control, name: 'kind' });
  const release = useDiscardGuard(isDirty);
  const scroll = useRef<ScrollView>(null);
  const tops = useRef<Partial<Record<SectionName, number>>>({});

  async function send(draft: PlanDraft): Promise<void> {
    try {
      const plan = await save(bodyOf(draft));
      release();
      toast(t(`${mode}.done`));
      onSaved(plan);
    } catch (error) {
      showFailure(form, error, DRAFT_FIELDS);
    }
  }

  async function submit(): Promise<void> {
    await form.handleSubmit(send)();
    const faulty = SECTION_ORDER.find((name) => SECTIONS[name].some((field) => form.getFieldState(field).invalid));
    if (faulty) scroll.current?.scrollTo({ y: tops.current[faulty], animated: false });
  }

  const fields: Record<SectionName, ReactNode> = {
    what: <WhatFields published={published} kindIsSet={forTwo} />,
    where: <WhereFields forTwo={forTwo} />,
    when: <WhenFields published={published} forTwo={forTwo} />,
    more: (
      <>
        <FormTextField
          control={form.control}
          name="description"
          label={t('description.label')}
          placeholder={t('description.placeholder')}
          limit={PLAN_LIMITS.description}
          multiline
        />
        <PhotoField upload={upload} label={t('photo.label')} chosenLabel={t('photo.chosen')} />
      </>
    ),
  };

  const footer = (
    <>
      {online ? <FormError control={form.control} /> : <Note icon="cloud-offline-outline" label={t('offline')} />}
      <Button label={t(`${mode}.submit`)} busy={isSubmitting} disabled={!online || upload.uploading} onPress={submit} />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen
        title={t(`${mode}.title`)}
        actions={!published && <PlanDraftButton forTwo={forTwo} />}
        footer={footer}
        scrollRef={scroll}
      >
        <Note
          tone="accent"
          icon="eye-outline"
          label={t(forTwo ? 'propose.visibility' : kind === 'community' ? 'community.visibility' : 'visibility')}
        />
        {SECTION_ORDER.map((name, index) => (
          <View
            key={name}
            onLayout={({ nativeEvent }) => {
              tops.current[name] = nativeEvent.layout.y;
            }}
            style={[styles.section, index > 0 && styles.ruled]}
          >
            <Text role="heading" variant="overline" color="secondary">
              {t(`sections.${name}`)}
            </Text>
            {fields[name]}
          </View>
        ))}
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.lg },
  ruled: { paddingTop: space.gutter, borderTopWidth: size.hairline, borderTopColor: colors.line },
});
