import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, ListRow } from '../../components/common';
import { TABLE_TYPES } from './recordTypes';

/** The columns that each kind of spreadsheet has. */
export function ImportGuide(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card isList title={t('connector.import.columnsTitle')}>
      {TABLE_TYPES.map(({ name, icon }, index) => (
        <Fragment key={name}>
          {index > 0 && <Divider />}
          <ListRow
            icon={icon}
            title={t(`connector.import.types.${name}`)}
            subtitle={t(`connector.import.columns.${name}`)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
