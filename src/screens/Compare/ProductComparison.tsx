import { useState } from 'react';

import { Button } from '../../components/base/Button';
import { ButtonRow } from '../../components/base/ButtonRow';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { Food } from '../../domain/records/food';
import { useFoodChooser } from '../../hooks/useFoodChooser';
import { getText } from '../../localization/text';
import { openQuantitySheet } from '../../stores/addFoodStore';
import { Comparison } from './Comparison';

function createLogButton(title: string, food: Food) {
  return { title, isCompact: false, onPress: () => openQuantitySheet({ kind: 'food', food }) };
}

function LogButtons({ subject, alternative }: { subject: Food; alternative: Food | null }) {
  const subjectButton = createLogButton(getText('compare.logSubject'), subject);
  if (!alternative) return <Button {...subjectButton} />;
  return (
    <ButtonRow
      buttons={[
        { ...subjectButton, variant: 'secondary' },
        createLogButton(getText('compare.logAlternative'), alternative),
      ]}
    />
  );
}

export function ProductComparison() {
  const [subject, setSubject] = useState<Food | null>(null);
  const { openScanner, openSearch } = useFoodChooser(getText('compare.pickSubject'), setSubject);

  if (subject) {
    return (
      <Comparison
        key={subject.id}
        subject={subject}
        subjectLabel={getText('compare.subject')}
        onChangeSubject={openSearch}
        renderFooter={(alternative) => <LogButtons subject={subject} alternative={alternative} />}
      />
    );
  }

  const footer = (
    <>
      <Button title={getText('compare.scan')} icon="barcode-outline" onPress={openScanner} />
      <Button
        title={getText('compare.search')}
        icon="search"
        variant="secondary"
        onPress={openSearch}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={getText('compare.title')} />} footer={footer}>
      <EmptyState
        icon="swap-horizontal-outline"
        title={getText('compare.emptyTitle')}
        message={getText('compare.emptyMessage')}
      />
    </Screen>
  );
}
