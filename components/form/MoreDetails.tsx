import { type ReactElement, type ReactNode, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, get, useFormState } from 'react-hook-form';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import { useTranslate } from '@/hooks/useTranslate';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  /** The fields inside. An error in one of them opens the section. */
  names: FieldPath<Values>[];
  isInitiallyOpen?: boolean;
  children: ReactNode;
}

export function MoreDetails<Values extends FieldValues>({
  control,
  names,
  isInitiallyOpen = false,
  children,
}: Props<Values>): ReactElement {
  const t = useTranslate();
  const { errors } = useFormState({ control });
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (!isOpen && names.some((name) => get(errors, name))) setIsOpen(true);

  return (
    <>
      <Row>
        <TextButton
          label={t(isOpen ? 'common.form.fewerDetails' : 'common.form.moreDetails')}
          icon={isOpen ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsOpen(!isOpen)}
        />
      </Row>
      {isOpen && children}
    </>
  );
}
