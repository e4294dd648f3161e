import type { ComponentProps } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListCard } from '../../components/base/Card';
import { Icon, type IconName } from '../../components/base/Icon';
import { ListRow } from '../../components/base/ListRow';
import { Text } from '../../components/base/Text';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SectionLabel } from '../../components/layout/SectionLabel';
import type { Action } from '../../hooks/useAction';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';
import { CSV_KINDS, type CsvKind } from '../../services/export/exportCsv';
import { useColors } from '../../theme/useColors';
import { useBackupAction, useEraseAction, useExportAction } from './dataActions';

const EXPORT_ICONS: Record<CsvKind, IconName> = {
  diary: 'restaurant-outline',
  dailyTotals: 'bar-chart-outline',
  weighIns: 'scale-outline',
};

type ShareRowProps = Pick<ComponentProps<typeof ListRow>, 'title' | 'subtitle' | 'icon'> & {
  action: Action<[]>;
};

function ShareRow({ action, ...rowProps }: ShareRowProps) {
  const { primary } = useColors();
  const trailing = action.isPending ? (
    <ActivityIndicator color={primary} aria-hidden />
  ) : (
    <Icon name="share-outline" size={20} color="textSecondary" />
  );
  return <ListRow {...rowProps} trailing={trailing} onPress={action.run} />;
}

function ExportRow({ kind }: { kind: CsvKind }) {
  return (
    <ShareRow
      icon={EXPORT_ICONS[kind]}
      title={getText(`yourData.exports.${kind}.title`)}
      subtitle={getText(`yourData.exports.${kind}.hint`)}
      action={useExportAction(kind)}
    />
  );
}

export function YourDataScreen({ navigation }: ScreenProps<'YourData'>) {
  const backupAction = useBackupAction();
  const eraseAction = useEraseAction();

  return (
    <Screen header={<ScreenHeader title={getText('yourData.title')} />}>
      <Text color="textSecondary">{getText('yourData.intro')}</Text>
      <ListCard>
        <ShareRow
          icon="archive-outline"
          title={getText('yourData.backUp')}
          subtitle={getText('yourData.backUpHint')}
          action={backupAction}
        />
        <ListRow
          icon="refresh-outline"
          title={getText('restore.title')}
          subtitle={getText('yourData.restoreHint')}
          hasChevron
          onPress={() => navigation.navigate('Restore')}
        />
        <ListRow
          icon="download-outline"
          title={getText('import.title')}
          subtitle={getText('yourData.importHint')}
          hasChevron
          onPress={() => navigation.navigate('Import')}
        />
      </ListCard>

      <SectionLabel>{getText('yourData.exportSection')}</SectionLabel>
      <ListCard>
        {CSV_KINDS.map((kind) => (
          <ExportRow key={kind} kind={kind} />
        ))}
      </ListCard>

      <ListCard>
        <ListRow
          icon="trash-outline"
          title={getText('yourData.erase')}
          isDestructive
          onPress={eraseAction.run}
        />
      </ListCard>
    </Screen>
  );
}
