import { type ReactElement, useState } from 'react';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { SyncBadge } from '@/components/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import type { ButtonAction } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Fill, Row } from '@/components/ui/Row';
import { SearchBar } from '@/components/ui/SearchBar';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitNames } from '@/hooks/useNames';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { countInstructions, countRecipients, type Instruction, listInstructions } from '@/models/instructions';
import type { ScreenProps } from '@/types/navigation';

function InstructionCard({ instruction }: { instruction: Instruction }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const counts = useReplicaQuery(countRecipients, instruction.id).data;
  const { audience = 0, pending = 0 } = counts ?? {};
  const acknowledged = audience - pending;
  const progressText = counts ? t('instructions.progress', { acknowledged, total: audience }) : t('common.loading');

  return (
    <Card onPress={() => navigation.navigate('InstructionDetail', { id: instruction.id })}>
      <Row gap="md">
        <IconTile icon="reader-outline" />
        <Fill>
          <Typography variant="bodyStrong">{instruction.title}</Typography>
          <Typography variant="caption" tone="neutral">
            {getUnitName(instruction.unitId)}
          </Typography>
        </Fill>
        <SyncBadge state={instruction.syncState} />
      </Row>
      <ProgressBar fraction={acknowledged / audience} label={progressText} />
      <Row>
        <Fill>
          <Typography variant="caption" tone="neutral">
            {progressText}
          </Typography>
        </Fill>
        {pending > 0 && <Badge tone="warning" label={t('instructions.pendingCount', { count: pending })} />}
        {pending === 0 && audience > 0 && <Badge tone="success" icon="checkmark" label={t('instructions.complete')} />}
      </Row>
    </Card>
  );
}

export function InstructionListScreen({ navigation }: ScreenProps<'InstructionList'>): ReactElement {
  const t = useTranslate();
  const [search, setSearch] = useState('');
  const instructions = usePagedReplicaQuery(listInstructions, search);
  const count = useReplicaQuery(countInstructions).data;
  const hasInstructions = Boolean(count);
  const addAction: ButtonAction | false = usePermission('instruction:write') && {
    label: t('instructions.add'),
    icon: 'add',
    onPress: () => navigation.navigate('InstructionForm', {}),
  };

  return (
    <Screen
      title={t('instructions.title')}
      subtitle={count === undefined ? undefined : t('instructions.count', { count })}
      addAction={hasInstructions && addAction}
    >
      <RecordList
        query={instructions}
        renderItem={(instruction) => <InstructionCard instruction={instruction} />}
        controls={hasInstructions && <SearchBar label={t('instructions.search')} value={search} onChange={setSearch} />}
        isFiltered={hasInstructions}
        empty={{
          icon: 'reader-outline',
          title: t('instructions.emptyTitle'),
          message: t('instructions.emptyMessage'),
          action: addAction,
        }}
      />
    </Screen>
  );
}
