import { type ReactElement, useState } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Typography } from '@/components/ui/Typography';
import { useSchemaForm } from '@/hooks/form/useSchemaForm';
import { useMembership } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildOrganizationSave } from '@/models/organization';
import type { Schemas } from '@/types/api';
import { ProfileFields } from './ProfileFields';

/** Shown to an admin until the organization has a name. */
export function OnboardingScreen(): ReactElement {
  const t = useTranslate();
  const { orgId } = useMembership();
  const { sendOnline } = useWrites();
  const [step, setStep] = useState<1 | 2>(1);
  const form = useSchemaForm<Schemas['OrganizationFields']>({
    schemaName: 'OrganizationFields',
    defaultValues: { name: '' },
    onSubmit: (fields) => sendOnline(buildOrganizationSave({ id: orgId, existing: null }, fields)),
  });

  async function confirmName(): Promise<void> {
    if (await form.trigger('name')) setStep(2);
  }

  const subtitle = t('organization.onboarding.step', { step });
  const screenProps = {
    form,
    title: t('organization.onboarding.title'),
    subtitle,
    offlineBehavior: 'onlineOnly',
  } as const;

  if (step === 1) {
    return (
      <FormScreen {...screenProps} leading="menu" submitLabel={t('common.continue')} onSubmit={confirmName}>
        <ProgressBar fraction={0.5} label={subtitle} />
        <Typography variant="title">{t('organization.onboarding.welcome')}</Typography>
        <Typography tone="neutral">{t('organization.onboarding.nameIntroduction')}</Typography>
        <TextField
          control={form.control}
          name="name"
          kind="name"
          label={t('organization.fields.name')}
          autoFocus
          onSubmitEditing={confirmName}
        />
      </FormScreen>
    );
  }
  return (
    <FormScreen
      {...screenProps}
      leading="back"
      onBack={() => setStep(1)}
      submitLabel={t('organization.onboarding.finish')}
    >
      <ProgressBar fraction={1} label={subtitle} />
      <Typography tone="neutral">{t('organization.onboarding.profileIntroduction')}</Typography>
      <ProfileFields control={form.control} />
    </FormScreen>
  );
}
