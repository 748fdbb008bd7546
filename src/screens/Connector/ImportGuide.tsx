import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DividedList, ListRow } from '../../components/common';
import { TABLE_TYPES } from './recordTypes';

/** The columns that each kind of spreadsheet has. */
export function ImportGuide(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card isList title={t('connector.import.columnsTitle')}>
      <DividedList>
        {TABLE_TYPES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`connector.import.types.${name}`)}
            subtitle={t(`connector.import.columns.${name}`)}
          />
        ))}
      </DividedList>
    </Card>
  );
}
