import { type ReactElement, useState } from 'react';
import { type PickerOption, PickerSheet } from '@/components/ui/PickerSheet';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { RecordForm } from '@/hooks/form/useRecordForm';
import { useTranslate } from '@/hooks/useTranslate';
import type { Declaration, DeclarationFields } from '@/models/transportDeclarations';
import type { Schemas } from '@/types/api';

interface Props {
  title: string;
  form: RecordForm<DeclarationFields>;
  fieldNames: readonly (keyof Schemas['TransportTrip'])[];
  sources: Declaration[] | undefined;
  describeSource(source: Declaration): Omit<PickerOption<string>, 'value'>;
}

/** A section header whose action copies `fieldNames` from one of `sources` into the form. */
export function SuggestionHeader({ title, form, fieldNames, sources = [], describeSource }: Props): ReactElement {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);

  function copyFields(sourceId: string): void {
    const source = sources.find(({ id }) => id === sourceId);
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    for (const name of fieldNames) form.setValue(name, source?.[name] ?? null, options);
  }

  return (
    <>
      <SectionHeader
        title={title}
        action={
          sources.length > 0 && {
            label: t('declarations.chooseEarlier'),
            icon: 'time-outline',
            onPress: () => setIsOpen(true),
          }
        }
      />
      <PickerSheet
        isVisible={isOpen}
        title={title}
        options={sources.map((source) => ({ value: source.id, ...describeSource(source) }))}
        selectedValues={[]}
        onSelect={copyFields}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
