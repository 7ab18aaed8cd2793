import {
  getStoreSupplierEndpoint,
  importCatalogueEndpoint,
  type Store,
} from '@brf/contract/modules/groceries/store';
import { formatNumber } from '@brf/contract/values/numbers';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointUpload } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { ImportScreen } from '../../core/spreadsheets/import-screen.tsx';
import { SupplierOverview } from '../../core/suppliers/supplier-screen.tsx';
import { Card } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { StoreLoader } from './store-loader.tsx';

const COUNT_NAMES = ['createdCount', 'updatedCount', 'unchangedCount', 'removedCount'] as const;

function StoreMenu({ productCount, windowRules }: Store): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={FileSpreadsheet}
        title={t('groceries.admin.import')}
        subtitle={t('groceries.admin.productCount', { productCount })}
        onPress={() => navigation.navigate('ImportCatalogue')}
      />
      <ListRow
        icon={Clock}
        title={t('groceries.admin.settings')}
        subtitle={windowRules.length === 0 ? t('groceries.admin.noWindowRules') : undefined}
        onPress={() => navigation.navigate('StoreSettings')}
      />
    </ListGroup>
  );
}

export function GroceryStoreScreen(): ReactNode {
  const supplierQuery = useEndpointQuery(getStoreSupplierEndpoint, {});
  return (
    <StoreLoader>
      {(store) => (
        <SupplierOverview query={supplierQuery}>
          {({ isShared }) => !isShared && <StoreMenu {...store} />}
        </SupplierOverview>
      )}
    </StoreLoader>
  );
}

export function ImportCatalogueScreen(): ReactNode {
  const { t } = useTranslation();
  const importCatalogue = useEndpointUpload(importCatalogueEndpoint);
  return (
    <ImportScreen
      title={t('spreadsheets.chooseSpreadsheet')}
      instructions={t('groceries.admin.importHint')}
      importFile={importCatalogue}
      renderPreview={(changes) => (
        <Card>
          {COUNT_NAMES.map((name) => (
            <DetailRow
              key={name}
              label={t(`groceries.admin.${name}`)}
              value={formatNumber(changes[name])}
            />
          ))}
        </Card>
      )}
    />
  );
}
