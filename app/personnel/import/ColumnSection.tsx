import { type ReactElement, useState } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useTranslate } from '@/hooks/useTranslate';
import type { Schemas } from '@/types/api';

type ImportField = Schemas['ImportField'];

const FIELDS: ImportField[] = [
  'fullName',
  'firstName',
  'lastName',
  'nationalId',
  'jobTitle',
  'unit',
  'hireDate',
  'birthDate',
  'phone',
  'email',
  'ignored',
];

interface Props {
  columns: Schemas['ImportColumn'][];
  onChange(fields: ImportField[]): void;
}

export function ColumnSection({ columns, onChange }: Props): ReactElement {
  const t = useTranslate();
  const [editedIndex, setEditedIndex] = useState(0);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const editedColumn = columns[editedIndex];

  function editColumn(index: number): void {
    setEditedIndex(index);
    setIsPickerOpen(true);
  }

  /** The column that held `chosenField` before becomes ignored. */
  function assignField(chosenField: ImportField): void {
    const fields = columns.map(({ field }) => (field === chosenField ? 'ignored' : field));
    fields[editedIndex] = chosenField;
    onChange(fields);
  }

  return (
    <>
      <SectionHeader title={t('peopleImport.columns')} note={t('peopleImport.columnsNote')} />
      <RowGroup>
        {columns.map(({ title, example, field }, index) => (
          <ListRow
            key={index}
            title={title}
            subtitle={example}
            trailing={
              <Badge tone={field === 'ignored' ? 'neutral' : 'info'} label={t(`peopleImport.fields.${field}`)} />
            }
            onPress={() => editColumn(index)}
          />
        ))}
      </RowGroup>
      {editedColumn && (
        <PickerSheet
          isVisible={isPickerOpen}
          title={editedColumn.title}
          options={FIELDS.map((field) => ({ value: field, label: t(`peopleImport.fields.${field}`) }))}
          selectedValues={[editedColumn.field]}
          onSelect={assignField}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
