import {
  columnNameSchema,
  type ColumnAssignments,
  type ColumnName,
  type UnmatchedColumns,
} from '@brf/contract/core/spreadsheets';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/content/section.tsx';
import { RadioList } from '../../ui/inputs/radio-list.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { Sheet } from '../../ui/screens/sheet.tsx';

interface UnrecognisedColumnsProps {
  columns: UnmatchedColumns;
  assignments: ColumnAssignments;
  /** If it throws, the sheet stays open and shows the error. */
  onChange: (assignments: ColumnAssignments) => Promise<void>;
}

function ColumnRow({
  header,
  columns,
  assignments,
  onChange,
}: UnrecognisedColumnsProps & { header: string }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const assignedName =
    columnNameSchema.options.find((name) => assignments[name] === header) ?? null;
  const nameOptions = columnNameSchema.options
    .filter((name) => name === assignedName || columns.missingColumns.includes(name))
    .map((name) => ({ value: name, label: t(`spreadsheets.columns.${name}`) }));
  const canAssign = nameOptions.length > 0;
  const subtitle =
    assignedName === null
      ? t(canAssign ? 'spreadsheets.assignHint' : 'spreadsheets.notImported')
      : t('spreadsheets.importedAs', { column: t(`spreadsheets.columns.${assignedName}`) });

  async function assignName(name: ColumnName | null): Promise<void> {
    const otherAssignments = Object.fromEntries(
      Object.entries(assignments).filter(([, assignedHeader]) => assignedHeader !== header),
    );
    await onChange(name === null ? otherAssignments : { ...otherAssignments, [name]: header });
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        title={header}
        subtitle={subtitle}
        onPress={canAssign ? () => setIsOpen(true) : undefined}
      />
      {isOpen && (
        <Sheet title={t('spreadsheets.assignTitle', { header })} onClose={() => setIsOpen(false)}>
          <RadioList
            options={[...nameOptions, { value: null, label: t('spreadsheets.skipColumn') }]}
            value={assignedName}
            onChange={assignName}
          />
        </Sheet>
      )}
    </>
  );
}

/** Lists the columns whose headers the server does not know, and lets the user assign each. */
export function UnrecognisedColumns(props: UnrecognisedColumnsProps): ReactNode {
  const { t } = useTranslation();
  const headers = [...Object.values(props.assignments), ...props.columns.ignoredColumns];
  if (headers.length === 0) {
    return null;
  }
  return (
    <Section title={t('spreadsheets.unrecognisedColumns')}>
      <ListGroup>
        {headers.map((header) => (
          <ColumnRow key={header} header={header} {...props} />
        ))}
      </ListGroup>
    </Section>
  );
}
