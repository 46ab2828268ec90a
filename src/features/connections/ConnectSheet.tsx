import { labelOf } from '@contract/catalog';
import type { ConnectionKind, ContextType, NewConnectionBody } from '@contract/connections';
import { allowsRomance, CONNECTION_LIMITS } from '@contract/connections-limits';
import type { MemberProfile } from '@contract/profiles';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';

import { askToConnect } from '@/api/people';
import { useMe } from '@/api/profiles';
import { Button } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { FormError, FormTextField, showFailure } from '@/components/form/Form';
import { askToDiscard } from '@/components/form/useDiscardGuard';
import { Sheet } from '@/components/overlay/Sheet';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { connectionStrings } from '@/i18n/en/connections';

/** Each kind of context has a field of its own, so that a look at another doesn't lose the message. */
type Draft = { kind: ConnectionKind; context_type: ContextType } & Record<ContextType, string>;

interface ChoiceProps {
  control: Control<Draft>;
  name: keyof Draft;
  label: string;
  hint?: string;
  required?: string;
  options: { value: string; label: string; disabled?: boolean }[];
}

function Choice({ control, name, label, hint, required, options }: ChoiceProps): ReactElement {
  const { field, fieldState } = useController({ control, name, rules: { required } });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup label={label}>
        {options.map(({ value, ...chip }) => (
          <Chip
            key={value}
            role="radio"
            {...chip}
            selected={field.value === value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

export function ConnectSheet({ person, onClose }: { person: MemberProfile; onClose: () => void }): ReactElement {
  const t = useStrings(connectionStrings);
  const online = useOnline();
  const name = person.display_name;
  const romance = allowsRomance(person.intent, useMe().data?.intent ?? null);
  const { shared_interests: interests, shared_plans: plans } = person;
  const form = useForm<Draft>({
    defaultValues: {
      kind: 'social',
      context_type: 'message',
      message: '',
      interest: interests.length === 1 ? interests[0] : '',
      plan: plans.length === 1 ? plans[0].id : '',
    },
  });
  const { control } = form;
  const context = useWatch({ control, name: 'context_type' });

  const shared = {
    interest: interests.map((value) => ({ value, label: labelOf(value) })),
    plan: plans.map(({ id, title }) => ({ value: id, label: title })),
  };
  const contexts = (['message', 'interest', 'plan'] as const)
    .filter((value) => value === 'message' || shared[value].length > 0)
    .map((value) => ({ value, label: t(`ask.contexts.${value}`) }));
  const kinds = [
    { value: 'social', label: t('kinds.social') },
    { value: 'romantic', label: t('kinds.romantic'), disabled: !romance },
  ];
  const contextField = {
    control,
    name: context,
    label: t(`ask.fields.${context}`),
    required: t(`ask.required.${context}`),
  };

  const send = form.handleSubmit(({ kind, context_type, ...refs }) => {
    const body = { to_id: person.id, kind, context_type, context_ref: refs[context_type] } as NewConnectionBody;
    return askToConnect(body).then(onClose, (error) => showFailure(form, error, { context_ref: context_type }));
  });

  async function close(): Promise<void> {
    if (!form.getValues('message').trim() || (await askToDiscard())) onClose();
  }

  return (
    <Sheet
      visible
      title={t('ask.title', { name })}
      onClose={close}
      footer={<Button label={t('ask.send')} busy={form.formState.isSubmitting} disabled={!online} onPress={send} />}
    >
      <Choice
        control={control}
        name="kind"
        label={t('ask.kind')}
        hint={romance ? undefined : t('ask.friendsOnly')}
        options={kinds}
      />
      {contexts.length > 1 && (
        <Choice control={control} name="context_type" label={t('ask.context')} options={contexts} />
      )}
      {context === 'message' ? (
        <FormTextField
          {...contextField}
          placeholder={t('ask.placeholder')}
          hint={t('ask.hint', { name })}
          limit={CONNECTION_LIMITS.message}
          multiline
        />
      ) : (
        <Choice key={context} {...contextField} options={shared[context]} />
      )}
      <FormError control={control} />
    </Sheet>
  );
}
