import { type ReactElement, useState } from 'react';
import { FieldFrame } from '@/components/form/FieldFrame';
import { SubmitError } from '@/components/form/SubmitError';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TextButton } from '@/components/ui/TextButton';
import { useSchemaForm } from '@/hooks/form/useSchemaForm';
import { useAppContext } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { hasErrorCode } from '@/services/api/errors';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { AuthLayout } from './AuthLayout';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { useCodeRequest } from './useCodeRequest';

export function CodeEntryScreen({ navigation, route }: ScreenProps<'CodeEntry'>): ReactElement {
  const t = useTranslate();
  const { sessionManager } = useAppContext();
  const { email } = route.params;
  const codeRequest = useCodeRequest();
  const [wrongCodeCount, setWrongCodeCount] = useState(0);
  const form = useSchemaForm<Schemas['CodeSignInInput']>({
    schemaName: 'CodeSignInInput',
    defaultValues: { email, code: '' },
    onSubmit: ({ code }) => verifyCode(code),
  });

  async function verifyCode(code: string): Promise<void> {
    codeRequest.reset();
    try {
      await sessionManager.signInWithCode(email, code);
    } catch (error) {
      if (hasErrorCode(error, 'invalid_code')) {
        form.setValue('code', '');
        setWrongCodeCount((count) => count + 1);
      }
      throw error;
    }
  }

  function changeCode(code: string): void {
    form.setValue('code', code);
    if (code.length === CODE_LENGTH) void form.submit();
  }

  return (
    <AuthLayout
      title={t('auth.code.title')}
      subtitle={t('auth.code.subtitle', { email })}
      footnote={t('auth.code.footnote')}
      toolbar={<TextButton label={t('common.back')} icon="chevron-back" onPress={navigation.goBack} />}
    >
      <FieldFrame error={form.formState.errors.code?.message}>
        {/* The key empties the cells after a wrong code. */}
        <CodeInput key={wrongCodeCount} onChange={changeCode} />
      </FieldFrame>
      {codeRequest.status === 'idle' && <SubmitError error={form.submitError} onRetry={form.submit} />}
      {codeRequest.status === 'sent' && <Banner tone="success" message={t('auth.code.resent')} />}
      <SubmitError error={codeRequest.error} onRetry={() => codeRequest.send(email)} />
      <Button label={t('common.continue')} isBusy={form.formState.isSubmitting} onPress={form.submit} />
      <Button
        label={t('auth.code.resend')}
        variant="secondary"
        isBusy={codeRequest.status === 'sending'}
        onPress={() => codeRequest.send(email)}
      />
    </AuthLayout>
  );
}
