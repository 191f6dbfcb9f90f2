import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { describeEngineError } from '@/engine/describeEngineError';
import { EngineError } from '@/engine/EngineError';
import {
  createConnectionFormSchema,
  getInitialFormValues,
  getReusableCredentials,
  type ConnectionFormValues,
  type SavedConnection,
} from '@/model/connection/connectionForm';
import { engineUrlSchema } from '@/model/connection/engineUrl';
import { Button } from '@/ui/buttons/Button';
import { Notice } from '@/ui/feedback/Notice';
import { AdvancedSection } from './AdvancedSection';
import { createFormResolver } from './createFormResolver';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { FailureNotice } from './FailureNotice';
import { FormField } from './FormField';
import { FormLayout } from './FormLayout';
import { useConnectionTest } from './useConnectionTest';

interface ConnectionFormProps {
  /** The connection to edit, or null for a first one. */
  saved: SavedConnection | null;
  /** Text that was typed before the form was last unmounted. */
  restoredValues?: ConnectionFormValues;
  onChange?: (values: ConnectionFormValues) => void;
  onDiscard?: () => void;
  /** Scrolls with the fields, above them. */
  children: ReactNode;
}

function describeUnusableToken({ credentials }: SavedConnection): string {
  return credentials
    ? 'The saved token is never sent to a different address.'
    : describeEngineError(new EngineError('missingToken')).detail;
}

export function ConnectionForm({
  saved,
  restoredValues,
  onChange,
  onDiscard,
  children,
}: ConnectionFormProps): ReactElement {
  const form = useForm({
    defaultValues: getInitialFormValues(saved),
    values: restoredValues,
    // Restored values still count as unsaved changes.
    resetOptions: { keepDefaultValues: true },
    resolver: createFormResolver(createConnectionFormSchema(saved)),
  });
  const { control, handleSubmit, setFocus, subscribe } = form;
  const { isPending, failure, startTest, resetTest } = useConnectionTest();
  const urlText = useWatch({ control, name: 'url' });
  const isUnencrypted = engineUrlSchema.safeParse(urlText).data?.isEncrypted === false;
  const reusableCredentials = getReusableCredentials(saved, urlText);
  const submitForm = (): void => void handleSubmit(startTest)();

  useEffect(() => {
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        // A test's result applies only to the values that it was started with.
        resetTest();
        onChange?.(values);
      },
    });
  }, [subscribe, resetTest, onChange]);

  return (
    <FormProvider {...form}>
      <FormLayout
        footer={
          <>
            {failure?.fieldName === null && <FailureNotice failure={failure} />}
            <Button label="Test" isPending={isPending} onPress={submitForm} />
          </>
        }
      >
        {children}
        <FormField
          name="url"
          label="Engine URL"
          placeholder="https://engine.example.com"
          failure={failure}
          inputMode="url"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('token')}
        >
          {isUnencrypted && (
            <Notice
              icon={LockOpen}
              tone="warning"
              title="Not encrypted"
              detail="The token is sent unencrypted on any network this phone joins."
            />
          )}
        </FormField>
        <FormField
          name="token"
          label="API token"
          secretName="token"
          placeholder={reusableCredentials ? 'Keep the saved token' : 'Paste the token'}
          hint={saved && !reusableCredentials ? describeUnusableToken(saved) : undefined}
          failure={failure}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <FormField
          name="label"
          label="Name (optional)"
          placeholder="Shown on Dashboard"
          autoCapitalize="sentences"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <AdvancedSection reusableHeaders={reusableCredentials?.extraHeaders ?? []} />
      </FormLayout>
      <DiscardChangesSheet onOpen={resetTest} onDiscard={onDiscard} />
    </FormProvider>
  );
}
